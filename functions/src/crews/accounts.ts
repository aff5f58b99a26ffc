import type { Query } from 'firebase-admin/firestore';

import { CREWS_COLLECTION } from '@/packages/shared';

import { auth, firestore } from '../runtime/admin';
import { retryOnConflict } from '../runtime/retryOnConflict';
import { ServerError } from '../runtime/serverError';
import { loadCrew, startCrewBatch } from './crew';
import { clearUidReferences, purgeCrew, stageCrewDeletion, stageMemberDeletion } from './deletion';

export function queryOrganizedCrews(uid: string): Query {
  return firestore.collection(CREWS_COLLECTION).where('organizerUid', '==', uid);
}

async function findCrewIds(uid: string): Promise<string[]> {
  const [memberships, organizedCrews] = await Promise.all([
    firestore.collectionGroup('members').where('uid', '==', uid).get(),
    // Includes a crew whose deletion stopped after its members were deleted.
    queryOrganizedCrews(uid).get(),
  ]);
  const crewIds = [
    ...memberships.docs.flatMap((member) => member.ref.parent.parent?.id ?? []),
    ...organizedCrews.docs.map((crew) => crew.id),
  ];
  return [...new Set(crewIds)];
}

async function deleteCrewOrMembership(crewId: string, uid: string): Promise<void> {
  const crew = await loadCrew(crewId);
  if (!crew) return;

  const batch = startCrewBatch(crew);
  if (crew.organizerUid === uid) {
    stageCrewDeletion(batch, crew);
    await batch.commit();
    await purgeCrew(crewId);
  } else {
    stageMemberDeletion(batch, crewId, uid);
    await batch.commit();
  }
}

/** Deletes the crews that `uid` organizes, its other memberships, and every reference to it. */
export async function deleteAccountRecords(uid: string): Promise<void> {
  const crewIds = await findCrewIds(uid);
  await Promise.all(
    crewIds.map((crewId) => retryOnConflict(() => deleteCrewOrMembership(crewId, uid))),
  );
  await clearUidReferences(uid, (subcollection) => firestore.collectionGroup(subcollection));
}

async function hasAccount(uid: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.length > 0;
}

/**
 * Runs `createRecords` only for an existing account: a deleted user's token stays valid for an hour.
 * If `deleteAccount` finishes in the meantime, the new records are deleted again.
 */
export async function runForExistingAccount<Result>(
  uid: string,
  createRecords: () => Promise<Result>,
): Promise<Result> {
  if (!(await hasAccount(uid))) throw new ServerError('account-deleted');
  const result = await createRecords();
  if (await hasAccount(uid)) return result;

  await deleteAccountRecords(uid);
  throw new ServerError('account-deleted');
}
