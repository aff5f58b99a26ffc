import { randomBytes } from 'node:crypto';

import { FieldValue, type Query, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import {
  DAY_MS,
  getInvitationPath,
  type Invitation,
  INVITATION_LIFETIME_MS,
  INVITATION_TOKEN_BYTES,
  INVITATIONS_COLLECTION,
  type InvitationState,
  MAX_CREW_MEMBERS,
} from '@/packages/shared';

import { firestore } from '../runtime/admin';
import { ServerError } from '../runtime/serverError';
import { type Crew, findMember, loadActiveCrew } from './crew';

/** An expired invitation is kept this long, so that its link fails with a specific error. */
const RETENTION_AFTER_EXPIRY_MS = 7 * DAY_MS;

interface InvitationDocument {
  crewId: string;
  expiresAt: Timestamp;
  /** `expired` is never stored: it follows from `expiresAt`. */
  state: Exclude<InvitationState, 'expired'>;
}

function toInvitation(token: string, { expiresAt, state }: InvitationDocument): Invitation {
  const expiresAtMs = expiresAt.toMillis();
  const isExpired = state === 'active' && expiresAtMs <= Date.now();
  return { token, expiresAtMs, state: isExpired ? 'expired' : state };
}

export function queryInvitations(crewId: string): Query {
  return firestore.collection(INVITATIONS_COLLECTION).where('crewId', '==', crewId);
}

export async function loadInvitationDocument(
  token: string,
): Promise<InvitationDocument | undefined> {
  const snapshot = await firestore.doc(getInvitationPath(token)).get();
  return snapshot.data() as InvitationDocument | undefined;
}

/** Only a crew's newest invitation can be active. */
export async function loadNewestInvitation(crewId: string): Promise<Invitation | null> {
  const { docs } = await queryInvitations(crewId).orderBy('createdAt', 'desc').limit(1).get();
  const [newest] = docs;
  return newest ? toInvitation(newest.id, newest.data() as InvitationDocument) : null;
}

async function requireInvitationDocument(token: string): Promise<InvitationDocument> {
  const document = await loadInvitationDocument(token);
  if (!document) throw new ServerError('invitation-not-found');
  return document;
}

/** Loads the crew that `token` admits `uid` to. An existing member passes in any invitation state. */
export async function loadInvitingCrew(token: string, uid: string): Promise<Crew> {
  const { crewId } = await requireInvitationDocument(token);
  const crew = await loadActiveCrew(crewId);
  if (findMember(crew, uid)) return crew;

  // Read again after the crew, so that a Stop in between fails the caller's batch or shows here.
  const { state } = toInvitation(token, await requireInvitationDocument(token));
  if (state !== 'active') throw new ServerError(`invitation-${state}`);
  if (crew.members.length >= MAX_CREW_MEMBERS) throw new ServerError('crew-full');
  return crew;
}

export function stageInvitationState(
  batch: WriteBatch,
  token: string,
  state: InvitationDocument['state'],
): void {
  batch.update(firestore.doc(getInvitationPath(token)), { state });
}

/** Adds a new active invitation to `batch`, and marks `previous` as replaced if it was active. */
export function stageNewInvitation(
  batch: WriteBatch,
  crewId: string,
  previous: Invitation | null,
): Invitation {
  if (previous?.state === 'active') stageInvitationState(batch, previous.token, 'replaced');

  const token = randomBytes(INVITATION_TOKEN_BYTES).toString('base64url');
  const expiresAtMs = Date.now() + INVITATION_LIFETIME_MS;
  batch.create(firestore.doc(getInvitationPath(token)), {
    crewId,
    state: 'active',
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(expiresAtMs),
    deleteAt: Timestamp.fromMillis(expiresAtMs + RETENTION_AFTER_EXPIRY_MS),
  });
  return { token, expiresAtMs, state: 'active' };
}
