import { randomBytes } from 'node:crypto';

import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';

import { KEY_SALT_BYTES } from '@/packages/shared';

import { firestore } from '../runtime/admin';
import { ServerError } from '../runtime/serverError';
import {
  type CrewDocument,
  getCrewRef,
  getSubcollectionRef,
  type MemberDocument,
} from './documents';

export interface Crew extends CrewDocument {
  id: string;
  updateTime: Timestamp;
  /** Longest-joined first. */
  members: MemberDocument[];
}

export function generateKeySalt(): string {
  return randomBytes(KEY_SALT_BYTES).toString('base64url');
}

/** Reads the crew document first, so that its `updateTime` covers every later read. */
export async function loadCrew(crewId: string): Promise<Crew | null> {
  const snapshot = await getCrewRef(crewId).get();
  if (!snapshot.updateTime) return null;

  const { docs } = await getSubcollectionRef(crewId, 'members').get();
  const members = docs
    .map((member) => member.data() as MemberDocument)
    .sort((first, second) => first.joinedAt.toMillis() - second.joinedAt.toMillis());
  const document = snapshot.data() as CrewDocument;
  return { ...document, id: crewId, updateTime: snapshot.updateTime, members };
}

export async function loadActiveCrew(crewId: string): Promise<Crew> {
  const crew = await loadCrew(crewId);
  if (!crew || crew.deleted) throw new ServerError('crew-deleted');
  return crew;
}

export function findMember(crew: Crew, uid: string): MemberDocument | undefined {
  return crew.members.find((member) => member.uid === uid);
}

export function assertMember(crew: Crew, uid: string): void {
  if (!findMember(crew, uid)) throw new ServerError('not-member');
}

export function assertOrganizer(crew: Crew, uid: string): void {
  assertMember(crew, uid);
  if (crew.organizerUid !== uid) throw new ServerError('not-organizer');
}

/**
 * Starts a batch that commits only if `crew` is unchanged since `loadCrew`. Every change of members,
 * roles or invitations uses one inside `retryOnConflict`, which serializes them per crew.
 */
export function startCrewBatch(crew: Crew): WriteBatch {
  return firestore
    .batch()
    .update(
      getCrewRef(crew.id),
      { revision: crew.revision + 1 },
      { lastUpdateTime: crew.updateTime },
    );
}
