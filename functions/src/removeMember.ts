import type { CallableRequest } from '@/packages/shared';

import {
  assertOrganizer,
  findMember,
  generateKeySalt,
  loadActiveCrew,
  startCrewBatch,
} from './crews/crew';
import { cleanUpAfterMember, stageMemberDeletion } from './crews/deletion';
import { getCrewRef } from './crews/documents';
import { loadNewestInvitation, stageNewInvitation } from './crews/invitations';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';
import { ServerError } from './runtime/serverError';

async function revokeMembership(
  { crewId, uid, joinedAtMs }: CallableRequest<'removeMember'>,
  callerUid: string,
): Promise<void> {
  const crew = await loadActiveCrew(crewId);
  assertOrganizer(crew, callerUid);
  if (findMember(crew, uid)?.joinedAt.toMillis() !== joinedAtMs) return;

  const invitation = await loadNewestInvitation(crewId);
  const batch = startCrewBatch(crew);
  stageMemberDeletion(batch, crewId, uid);
  // The removed member keeps the crew key and the link, so the salt and the token change.
  batch.update(getCrewRef(crewId), { keySalt: generateKeySalt() });
  if (invitation?.state === 'active') stageNewInvitation(batch, crewId, invitation);
  await batch.commit();
}

export const removeMember = defineCallable('removeMember', async (request, callerUid) => {
  if (request.uid === callerUid) throw new ServerError('invalid-request');
  await retryOnConflict(() => revokeMembership(request, callerUid));
  await cleanUpAfterMember(request.crewId, request.uid);
  return {};
});
