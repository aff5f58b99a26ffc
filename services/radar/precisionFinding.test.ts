import type { FakePhone } from '@/dev/fakes/createFakePhone';
import { getState, recordRequests, setForeground } from '@/tests/support/crewScenario';
import { createRadarScenario, getRadar, getUid, moveEast } from '@/tests/support/radarScenario';

function getStatus(phone: FakePhone): string {
  return getRadar(phone).precision.status;
}

function listSessionDocuments(phone: FakePhone) {
  const { activeCrewId } = getState(phone, 'profile');
  return [...phone.server.database.crews.get(activeCrewId)!.rangingSessions.values()];
}

/** Opens Radar, chooses `friend` and waits 1 s. Returns the function that closes Radar. */
async function findFriend(seeker: FakePhone, friend: FakePhone) {
  const closeRadar = seeker.services.radar.openRadar(null);
  await seeker.services.radar.chooseTarget(getUid(friend));
  await seeker.server.clock.advance(1000);
  return closeRadar;
}

describe.each(['ios', 'android'] as const)('between two %s phones', (platform) => {
  const settings = { alex: { platform }, sam: { platform } };

  test('choosing a friend gives metres and a direction', async () => {
    const { alex, sam } = await createRadarScenario(settings);
    await findFriend(alex, sam);
    expect(getRadar(alex).precision).toEqual({
      status: 'measuring',
      distanceM: expect.closeTo(5, 0),
      azimuthDeg: expect.closeTo(90, -1.3),
    });
  });

  test('both starting at once measure, with one write each', async () => {
    const { alex, sam } = await createRadarScenario(settings);
    const writeLogs = [alex, sam].map((phone) => recordRequests(phone, 'writeRangingSession'));
    await Promise.all([findFriend(alex, sam), sam.services.radar.chooseTarget(getUid(alex))]);
    expect([alex, sam].map(getStatus)).toEqual(['measuring', 'measuring']);
    expect(writeLogs.map((listWrites) => listWrites().length)).toEqual([1, 1]);
  });
});

describe('starting', () => {
  test('the Direct target starts without a tap once they are heard', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    alex.services.radar.openRadar(getUid(sam));
    await clock.advance(2000);
    expect(getStatus(alex)).toBe('measuring');
  });

  test('a Direct target who is not heard gets no request', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    moveEast(sam, 500);
    alex.services.radar.openRadar(getUid(sam));
    await clock.advance(5000);
    expect(listSessionDocuments(alex)).toEqual([]);
  });

  test('the Direct target waits for a tap if starting would show a prompt', async () => {
    const { alex, sam, clock } = await createRadarScenario({
      alex: { uwbPermission: 'undetermined' },
    });
    alex.services.radar.openRadar(getUid(sam));
    await clock.advance(5000);
    expect([getStatus(alex), alex.radios.activity.promptCount]).toEqual(['idle', 0]);
  });

  test('the parameters reach the server only encrypted', async () => {
    const { alex, sam } = await createRadarScenario();
    await findFriend(alex, sam);
    const payloads = listSessionDocuments(alex).map(({ encPayload }) => Buffer.from(encPayload));
    expect(payloads.map((payload) => payload.includes('control'))).toEqual([false, false]);
  });

  test('choosing another friend ends the first session', async () => {
    const { alex, sam, clock, addMember } = await createRadarScenario();
    const bo = await addMember('Bo', -2);
    await findFriend(alex, sam);
    await alex.services.radar.chooseTarget(getUid(bo));
    await clock.advance(1000);
    expect(getRadar(alex).precision).toMatchObject({ distanceM: expect.closeTo(2, 0) });
    expect(sam.radios.activity.openUwbSessionCount).toBe(0);
  });

  test('closing Radar ends both sessions and deletes both documents', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    const closeRadar = await findFriend(alex, sam);
    closeRadar();
    await clock.advance(0);
    expect([alex, sam].map((phone) => phone.radios.activity.openUwbSessionCount)).toEqual([0, 0]);
    expect(listSessionDocuments(alex)).toEqual([]);
  });

  test('when one of two seekers closes Radar, the other keeps measuring', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    const closeRadar = await findFriend(alex, sam);
    await findFriend(sam, alex);
    closeRadar();
    await clock.advance(5000);
    expect(getStatus(sam)).toBe('measuring');
  });
});

