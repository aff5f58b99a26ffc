import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

import type { CrewNotification, CrewObserver, MemberRef } from '@/adapters/backend';
import { createEmulatorBackend, EMULATOR_PORTS, type EmulatorBackend } from '@/dev/emulators';
import { firestore } from '@/functions/src/runtime/admin';

import { clearTimersAfterAll } from '../support/clearTimersAfterAll';
import { generateId } from '../support/generateId';
import { type LoopbackProxy, startLoopbackProxy } from '../support/loopbackProxy';
import { callAs, createCrewAs, ENCODED_NAME, joinCrewAs, readDocument } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const PAYLOAD = Uint8Array.of(1, 2, 3);

interface Phone extends EmulatorBackend {
  ref: MemberRef;
}

/** The member's requests pass through the proxies; the organizer's do not. */
let firestoreProxy: LoopbackProxy;
let functionsProxy: LoopbackProxy;
let organizer: Phone;
let member: Phone;
let crewId: string;
let memberJoinedAtMs: number;

async function createPhone(ports?: Partial<typeof EMULATOR_PORTS>): Promise<Phone> {
  const backend = createEmulatorBackend({ appName: generateId(), ports });
  return { ...backend, ref: { crewId, uid: await backend.auth.signIn() } };
}

function observeCrew(): jest.Mocked<CrewObserver> {
  const observer = {
    onCrew: jest.fn(),
    onMembers: jest.fn(),
    onLocationChanges: jest.fn(),
    onMeetingPoint: jest.fn(),
    onArrivals: jest.fn(),
    onAccessLost: jest.fn(),
  };
  member.crewListeners.observeCrew(member.ref, observer);
  return observer;
}

async function observeCrewUntilSynced(): Promise<jest.Mocked<CrewObserver>> {
  const observer = observeCrew();
  const { onAccessLost, ...dataHandlers } = observer;
  await waitUntil(() => {
    for (const handler of Object.values(dataHandlers)) expect(handler).toHaveBeenCalled();
  });
  expect(onAccessLost).not.toHaveBeenCalled();
  return observer;
}

function getLocationUids(observer: jest.Mocked<CrewObserver>): string[] {
  return observer.onLocationChanges.mock.calls.flat(2).map((location) => location.uid);
}

function collectNotifications(): CrewNotification[] {
  const notifications: CrewNotification[] = [];
  member.notifier.onMessage((notification) => notifications.push(notification));
  return notifications;
}

beforeAll(() => {
  setLogLevel('silent');
  setLiteLogLevel('silent');
});

beforeEach(async () => {
  crewId = generateId();
  firestoreProxy = await startLoopbackProxy(EMULATOR_PORTS.firestore);
  functionsProxy = await startLoopbackProxy(EMULATOR_PORTS.functions);
  organizer = await createPhone();
  member = await createPhone({ firestore: firestoreProxy.port, functions: functionsProxy.port });

  await createCrewAs(organizer.ref.uid, crewId);
  const request = { crewId, supersedes: null };
  const { invitation } = await callAs(organizer.ref.uid, 'createInvitation', request);
  memberJoinedAtMs = (await joinCrewAs(member.ref.uid, invitation.token)).joinedAtMs;
});

afterEach(async () => {
  await Promise.all([organizer.dispose(), member.dispose()]);
  firestoreProxy.close();
  functionsProxy.close();
});

afterAll(() => firestore.terminate());

clearTimersAfterAll();

describe('callables', () => {
  function requestStatus(requestedCrewId = crewId): Promise<unknown> {
    return member.callables.call('getMembershipStatus', { crewId: requestedCrewId });
  }

  it('returns the response', async () => {
    expect(await requestStatus()).toEqual({ status: 'member', serverTimeMs: expect.any(Number) });
  });

  it("rejects with the server's code", async () => {
    await expect(requestStatus('too-short')).rejects.toMatchObject({
      name: 'AppError',
      code: 'invalid-request',
    });
  });

  it('rejects with no-connection when the connection is reset', async () => {
    functionsProxy.setMode('reset');
    await expect(requestStatus()).rejects.toMatchObject({ code: 'no-connection' });
  });

  it('serves place search', async () => {
    const places = await member.placeSearch.searchPlaces('Kezar Stadium');
    expect(places[0]).toMatchObject({ name: 'Kezar Stadium' });
  });
});

describe('crewWriter', () => {
  it('rejects with refused when the rules deny a write', async () => {
    await expect(member.crewWriter.writeMeetingPoint(member.ref, PAYLOAD)).rejects.toMatchObject({
      code: 'refused',
    });
  });

  it('rejects with no-connection, and never replays the write', async () => {
    firestoreProxy.setMode('reset');
    await expect(member.crewWriter.writeLocation(member.ref, PAYLOAD)).rejects.toMatchObject({
      code: 'no-connection',
    });
    firestoreProxy.setMode('forward');
    await member.crewWriter.writeDisplayName(member.ref, PAYLOAD);
    expect(await readDocument(`crews/${crewId}/locations/${member.ref.uid}`)).toBeUndefined();
  });
});

