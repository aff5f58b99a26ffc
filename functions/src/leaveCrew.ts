import type { CallableRequest } from '@/packages/shared';

import { findMember, loadCrew, startCrewBatch } from './crews/crew';
import { cleanUpAfterMember, stageCrewDeletion, stageMemberDeletion } from './crews/deletion';
import { stageOrganizerChange } from './crews/members';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';

async function endMembership(
  { crewId, joinedAtMs }: CallableRequest<'leaveCrew'>,
  uid: string,
): Promise<void> {
  const crew = await loadCrew(crewId);
  if (!crew || findMember(crew, uid)?.joinedAt.toMillis() !== joinedAtMs) return;

  const batch = startCrewBatch(crew);
  const successor = crew.members.find((member) => member.uid !== uid);
  if (successor) {
    if (crew.organizerUid === uid) stageOrganizerChange(batch, crew, successor.uid);
    stageMemberDeletion(batch, crewId, uid);
  } else {
    stageCrewDeletion(batch, crew);
  }
  await batch.commit();
}

export const leaveCrew = defineCallable('leaveCrew', async (request, callerUid) => {
  await retryOnConflict(() => endMembership(request, callerUid));
  await cleanUpAfterMember(request.crewId, callerUid);
  return {};
});
