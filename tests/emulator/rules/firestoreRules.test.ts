import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  Bytes,
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS } from '@/dev/emulators';
import {
  MAX_POSITION_ENVELOPE_BYTES,
  MAX_RANGING_ENVELOPE_BYTES,
  MAX_TEXT_ENVELOPE_BYTES,
  MINUTE_MS,
} from '@/packages/shared';

import { generateId } from '../support/generateId';

const PROJECT_ID = 'demo-thataway-rules';

/** Each role is also its uid. `owner` is the member whose documents the operations address. */
const CREW_ROLES = ['organizer', 'owner', 'member'] as const;
const ROLES = ['signedOut', 'outsider', 'otherCrewOrganizer', ...CREW_ROLES] as const;
type Role = (typeof ROLES)[number];
type Operation = (client: Firestore) => Promise<unknown>;

const admin = getAdminFirestore(initializeAdminApp({ projectId: PROJECT_ID }));
let clients: Record<Role, Firestore>;
let crewId: string;
let token: string;

function buildBytes(byteCount: number): Bytes {
  return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

function getPath(relativePath: string): string {
  return `crews/${crewId}/${relativePath}`;
}

function createGet(path: string): Operation {
  return (client) => getDoc(doc(client, getPath(path)));
}

function createList(path: string): Operation {
  return (client) => getDocs(collection(client, getPath(path)));
}

function createSet(path: string, fields: DocumentData): Operation {
  return (client) => setDoc(doc(client, getPath(path)), fields);
}

function createUpdate(path: string, fields: DocumentData): Operation {
  return (client) => updateDoc(doc(client, getPath(path)), fields);
}

function createDelete(path: string): Operation {
  return (client) => deleteDoc(doc(client, getPath(path)));
}

function createLocationWrite(fields: DocumentData = {}): Operation {
  const encPayload = buildBytes(MAX_POSITION_ENVELOPE_BYTES);
  return createSet('locations/owner', { encPayload, sentAt: serverTimestamp(), ...fields });
}

function createMeetingPointWrite(fields: DocumentData = {}, id = 'current'): Operation {
  const encPayload = buildBytes(MAX_TEXT_ENVELOPE_BYTES);
  const meetingPoint = { encPayload, setBy: 'organizer', setAt: serverTimestamp() };
  return createSet(`meetingPoints/${id}`, { ...meetingPoint, ...fields });
}

function createArrivalWrite(fields: DocumentData = {}): Operation {
  const arrival = { arrivalId: 'a-1', target: 'member', meetingPointSetAt: null };
  return createSet('arrivals/owner', { ...arrival, at: serverTimestamp(), ...fields });
}

function createRangingWrite(fields: DocumentData = {}): Operation {
  const session = { peerUid: 'member', encPayload: buildBytes(MAX_RANGING_ENVELOPE_BYTES) };
  return createSet('rangingSessions/owner', { ...session, sentAt: serverTimestamp(), ...fields });
}

function createRangingQuery(peerUid: string): Operation {
  return (client) =>
    getDocs(query(collection(client, getPath('rangingSessions')), where('peerUid', '==', peerUid)));
}

function createSharingWrite(sharingState: string, sharingRevision: number): Operation {
  return createUpdate('members/owner', { sharingState, sharingRevision });
}

function createNameWrite(encDisplayName: unknown): Operation {
  return createUpdate('members/owner', { encDisplayName });
}

const getInvitation: Operation = (client) => getDoc(doc(client, `invitations/${token}`));

/** A client of the lite SDK, which the app writes with. */
function createClient(role: Role): Firestore {
  const client = getFirestore(initializeApp({ projectId: PROJECT_ID }, role));
  const options = role === 'signedOut' ? {} : { mockUserToken: { sub: role } };
  connectFirestoreEmulator(client, EMULATOR_HOST, EMULATOR_PORTS.firestore, options);
  return client;
}

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
  clients = Object.fromEntries(ROLES.map((role) => [role, createClient(role)])) as typeof clients;
});

beforeEach(async () => {
  [crewId, token] = [generateId(), generateId()];
  const encPayload = Buffer.alloc(8);
  const member = { encDisplayName: encPayload, sharingState: 'none', sharingRevision: 0 };
  const documents = {
    [`crews/${crewId}`]: { organizerUid: 'organizer', deleted: false },
    [`crews/${generateId()}/members/otherCrewOrganizer`]: { ...member, role: 'organizer' },
    [`invitations/${token}`]: { crewId, state: 'active' },
    [getPath('members/organizer')]: { ...member, role: 'organizer' },
    [getPath('members/owner')]: { ...member, role: 'member' },
    [getPath('members/member')]: { ...member, role: 'member' },
    [getPath('locations/owner')]: { encPayload, sentAt: new Date(Date.now() - MINUTE_MS) },
    [getPath('meetingPoints/current')]: { encPayload },
    [getPath('notifications/first')]: { type: 'joined', uid: 'owner' },
    [getPath('rangingSessions/owner')]: { encPayload, peerUid: 'member' },
  };
  const batch = admin.batch();
  for (const [path, fields] of Object.entries(documents)) batch.set(admin.doc(path), fields);
  await batch.commit();
});