describe('crewListeners', () => {
  it('delivers the crew and its members', async () => {
    const sharingRevision = Date.now();
    await member.crewWriter.writeSharingState(member.ref, 'paused', sharingRevision);
    await member.crewWriter.writeDisplayName(member.ref, PAYLOAD);
    const observer = await observeCrewUntilSynced();

    expect(observer.onCrew).toHaveBeenLastCalledWith({
      encName: Uint8Array.from(Buffer.from(ENCODED_NAME, 'base64url')),
      keySalt: expect.any(String),
      deleted: false,
    });
    expect(observer.onMembers.mock.lastCall?.[0]).toContainEqual({
      uid: member.ref.uid,
      encDisplayName: PAYLOAD,
      role: 'member',
      colorIndex: 1,
      joinedAtMs: memberJoinedAtMs,
      sharingState: 'paused',
      sharingRevision,
    });
  });

  it('delivers each location once', async () => {
    await organizer.crewWriter.writeLocation(organizer.ref, PAYLOAD);
    const observer = await observeCrewUntilSynced();
    await member.crewWriter.writeLocation(member.ref, PAYLOAD);
    await waitUntil(() =>
      expect(getLocationUids(observer)).toEqual([organizer.ref.uid, member.ref.uid]),
    );
  });

  it('delivers the meeting point, and null once it is cleared', async () => {
    await organizer.crewWriter.writeMeetingPoint(organizer.ref, PAYLOAD);
    const { onMeetingPoint } = await observeCrewUntilSynced();
    expect(onMeetingPoint.mock.lastCall?.[0]?.encPayload).toEqual(PAYLOAD);
    await organizer.crewWriter.deleteMeetingPoint(organizer.ref);
    await waitUntil(() => expect(onMeetingPoint).toHaveBeenLastCalledWith(null));
  });

  it("keeps an arrival's meetingPointSetAtMs exact", async () => {
    const arrival = { arrivalId: 'a', target: 'meeting', meetingPointSetAtMs: 1_799_587_166_073 };
    await organizer.crewWriter.writeArrival(organizer.ref, arrival);
    const { onArrivals } = await observeCrewUntilSynced();
    expect(onArrivals).toHaveBeenLastCalledWith([
      { ...arrival, uid: organizer.ref.uid, atMs: expect.any(Number) },
    ]);
  });

  it('skips a malformed document and delivers the others', async () => {
    await firestore.doc(`crews/${crewId}/locations/${member.ref.uid}`).set({ encPayload: 'text' });
    await organizer.crewWriter.writeLocation(organizer.ref, PAYLOAD);
    expect(getLocationUids(await observeCrewUntilSynced())).toEqual([organizer.ref.uid]);
  });

  it('delivers no cached snapshot, and then a confirmed one that equals it', async () => {
    await member.crewListeners.disconnect();
    const observer = observeCrew();
    await organizer.crewWriter.writeLocation(organizer.ref, PAYLOAD);
    for (const handler of Object.values(observer)) expect(handler).not.toHaveBeenCalled();

    await member.crewListeners.connect();
    await waitUntil(() => {
      expect(observer.onArrivals).toHaveBeenCalledWith([]);
      expect(observer.onMeetingPoint).toHaveBeenCalledWith(null);
    });
  });

  it('delivers what changed while it was disconnected', async () => {
    const observer = await observeCrewUntilSynced();
    await member.crewListeners.disconnect();
    await organizer.crewWriter.writeLocation(organizer.ref, PAYLOAD);
    await member.crewListeners.connect();
    await waitUntil(() => expect(getLocationUids(observer)).toEqual([organizer.ref.uid]));
  });

  it('keeps listening when connect is called while connected', async () => {
    const observer = await observeCrewUntilSynced();
    await member.crewListeners.connect();
    await organizer.crewWriter.writeLocation(organizer.ref, PAYLOAD);
    await waitUntil(() => expect(getLocationUids(observer)).toEqual([organizer.ref.uid]));
    expect(observer.onAccessLost).not.toHaveBeenCalled();
  });

  it('reports a removal', async () => {
    const { onAccessLost } = await observeCrewUntilSynced();
    const request = { ...member.ref, joinedAtMs: memberJoinedAtMs };
    await callAs(organizer.ref.uid, 'removeMember', request);
    await waitUntil(() => expect(onAccessLost).toHaveBeenCalled());
  });

  it('reports a deletion that happened while it was disconnected', async () => {
    const { onAccessLost } = await observeCrewUntilSynced();
    await member.crewListeners.disconnect();
    await callAs(organizer.ref.uid, 'deleteCrew', { crewId });
    await member.crewListeners.connect();
    await waitUntil(() => expect(onAccessLost).toHaveBeenCalled());
  });

  it('delivers a ranging session to its peer until it is deleted', async () => {
    const onSessions = jest.fn();
    member.crewListeners.observeRangingSessions(member.ref, onSessions);
    await organizer.crewWriter.writeRangingSession(organizer.ref, member.ref.uid, PAYLOAD);
    const session = { uid: organizer.ref.uid, encPayload: PAYLOAD, sentAtMs: expect.any(Number) };
    await waitUntil(() => expect(onSessions).toHaveBeenLastCalledWith([session]));
    await organizer.crewWriter.deleteRangingSession(organizer.ref);
    await waitUntil(() => expect(onSessions).toHaveBeenLastCalledWith([]));
  });
});

describe('notifier', () => {
  it('delivers each live notification once, oldest first', async () => {
    const notifications = collectNotifications();
    member.notifier.register({ crewId, afterMs: 0 });
    await waitUntil(() => expect(notifications).toHaveLength(1));
    await callAs(organizer.ref.uid, 'sendFindRequest', { crewId });
    await waitUntil(() =>
      expect(notifications).toMatchObject([
        { type: 'joined', uid: member.ref.uid },
        { type: 'find-request', uid: organizer.ref.uid },
      ]),
    );
  });

  it('polls only what is newer than afterMs', async () => {
    const notifications = collectNotifications();
    await member.notifier.poll({ crewId, afterMs: 0 });
    await callAs(organizer.ref.uid, 'sendFindRequest', { crewId });
    await member.notifier.poll({ crewId, afterMs: notifications[0].createdAtMs });
    expect(notifications.map(({ type }) => type)).toEqual(['joined', 'find-request']);
  });
});
