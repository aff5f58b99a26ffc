import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { getErrorCode, type AppErrorCode } from '@/lib/appError';

interface InvitationLoad {
  errorCode: AppErrorCode | null;
  retry(): void;
}

/** Loads on mount and whenever the connection returns, even while an earlier load still hangs. */
export function useInvitationLoad(): InvitationLoad {
  const { invitations } = useServices();
  const recoveryCount = useAppStore('connection', (connection) => connection.recoveryCount);
  const [retryCount, setRetryCount] = useState(0);
  const attemptKey = `${recoveryCount}:${retryCount}`;
  const [failure, setFailure] = useState<{ attemptKey: string; code: AppErrorCode } | null>(null);

  useEffect(() => {
    let isLatestAttempt = true;
    invitations.loadInvitation().catch((error: unknown) => {
      if (isLatestAttempt) setFailure({ attemptKey, code: getErrorCode(error) });
    });
    return () => {
      isLatestAttempt = false;
    };
  }, [invitations, attemptKey]);

  return {
    errorCode: failure?.attemptKey === attemptKey ? failure.code : null,
    retry: () => setRetryCount((count) => count + 1),
  };
}
