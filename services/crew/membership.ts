import type { i18n } from 'i18next';

import { AppError } from '@/lib/appError';
import type { Member } from '@/lib/model';
import { getMembership } from '@/stores/profileStore';

import { requireCredentials, type ServiceContext } from '../context';
import { createDisplayNameCipher } from '../payloads';
import type { InboxService, MembershipService } from '../types';
import type { MembershipCheck } from './membershipCheck';
import type { Session } from './session';

interface Dependencies {
  i18n: i18n;
  inbox: InboxService;
  membershipCheck: MembershipCheck;
  session: Session;
}

export function createMembershipService(
  context: ServiceContext,
  { i18n: { t }, inbox, membershipCheck, session }: Dependencies,
): MembershipService {
  const { adapters, stores, callFunction } = context;

  function updateMember(uid: string, changes: Partial<Member>): void {
    const { members } = stores.crew.getState();
    const member = members[uid];
    if (member) stores.crew.setState({ members: { ...members, [uid]: { ...member, ...changes } } });
  }

  return {
    async leaveCrew() {
      const profile = stores.profile.getState();
      const membership = getMembership(profile);
      if (!membership) return;
      const pendingLeaves = [...profile.pendingLeaves, membership];
      // The screen that could show an error has closed with the crew.
      if (!(await session.wipeCrew({ pendingLeaves })))
        inbox.showToast(t('notifications:leaveNotSaved'));
    },

    deleteCrew: () =>
      membershipCheck.runWithoutWipe(async () => {
        const credentials = requireCredentials(context);
        await callFunction('deleteCrew', { crewId: credentials.crewId });
        if (context.getCredentials() === credentials) await session.wipeCrew({});
      }),

    async removeMember(uid) {
      const { crewId } = requireCredentials(context);
      const member = stores.crew.getState().members[uid];
      if (!member) throw new AppError('member-not-found');
      // The server replaces the invitation, even if its reply is lost.
      stores.crew.setState({ invitation: null });
      await callFunction('removeMember', { crewId, uid, joinedAtMs: member.joinedAtMs });
    },

    async transferOrganizerRole(uid) {
      const { crewId } = requireCredentials(context);
      await callFunction('transferOrganizerRole', { crewId, uid });
    },

    async changeDisplayName(displayName) {
      const credentials = requireCredentials(context);
      const cipher = createDisplayNameCipher(credentials, credentials.uid);
      const encDisplayName = cipher.encrypt(displayName, adapters.random);
      await context.sendRequest(() =>
        adapters.crewWriter.writeDisplayName(credentials, encDisplayName),
      );
      if (context.getCredentials() === credentials) updateMember(credentials.uid, { displayName });
    },

    dismissCrewEndReason: () => stores.profile.setState({ crewEndReason: null }),
  };
}