afterAll(() => admin.terminate());

describe('access by role', () => {
  const accessTable: [string, readonly Role[], Operation][] = [
    ['get the crew', CREW_ROLES, createGet('')],
    ['list all crews', [], (client) => getDocs(collection(client, 'crews'))],
    ['update the crew', [], createUpdate('', { organizerUid: 'owner' })],
    ['delete the crew', [], createDelete('')],
    ['create a crew', [], (client) => setDoc(doc(client, `crews/${generateId()}`), {})],

    ['get a member', CREW_ROLES, createGet('members/owner')],
    ['list members', CREW_ROLES, createList('members')],
    ['list members of all crews', [], (client) => getDocs(collectionGroup(client, 'members'))],
    ['create a member', [], createSet('members/outsider', { role: 'member' })],
    ['delete a member', [], createDelete('members/owner')],
    ['change a role', [], createUpdate('members/owner', { role: 'organizer' })],
    ['change a name', ['owner'], createNameWrite(buildBytes(MAX_TEXT_ENVELOPE_BYTES))],
    ['change a sharing state', ['owner'], createSharingWrite('paused', Date.now())],

    ['list locations', CREW_ROLES, createList('locations')],
    ['write a location', ['owner'], createLocationWrite()],
    ['delete a location', [], createDelete('locations/owner')],

    ['get the meeting point', CREW_ROLES, createGet('meetingPoints/current')],
    ['write the meeting point', ['organizer'], createMeetingPointWrite()],
    ['write it as its own author', [], createMeetingPointWrite({ setBy: 'owner' })],
    ['delete the meeting point', ['organizer'], createDelete('meetingPoints/current')],

    ['list arrivals', CREW_ROLES, createList('arrivals')],
    ['write an arrival', ['owner'], createArrivalWrite()],
    ['delete an arrival', [], createDelete('arrivals/owner')],

    ['list notifications', CREW_ROLES, createList('notifications')],
    ['write a notification', [], createSet('notifications/new', { type: 'joined', uid: 'owner' })],
    ['delete a notification', [], createDelete('notifications/first')],

    ['query ranging sessions by peerUid', ['member'], createRangingQuery('member')],
    ['list all ranging sessions', [], createList('rangingSessions')],
    ['write a ranging session', ['owner'], createRangingWrite()],
    ['delete a ranging session', ['owner'], createDelete('rangingSessions/owner')],

    ['get the invitation', ['organizer'], getInvitation],
    ['list all invitations', [], (client) => getDocs(collection(client, 'invitations'))],
    [
      'write an invitation',
      [],
      (client) => setDoc(doc(client, `invitations/${token}`), { crewId }),
    ],

    ['read an unknown path', [], createList('messages')],
    ['write an unknown path', [], createSet('messages/owner', {})],
  ];

  it.each(accessTable)('%s: only %j', async (_name, allowedRoles, runOperation) => {
    const deniedRoles = ROLES.filter((role) => !allowedRoles.includes(role));
    await Promise.all(deniedRoles.map((role) => assertFails(runOperation(clients[role]))));
    await Promise.all(allowedRoles.map((role) => assertSucceeds(runOperation(clients[role]))));
  });
});

