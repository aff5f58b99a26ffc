import type { ReactElement } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';

import { getInviteState } from './inviteState';
import { InviteView } from './InviteView';
import { useInvitationLoad } from './useInvitationLoad';

export function InviteScreen(): ReactElement {
  const { buildLink } = useServices().invitations;
  const load = useInvitationLoad();
  const invitation = useAppStore('crew', (crew) => crew.invitation);
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const isPastExpiry = useAppStore(
    'time',
    ({ correctedNowMs }) => invitation !== null && correctedNowMs >= invitation.expiresAtMs,
  );

  const state = getInviteState({
    invitation,
    isPastExpiry,
    isOffline,
    loadErrorCode: load.errorCode,
    buildLink,
  });
  return <InviteView state={state} onRetry={load.retry} />;
}
