import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getErrorCode, type AppErrorCode } from '@/lib/appError';
import type { InvitationSecret } from '@/lib/model';
import type { InvitationPreview } from '@/services/types';

export type PreviewState =
  | { kind: 'loading' }
  | { kind: 'failed'; code: AppErrorCode }
  | { kind: 'ready'; preview: InvitationPreview };

interface PreviewResult {
  secret: InvitationSecret;
  state: PreviewState;
}

/** Asks the server about `invitation`, and again when the connection returns after a failure. */
export function useInvitationPreview(invitation: InvitationSecret | 'malformed'): {
  state: PreviewState;
  retry(): void;
} {
  const { admission, stores } = useServices();
  const [result, setResult] = useState<PreviewResult | null>(null);
  const state = result?.secret === invitation ? result.state : null;
  const isLoading = state === null;
  const isUnreachable = state?.kind === 'failed' && state.code === 'no-connection';

  useEffect(() => {
    if (invitation === 'malformed' || !isLoading) return;
    let isCurrent = true;
    const saveState = (newState: PreviewState): void => {
      if (isCurrent) setResult({ secret: invitation, state: newState });
    };
    admission.previewInvitation(invitation).then(
      (preview) => saveState({ kind: 'ready', preview }),
      (error: unknown) => saveState({ kind: 'failed', code: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [admission, invitation, isLoading]);

  useEffect(() => {
    if (!isUnreachable) return;
    return stores.connection.subscribe((connection, previous) => {
      if (connection.recoveryCount !== previous.recoveryCount) setResult(null);
    });
  }, [isUnreachable, stores]);

  return {
    state:
      invitation === 'malformed'
        ? { kind: 'failed', code: 'invitation-malformed' }
        : (state ?? { kind: 'loading' }),
    retry: () => setResult(null),
  };
}