describe('fallbacks', () => {
  test('hardware without direction gives the distance only', async () => {
    const { alex, sam } = await createRadarScenario({ alex: { uwbSupport: 'distance' } });
    await findFriend(alex, sam);
    expect(getRadar(alex).precision).toMatchObject({ status: 'measuring', azimuthDeg: null });
  });

  test('a phone without the hardware sends no request and keeps the band', async () => {
    const { alex, sam } = await createRadarScenario({ alex: { uwbSupport: 'none' } });
    await findFriend(alex, sam);
    expect(listSessionDocuments(alex)).toEqual([]);
    expect(getRadar(alex).nearbyMembers).toEqual([{ uid: getUid(sam), band: 'very-close' }]);
  });

  test('an iPhone with an Android phone is incompatible, without a prompt', async () => {
    const { alex, sam } = await createRadarScenario({
      sam: { platform: 'android', uwbPermission: 'undetermined' },
    });
    await findFriend(alex, sam);
    expect([getStatus(alex), sam.radios.activity.promptCount]).toEqual(['incompatible', 0]);
  });

  test('without internet it is offline, and starts when the connection returns', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    alex.setOnline(false);
    await findFriend(alex, sam);
    expect(getStatus(alex)).toBe('offline');
    alex.setOnline(true);
    await clock.advance(5000);
    expect(getStatus(alex)).toBe('measuring');
  });

  test('a request that hangs is offline after its timeout', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    alex.link.setMode('hanging');
    await findFriend(alex, sam);
    await clock.advance(10_000);
    expect(getStatus(alex)).toBe('offline');
  });

  test('a running session needs no internet', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    await findFriend(alex, sam);
    [alex, sam].forEach((phone) => phone.setOnline(false));
    await clock.advance(120_000);
    expect(getStatus(alex)).toBe('measuring');
  });

  test('no answer shows after 12 s, and the radio stops after 60 s', async () => {
    const { alex, sam, clock } = await createRadarScenario({ sam: { uwbSupport: 'none' } });
    await findFriend(alex, sam);
    await clock.advance(11_000);
    expect(getStatus(alex)).toBe('no-answer');
    await clock.advance(48_000);
    expect(alex.radios.activity.openUwbSessionCount).toBe(0);
  });

  test('a lost signal shows after 3 s, and recovers when the friend is back', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    await findFriend(alex, sam);
    moveEast(sam, 50);
    await clock.advance(3000);
    expect(getStatus(alex)).toBe('signal-lost');
    moveEast(sam, 5);
    await clock.advance(1000);
    expect(getStatus(alex)).toBe('measuring');
  });

  test('trying again after the friend left and reopened the app measures', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    await findFriend(alex, sam);
    await setForeground(sam, false);
    expect(getStatus(alex)).toBe('signal-lost');
    await setForeground(sam, true);
    await alex.services.radar.chooseTarget(getUid(sam));
    await clock.advance(1000);
    expect(getStatus(alex)).toBe('measuring');
  });

  test.each(['ios', 'android'] as const)('a refused prompt on %s is shown', async (platform) => {
    const { alex, sam } = await createRadarScenario({
      alex: { platform, uwbPermission: 'undetermined', promptAnswer: 'denied' },
      sam: { platform },
    });
    await findFriend(alex, sam);
    expect(getStatus(alex)).toBe('permission-denied');
  });

  test('a radio that cannot open a session fails and is reported', async () => {
    const { alex, sam } = await createRadarScenario();
    jest.spyOn(alex.uwb, 'openSession').mockRejectedValue(new Error());
    await findFriend(alex, sam);
    expect(getStatus(alex)).toBe('failed');
    expect(alex.crashReporter.reports).toMatchObject([{ operation: 'radar.ranging' }]);
  });
});

describe("the friend's phone", () => {
  test('names the seeker for as long as they are looking', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    const closeRadar = await findFriend(alex, sam);
    await clock.advance(90_000);
    expect(getRadar(sam).seekerUid).toBe(getUid(alex));
    closeRadar();
    await clock.advance(0);
    expect(getRadar(sam).seekerUid).toBeNull();
  });

  test('keeps answering after the banner is dismissed', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    await findFriend(alex, sam);
    sam.services.radar.dismissSeeker();
    await clock.advance(5000);
    expect([getRadar(sam).seekerUid, getStatus(alex)]).toEqual([null, 'measuring']);
  });

  test('shows no prompt until its user chooses the seeker', async () => {
    const { alex, sam, clock } = await createRadarScenario({
      sam: { uwbPermission: 'undetermined' },
    });
    await findFriend(alex, sam);
    await clock.advance(20_000);
    expect([getRadar(sam).seekerUid, sam.radios.activity.promptCount]).toEqual([getUid(alex), 0]);
    await findFriend(sam, alex);
    expect([alex, sam].map(getStatus)).toEqual(['measuring', 'measuring']);
  });

  test('does not answer while paused', async () => {
    const { alex, sam } = await createRadarScenario();
    await sam.services.sharing.pauseSharing();
    await findFriend(alex, sam);
    expect([getRadar(sam).seekerUid, sam.radios.activity.openUwbSessionCount]).toEqual([null, 0]);
  });

  test.each([
    [50, 1],
    [60, 0],
  ])('opened %i s after a request, opens %i session', async (delaySeconds, expectedCount) => {
    const { alex, sam, clock } = await createRadarScenario();
    await setForeground(sam, false);
    await findFriend(alex, sam);
    await clock.advance(delaySeconds * 1000);
    await setForeground(sam, true);
    expect(sam.radios.activity.openUwbSessionCount).toBe(expectedCount);
  });

  test('answers a second seeker once the first has finished', async () => {
    const { alex, sam, clock, addMember } = await createRadarScenario();
    const bo = await addMember('Bo', 8);
    const closeRadar = await findFriend(alex, sam);
    await findFriend(bo, sam);
    expect([alex, bo].map(getStatus)).toEqual(['measuring', 'connecting']);
    closeRadar();
    await clock.advance(1000);
    expect(getStatus(bo)).toBe('measuring');
  });

  test('skips and reports a payload that does not decrypt', async () => {
    const { alex, sam, clock } = await createRadarScenario();
    const author = { crewId: getState(alex, 'profile').activeCrewId, uid: getUid(alex) };
    const { crewWriter } = alex.backend.adapters;
    await crewWriter.writeRangingSession(author, getUid(sam), new Uint8Array(64));
    await clock.advance(0);
    expect(getRadar(sam).seekerUid).toBeNull();
    expect(sam.crashReporter.reports).toMatchObject([{ operation: 'radar.decryptMessage' }]);
  });

  test('does not listen for requests without the hardware', async () => {
    const { sam } = await createRadarScenario({ sam: { uwbSupport: 'none' } });
    const observe = jest.spyOn(sam.backend.adapters.crewListeners, 'observeRangingSessions');
    await setForeground(sam, false);
    await setForeground(sam, true);
    expect(observe).not.toHaveBeenCalled();
  });
});
