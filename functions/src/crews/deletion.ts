import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { CREW_SUBCOLLECTIONS, type CrewSubcollection } from '@/packages/shared';

import { firestore } from '../runtime/admin';
import { retryOnConflict } from '../runtime/retryOnConflict';
import { type Crew, findMember, loadCrew } from './crew';
import { getCrewRef, getDocumentRef, getSubcollectionRef } from './documents';
import { queryInvitations } from './invitations';

// A deletion has two steps. One batch ends the membership or the crew, after which the rules accept
// no new record for it. A clean-up then removes the remaining records, and is safe to repeat.

const SUBCOLLECTIONS_KEYED_BY_UID = [
  'members',
  'locations',
  'arrivals',
  'rangingSessions',
] as const;

export function stageMemberDeletion(batch: WriteBatch, crewId: string, uid: string): void {
  for (const subcollection of SUBCOLLECTIONS_KEYED_BY_UID) {
    batch.delete(getDocumentRef(crewId, subcollection, uid));
  }
}

/** The members go together with the flag, so a member document always implies an active crew. */
export function stageCrewDeletion(batch: WriteBatch, crew: Crew): void {
  batch.update(getCrewRef(crew.id), { deleted: true });
  for (const member of crew.members) stageMemberDeletion(batch, crew.id, member.uid);
}

/** Deletes the crew document last: while it exists, a repeated call finds the unfinished work. */
export async function purgeCrew(crewId: string): Promise<void> {
  const invitations = await queryInvitations(crewId).get();
  await Promise.all([
    ...invitations.docs.map((invitation) => invitation.ref.delete()),
    ...CREW_SUBCOLLECTIONS.map((name) =>
      firestore.recursiveDelete(getSubcollectionRef(crewId, name)),
    ),
  ]);
  await getCrewRef(crewId).delete();
}

/** Clears the references to `uid` in other documents, within the scope that `getScope` gives. */
export async function clearUidReferences(
  uid: string,
  getScope: (subcollection: CrewSubcollection) => Query,
): Promise<void> {
  async function findReferences(
    subcollection: CrewSubcollection,
    field: string,
  ): Promise<QueryDocumentSnapshot[]> {
    return (await getScope(subcollection).where(field, '==', uid).get()).docs;
  }

  await retryOnConflict(async () => {
    const [meetingPoints, ...otherReferences] = await Promise.all([
      findReferences('meetingPoints', 'setBy'),
      findReferences('arrivals', 'target'),
      findReferences('notifications', 'uid'),
      findReferences('rangingSessions', 'peerUid'),
    ]);
    // The preconditions spare a document that its owner has overwritten since the query.
    await Promise.all([
      ...meetingPoints.map(({ ref, updateTime }) =>
        ref.update({ setBy: null }, { lastUpdateTime: updateTime }),
      ),
      ...otherReferences
        .flat()
        .map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
    ]);
  });
}

/** The clean-up after `uid` left or was removed. Does nothing while `uid` is a member. */
export async function cleanUpAfterMember(crewId: string, uid: string): Promise<void> {
  const crew = await loadCrew(crewId);
  if (!crew || findMember(crew, uid)) return;
  if (crew.deleted) return purgeCrew(crewId);
  await clearUidReferences(uid, (subcollection) => getSubcollectionRef(crewId, subcollection));
}
