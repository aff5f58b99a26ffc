import { issueInvitation } from './crews/issueInvitation';
import { defineCallable } from './runtime/defineCallable';

export const replaceInvitation = defineCallable(
  'replaceInvitation',
  async ({ crewId, supersedes }, callerUid) => ({
    invitation: await issueInvitation(
      crewId,
      callerUid,
      (newest) => newest.token === supersedes.token && newest.state !== 'stopped',
    ),
  }),
);
