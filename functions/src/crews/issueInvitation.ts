import type { Invitation } from '@/packages/shared';

import { retryOnConflict } from '../runtime/retryOnConflict';
import { assertOrganizer, loadActiveCrew, startCrewBatch } from './crew';
import { loadNewestInvitation, stageNewInvitation } from './invitations';

/** Creates an invitation if the crew has none or `canSupersede` its newest; returns the newest. */
export function issueInvitation(
  crewId: string,
  callerUid: string,
  canSupersede: (newest: Invitation) => boolean,
): Promise<Invitation> {
  return retryOnConflict(async () => {
    const crew = await loadActiveCrew(crewId);
    assertOrganizer(crew, callerUid);
    const newest = await loadNewestInvitation(crewId);
    if (newest && !canSupersede(newest)) return newest;

    const batch = startCrewBatch(crew);
    const invitation = stageNewInvitation(batch, crewId, newest);
    await batch.commit();
    return invitation;
  });
}
