import { Redirect, useNavigation, useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { resetStack, type StackNavigation } from '@/features/shared/stackNavigation';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useOwnMember } from '@/features/shared/useOwnMember';
import { AppError } from '@/lib/appError';
import type { InvitationSecret } from '@/lib/model';

import { JoinView } from './JoinView';
import { useInvitationPreview } from './useInvitationPreview';

export function JoinScreen(): ReactElement {
  const { inbox } = useServices();
  const invitation = useAppStore('inbox', (state) => state.invitation);

  // The invitation holds the crew key, so it stays in memory no longer than this screen.
  useEffect(() => inbox.clearInvitation, [inbox]);

  return invitation === null ? <Redirect href="/scan" /> : <JoinFlow invitation={invitation} />;
}

function JoinFlow({ invitation }: { invitation: InvitationSecret | 'malformed' }): ReactElement {
  const { t } = useTranslation('join');
  const { admission, inbox } = useServices();
  const router = useRouter();
  const navigation = useNavigation<StackNavigation>();
  const drafts = useNameDrafts();
  const ownMember = useOwnMember();
  const isRadioConnected = useAppStore('connection', (connection) => connection.isRadioConnected);
  const { state, retry } = useInvitationPreview(invitation);
  const [hasJoined, setHasJoined] = useState(false);
  const currentCrewName =
    state.kind === 'ready' && state.preview.relation === 'current' ? state.preview.crewName : null;

  const join = useAsyncAction(async (displayName: string) => {
    if (invitation === 'malformed') throw new AppError('invitation-malformed');
    await admission.joinCrew(invitation, displayName);
    drafts.clear();
    setHasJoined(true);
  });

  useEffect(() => {
    if (hasJoined) resetStack(navigation, 'map');
  }, [hasJoined, navigation]);

  useEffect(() => {
    if (currentCrewName === null) return;
    inbox.showToast(t('alreadyMember', { crewName: currentCrewName }));
    router.dismissTo('/map');
  }, [currentCrewName, inbox, router, t]);

  // An error belongs to the invitation that caused it, not to a newer link.
  const { clearError } = join;
  useEffect(() => clearError, [invitation, clearError]);

  return (
    <JoinView
      state={state}
      defaultDisplayName={drafts.get('displayName') || (ownMember?.displayName ?? '')}
      isOffline={!isRadioConnected}
      join={join}
      onRetry={retry}
    />
  );
}
