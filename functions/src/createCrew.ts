import { type CallableRequest, MAX_ORGANIZED_CREWS } from '@/packages/shared';

import { queryOrganizedCrews, runForExistingAccount } from './crews/accounts';
import { findMember, generateKeySalt, loadCrew } from './crews/crew';
import { type CrewDocument, getCrewRef, getDocumentRef } from './crews/documents';
import { buildMemberDocument, type Membership, toMembership } from './crews/members';
import { firestore } from './runtime/admin';
import { defineCallable } from './runtime/defineCallable';
import { retryOnConflict } from './runtime/retryOnConflict';
import { ServerError } from './runtime/serverError';

async function createCrewOnce(
  { crewId, encName, encDisplayName }: CallableRequest<'createCrew'>,
  uid: string,
): Promise<Membership> {
  const existingCrew = await loadCrew(crewId);
  if (existingCrew) {
    const existingMember = findMember(existingCrew, uid);
    if (!existingMember) throw new ServerError('crew-id-conflict');
    return toMembership(existingCrew.keySalt, existingMember);
  }

  const organizedCrews = await queryOrganizedCrews(uid).count().get();
  if (organizedCrews.data().count >= MAX_ORGANIZED_CREWS) {
    throw new ServerError('crew-limit-reached');
  }

  const organizer = buildMemberDocument({ uid, encDisplayName, role: 'organizer', colorIndex: 0 });
  const crew: CrewDocument = {
    organizerUid: uid,
    encName: Buffer.from(encName, 'base64url'),
    keySalt: generateKeySalt(),
    createdAt: organizer.joinedAt,
    deleted: false,
    revision: 0,
  };
  await firestore
    .batch()
    .create(getCrewRef(crewId), crew)
    .create(getDocumentRef(crewId, 'members', uid), organizer)
    .commit();
  return toMembership(crew.keySalt, organizer);
}

export const createCrew = defineCallable('createCrew', (request, callerUid) =>
  runForExistingAccount(callerUid, () => retryOnConflict(() => createCrewOnce(request, callerUid))),
);
