import { type DocumentData, Timestamp, WriteBatch } from 'firebase-admin/firestore';

import * as functions from '@/functions/src';
import { auth, firestore } from '@/functions/src/runtime/admin';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  CrewSubcollection,
  ServerErrorCode,
} from '@/packages/shared';

import { generateId } from './generateId';

// Runs the functions' handlers in this process, against the Auth and Firestore emulators.
// The Functions emulator would start one worker process per concurrent call.

export const ENCODED_NAME = Buffer.from('ciphertext').toString('base64url');

export interface TestMember {
  uid: string;
  joinedAtMs: number;
}

export interface TestCrew {
  crewId: string;
  token: string;
  organizer: TestMember;
  /** Joined first. */
  member: TestMember;
  secondMember: TestMember;
}

export function callAs<Name extends CallableName>(
  uid: string | null,
  name: Name,
  data: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const request = { auth: uid === null ? undefined : { uid }, data };
  return functions[name].run(request as never) as Promise<CallableResponse<Name>>;
}

export async function expectRefusal(call: Promise<unknown>, code: ServerErrorCode): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { code } });
}

export async function createAccount(): Promise<string> {
  return (await auth.createUser({})).uid;
}

export function createCrewAs(
  uid: string,
  crewId = generateId(),
): Promise<CallableResponse<'createCrew'>> {
  return callAs(uid, 'createCrew', { crewId, encName: ENCODED_NAME, encDisplayName: ENCODED_NAME });
}

export async function joinCrewAs(
  uid: string,
  token: string,
): Promise<CallableResponse<'joinCrew'>['member']> {
  return (await callAs(uid, 'joinCrew', { token, encDisplayName: ENCODED_NAME })).member;
}

export function leaveCrewAs({ uid, joinedAtMs }: TestMember, crewId: string): Promise<unknown> {
  return callAs(uid, 'leaveCrew', { crewId, joinedAtMs });
}

export function removeMember(crew: TestCrew, { uid, joinedAtMs }: TestMember): Promise<unknown> {
  return callAs(crew.organizer.uid, 'removeMember', { crewId: crew.crewId, uid, joinedAtMs });
}

export async function createTestCrew(): Promise<TestCrew> {
  const crewId = generateId();
  const { member: organizer } = await createCrewAs(await createAccount(), crewId);
  const { invitation } = await callAs(organizer.uid, 'createInvitation', {
    crewId,
    supersedes: null,
  });
  const member = await joinCrewAs(await createAccount(), invitation.token);
  const secondMember = await joinCrewAs(await createAccount(), invitation.token);
  return { crewId, token: invitation.token, organizer, member, secondMember };
}

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function readSubcollection(
  crewId: string,
  name: CrewSubcollection,
): Promise<DocumentData[]> {
  const { docs } = await firestore.collection(`crews/${crewId}/${name}`).get();
  return docs.map((document) => document.data());
}

export async function readMemberUids(crewId: string): Promise<string[]> {
  return (await readSubcollection(crewId, 'members')).map((member) => member.uid);
}

export async function expectOnlyOrganizer(crewId: string, uid: string): Promise<void> {
  const members = await readSubcollection(crewId, 'members');
  expect(members.filter((member) => member.role === 'organizer')).toMatchObject([{ uid }]);
  expect(await readDocument(`crews/${crewId}`)).toMatchObject({ organizerUid: uid });
}

export async function expireInvitation(token: string): Promise<void> {
  await firestore.doc(`invitations/${token}`).update({ expiresAt: Timestamp.now() });
}

/** Writes every kind of record by `uid`, and every kind by `peerUid` that names `uid`. */
export async function seedRecords(crewId: string, uid: string, peerUid: string): Promise<void> {
  const encPayload = Buffer.from('ciphertext');
  const now = Timestamp.now();
  const arrival = { arrivalId: generateId(), meetingPointSetAt: null, at: now };
  const records = {
    [`locations/${uid}`]: { encPayload, sentAt: now },
    [`locations/${peerUid}`]: { encPayload, sentAt: now },
    'meetingPoints/current': { encPayload, setBy: uid, setAt: now },
    [`arrivals/${uid}`]: { ...arrival, target: peerUid },
    [`arrivals/${peerUid}`]: { ...arrival, target: uid },
    [`rangingSessions/${uid}`]: { peerUid, encPayload, sentAt: now },
    [`rangingSessions/${peerUid}`]: { peerUid: uid, encPayload, sentAt: now },
  };
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(records)) {
    batch.set(firestore.doc(`crews/${crewId}/${path}`), fields);
  }
  await batch.commit();
  await callAs(uid, 'sendFindRequest', { crewId });
}

/** Forces a race: `competingRequest` completes between the next request's reads and its commit. */
export function runBeforeNextCommit(competingRequest: () => Promise<unknown>): void {
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(async function (this: WriteBatch) {
    commitSpy.mockRestore();
    await competingRequest();
    return this.commit();
  });
}
