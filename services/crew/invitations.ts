import { buildInvitationLink } from '@/lib/invitationLink';
import type { Invitation } from '@/packages/shared';

import { requireCredentials, type ServiceContext } from '../context';
import type { InvitationService } from '../types';

type InvitationCall = (crewId: string) => Promise<{ invitation: Invitation }>;

export function createInvitationService(context: ServiceContext): InvitationService {
  const { adapters, stores, callFunction } = context;
  let startedCallCount = 0;

  async function updateInvitation(call: InvitationCall): Promise<Invitation> {
    const credentials = requireCredentials(context);
    const callIndex = ++startedCallCount;
    const { invitation } = await call(credentials.crewId);
    // A slow load must not show a link that a later call has stopped or replaced.
    if (callIndex === startedCallCount && context.getCredentials() === credentials) {
      stores.crew.setState({ invitation });
    }
    return invitation;
  }

  function fetchInvitation(): Promise<Invitation> {
    return updateInvitation((crewId) =>
      callFunction('createInvitation', { crewId, supersedes: null }),
    );
  }

  async function getShownInvitation(): Promise<Invitation> {
    return stores.crew.getState().invitation ?? fetchInvitation();
  }

  return {
    async loadInvitation() {
      await fetchInvitation();
    },

    async renewInvitation() {
      // The server decides expiry, and an earlier attempt may already have succeeded.
      const { token, state } = await fetchInvitation();
      if (state === 'active') return;
      await updateInvitation((crewId) =>
        callFunction('createInvitation', { crewId, supersedes: { token, state } }),
      );
    },

    async replaceInvitation() {
      const { token, state } = await getShownInvitation();
      await updateInvitation((crewId) =>
        callFunction('replaceInvitation', { crewId, supersedes: { token, state } }),
      );
    },

    async stopInvitations() {
      const { token } = await getShownInvitation();
      await updateInvitation((crewId) => callFunction('stopInvitations', { crewId, token }));
    },

    buildLink(token) {
      const { crewKey } = requireCredentials(context);
      return buildInvitationLink(adapters.appInfo.linkOrigin, { token, crewKey });
    },
  };
}
