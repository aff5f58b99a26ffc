import { issueInvitation } from './crews/issueInvitation';
import { defineCallable } from './runtime/defineCallable';

export const createInvitation = defineCallable(
  'createInvitation',
  async ({ crewId, supersedes }, callerUid) => ({
    invitation: await issueInvitation(crewId, callerUid, (newest) => {
      if (newest.token !== supersedes?.token) return false;
      // `active` and `expired` are not told apart: phone and server can disagree about the expiry.
      return newest.state !== 'stopped' || supersedes.state === 'stopped';
    }),
  }),
);
