import { loadInvitingCrew } from './crews/invitations';
import { defineCallable } from './runtime/defineCallable';

export const previewInvitation = defineCallable(
  'previewInvitation',
  async ({ token }, callerUid) => {
    const crew = await loadInvitingCrew(token, callerUid);
    return {
      crewId: crew.id,
      encName: crew.encName.toString('base64url'),
      memberCount: crew.members.length,
    };
  },
);
