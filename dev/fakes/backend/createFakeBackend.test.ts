import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { createFakeBackend } from './createFakeBackend';
import { createFakeServer } from './createFakeServer';
import { createNetworkLink, type LinkMode } from './networkLink';

// Service tests can only fail if the fake refuses, drops and delays what the real backend does.

const crewId = 'c'.repeat(22);
const ENVELOPE = Uint8Array.of(1, 2, 3);

async function setUpCrew() {
  const server = createFakeServer();

  async function connectClient() {
    const link = createNetworkLink(server.clock);
    const backend = createFakeBackend(server, link, { uid: null });
    const ref = { crewId, uid: await backend.adapters.auth.signIn() };
    return { ...backend.adapters, link, ref, terminate: backend.terminate };
  }

  const [organizer, member] = [await connectClient(), await connectClient()];
  await organizer.callables.call('createCrew', { crewId, encName: 'AQID', encDisplayName: 'AQID' });
  const { invitation } = await organizer.callables.call('createInvitation', {
    crewId,
    supersedes: null,
  });
  await member.callables.call('joinCrew', { token: invitation.token, encDisplayName: 'AQID' });

  const observer = {
    onCrew: jest.fn(),
    onMembers: jest.fn(),
    onLocationChanges: jest.fn(),
    onMeetingPoint: jest.fn(),
    onArrivals: jest.fn(),
    onAccessLost: jest.fn(),
  };
  member.crewListeners.observeCrew(member.ref, observer);
  await server.clock.advance(0);
  observer.onLocationChanges.mockClear();
  return { server, organizer, member, observer };
}

describe('rules', () => {
  const REFUSED = { code: 'refused' };

  test("refuse a write to another member's location", async () => {
    const { organizer, member } = await setUpCrew();
    const write = member.crewWriter.writeLocation(organizer.ref, ENVELOPE);
    await expect(write).rejects.toMatchObject(REFUSED);
  });

  test('refuse a location while paused', async () => {
    const { crewWriter, ref } = (await setUpCrew()).member;
    await crewWriter.writeSharingState(ref, 'paused', 1);
    await expect(crewWriter.writeLocation(ref, ENVELOPE)).rejects.toMatchObject(REFUSED);
  });

  test('refuse a second location within a second', async () => {
    const { crewWriter, ref } = (await setUpCrew()).member;
    await crewWriter.writeLocation(ref, ENVELOPE);
    await expect(crewWriter.writeLocation(ref, ENVELOPE)).rejects.toMatchObject(REFUSED);
  });

  test('refuse a lower sharing revision', async () => {
    const { crewWriter, ref } = (await setUpCrew()).member;
    await crewWriter.writeSharingState(ref, 'paused', 2);
    await expect(crewWriter.writeSharingState(ref, 'sharing', 1)).rejects.toMatchObject(REFUSED);
  });

  test("refuse a member's meeting point", async () => {
    const { crewWriter, ref } = (await setUpCrew()).member;
    await expect(crewWriter.writeMeetingPoint(ref, ENVELOPE)).rejects.toMatchObject(REFUSED);
  });
});

describe('link', () => {
  test.each<[LinkMode, string, number[]]>([
    ['online', 'resolved', [0]],
    ['failing', 'rejected', []],
    ['hanging', 'pending', []],
    ['delayed', 'resolved', [15 * SECOND_MS]],
    ['reply-lost', 'pending', [0]],
  ])('a write in mode %s is %s and lands after %j ms', async (mode, expectedOutcome, delaysMs) => {
    const { server, member } = await setUpCrew();
    const startMs = server.clock.getNowMs();
    let outcome = 'pending';
    member.link.setMode(mode);
    member.crewWriter.writeLocation(member.ref, ENVELOPE).then(
      () => (outcome = 'resolved'),
      () => (outcome = 'rejected'),
    );
    await server.clock.advance(MINUTE_MS);
    expect(outcome).toBe(expectedOutcome);
    expect(server.acceptedWrites.map(({ atMs }) => atMs - startMs)).toEqual(delaysMs);
  });

  test("a terminated process's request lands but never settles", async () => {
    const { server, member } = await setUpCrew();
    const onSettled = jest.fn();
    member.crewWriter.writeLocation(member.ref, ENVELOPE).then(onSettled, onSettled);
    member.terminate();
    await server.clock.advance(MINUTE_MS);
    expect(server.acceptedWrites).toHaveLength(1);
    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe('listeners', () => {
  test('stay silent after an outage until they are reconnected', async () => {
    const { server, organizer, member, observer } = await setUpCrew();
    member.link.setMode('hanging');
    await organizer.crewWriter.writeLocation(organizer.ref, ENVELOPE);
    member.link.setMode('online');
    await server.clock.advance(30 * SECOND_MS);
    expect(observer.onLocationChanges).not.toHaveBeenCalled();

    await member.crewListeners.disconnect();
    await member.crewListeners.connect();
    await server.clock.advance(0);
    expect(observer.onLocationChanges.mock.calls).toEqual([
      [[expect.objectContaining({ uid: organizer.ref.uid, encPayload: ENVELOPE })]],
    ]);
  });

  test('report lost access when the crew is deleted', async () => {
    const { server, organizer, observer } = await setUpCrew();
    await organizer.callables.call('deleteCrew', { crewId });
    await server.clock.advance(0);
    expect(observer.onAccessLost).toHaveBeenCalledTimes(1);
  });
});