describe('field validation', () => {
  const clientTime = new Date();

  it.each<[string, Operation]>([
    ['an oversized name', createNameWrite(buildBytes(MAX_TEXT_ENVELOPE_BYTES + 1))],
    ['a plaintext name', createNameWrite('Sam')],
    ['an unknown sharing state', createSharingWrite('hidden', 1)],
    ['a fractional revision', createSharingWrite('paused', 1.5)],
    ['a sharing state without a new revision', createSharingWrite('paused', 0)],
    ['a changed colorIndex', createUpdate('members/owner', { colorIndex: 7 })],
    ['a reset find-request limit', createUpdate('members/owner', { findRequestedAt: null })],
    [
      'an oversized location',
      createLocationWrite({ encPayload: buildBytes(MAX_POSITION_ENVELOPE_BYTES + 1) }),
    ],
    ['an empty location', createLocationWrite({ encPayload: buildBytes(0) })],
    ['a location with the client time', createLocationWrite({ sentAt: clientTime })],
    ['a location with an extra field', createLocationWrite({ lat: 51.5 })],
    ['a location without a payload', createSet('locations/owner', { sentAt: serverTimestamp() })],
    ['an arrival with the client time', createArrivalWrite({ at: clientTime })],
    ['an arrival with an extra field', createArrivalWrite({ note: '' })],
    ['an arrivalId with a slash', createArrivalWrite({ arrivalId: 'a/b' })],
    ['an oversized arrivalId', createArrivalWrite({ arrivalId: 'a'.repeat(65) })],
    ['an arrival at a non-member', createArrivalWrite({ target: 'outsider' })],
    ['an arrival at oneself', createArrivalWrite({ target: 'owner' })],
    ['a meeting arrival without meetingPointSetAt', createArrivalWrite({ target: 'meeting' })],
    ['a ranging session with a non-member', createRangingWrite({ peerUid: 'outsider' })],
    ['a ranging session with the client time', createRangingWrite({ sentAt: clientTime })],
    ['a ranging session with an extra field', createRangingWrite({ note: '' })],
    [
      'an oversized ranging session',
      createRangingWrite({ encPayload: buildBytes(MAX_RANGING_ENVELOPE_BYTES + 1) }),
    ],
  ])('denies the owner %s', async (_name, runOperation) => {
    await assertFails(runOperation(clients.owner));
  });

  it.each<[string, Operation]>([
    ['with the client time', createMeetingPointWrite({ setAt: clientTime })],
    ['with an extra field', createMeetingPointWrite({ label: 'Main Stage' })],
    ['under another id', createMeetingPointWrite({}, 'second')],
    [
      'that is oversized',
      createMeetingPointWrite({ encPayload: buildBytes(MAX_TEXT_ENVELOPE_BYTES + 1) }),
    ],
  ])('denies the organizer a meeting point %s', async (_name, runOperation) => {
    await assertFails(runOperation(clients.organizer));
  });

  it('allows an arrival at the meeting point', async () => {
    const fields = { target: 'meeting', meetingPointSetAt: clientTime };
    await assertSucceeds(createArrivalWrite(fields)(clients.owner));
  });
});

describe('sharing', () => {
  it('allows a first location', async () => {
    await admin.doc(getPath('locations/owner')).delete();
    await assertSucceeds(createLocationWrite()(clients.owner));
  });

  it('denies a location while paused, and allows it after Resume', async () => {
    await createSharingWrite('paused', 1)(clients.owner);
    await assertFails(createLocationWrite()(clients.owner));
    await createSharingWrite('sharing', 2)(clients.owner);
    await assertSucceeds(createLocationWrite()(clients.owner));
  });

  it('denies a location within 1 s of the last', async () => {
    // Dated ahead, so that the write lands inside the interval on a slow machine too.
    await admin.doc(getPath('locations/owner')).update({ sentAt: new Date(Date.now() + 900) });
    await assertFails(createLocationWrite()(clients.owner));
  });

  it('denies a late Pause after Resume', async () => {
    await createSharingWrite('sharing', 2)(clients.owner);
    await assertFails(createSharingWrite('paused', 1)(clients.owner));
  });

  it('allows a retry of the same sharing state', async () => {
    await createSharingWrite('paused', 1)(clients.owner);
    await assertSucceeds(createSharingWrite('paused', 1)(clients.owner));
  });
});

describe('a former member', () => {
  beforeEach(() => admin.doc(getPath('members/owner')).delete());

  it('may get the own member document', async () => {
    await assertSucceeds(createGet('members/owner')(clients.owner));
  });

  it.each<[string, Operation]>([
    ['get the crew', createGet('')],
    ['list locations', createList('locations')],
    ['query ranging sessions', createRangingQuery('owner')],
    ['write a location', createLocationWrite()],
    ['write an arrival', createArrivalWrite()],
    ['write a ranging session', createRangingWrite()],
    ['recreate the member document', createSet('members/owner', { role: 'member' })],
  ])('may not %s', async (_name, runOperation) => {
    await assertFails(runOperation(clients.owner));
  });
});

describe('a previous organizer', () => {
  beforeEach(() => admin.doc(getPath('members/organizer')).update({ role: 'member' }));

  it.each<[string, Operation]>([
    ['get the invitation', getInvitation],
    ['write the meeting point', createMeetingPointWrite()],
  ])('may not %s', async (_name, runOperation) => {
    await assertFails(runOperation(clients.organizer));
  });
});
