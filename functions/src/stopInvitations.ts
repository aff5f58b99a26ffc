import { assertOrganizer, loadActiveCrew, startCrewBatch } from './crews/crew';
import {
  loadInvitationDocument,
  loadNewestInvitation,
  stageInvitationState,
} from './crews/invitations';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';
import { ServerError } from './runtime/serverError';

export const stopInvitations = defineCallable('stopInvitations', ({ crewId, token }, callerUid) =>
  retryOnConflict(async () => {
    const crew = await loadActiveCrew(crewId);
    assertOrganizer(crew, callerUid);
    const [named, newest] = await Promise.all([
      loadInvitationDocument(token),
      loadNewestInvitation(crewId),
    ]);
    if (named?.crewId !== crewId || !newest) throw new ServerError('invitation-not-found');
    if (named.state === 'stopped') return { invitation: newest };

    const batch = startCrewBatch(crew);
    // Marking the named invitation too makes a late duplicate of this request a no-op.
    for (const stoppedToken of new Set([token, newest.token])) {
      stageInvitationState(batch, stoppedToken, 'stopped');
    }
    await batch.commit();
    return { invitation: { ...newest, state: 'stopped' } };
  }),
);
