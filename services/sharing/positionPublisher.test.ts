import { MINUTE_MS } from '@/packages/shared';
import {
  createCrewScenario,
  expectSeenAt,
  getPointEast,
  getSeenAge,
  getSeenMember,
  getSeenPosition,
  getState,
  GRANTED,
  hasCrewKey,
  ORIGIN,
  recordPositionWrites,
  recordRequests,
  relaunch,
  setForeground,
  walk,
} from '@/tests/support/crewScenario';

describe('foreground publishing', () => {
  test('a standing phone publishes every 15 s', async () => {
    const { sam } = await createCrewScenario();
    const getWrites = recordPositionWrites(sam);
    await walk(sam, 60, 0);
    const times = getWrites().map((write) => write.atMs);
    expect(times.slice(1).map((atMs, index) => atMs - times[index])).toEqual([
      15_000, 15_000, 15_000,
    ]);
  });

  test('10 m of movement publishes at once', async () => {
    const { alex, sam } = await createCrewScenario();
    await walk(sam, 1, 10.5);
    expectSeenAt(alex, sam, getPointEast(10.5));
  });

  test('9 m of movement waits for the interval', async () => {
    const { alex, sam } = await createCrewScenario();
    await walk(sam, 1, 9);
    expectSeenAt(alex, sam, ORIGIN);
  });

  test('jitter within the accuracy radius adds no write', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.location.setState({ accuracyM: 10 });
    const getWrites = recordPositionWrites(sam);
    for (let index = 0; index < 60; index++) {
      sam.location.moveTo(getPointEast(index % 2 === 0 ? 9 : -9));
      await clock.advance(1000);
    }
    expect(getWrites()).toHaveLength(4);
  });

  test('a walk at an accuracy of 10 m still publishes after 10 m', async () => {
    const { alex, sam } = await createCrewScenario();
    sam.location.setState({ accuracyM: 10 });
    await walk(sam, 7, 1.5);
    expectSeenAt(alex, sam, getPointEast(10.5));
  });

  test('a fix from both the watcher and the background task is stored once', async () => {
    const { sam } = await createCrewScenario();
    const storedFixes = new Set();
    sam.services.stores.device.subscribe(({ ownFix }) => storedFixes.add(ownFix));
    await walk(sam, 1, 1);
    expect(storedFixes.size).toBe(1);
  });

  test('a fast phone stays within one write a second', async () => {
    const { clock, sam } = await createCrewScenario();
    const getRequests = recordRequests(sam, 'writeLocation');
    for (let index = 1; index <= 10; index++) {
      sam.location.moveTo(getPointEast(index * 20));
      await clock.advance(200);
    }
    const times = getRequests().map((request) => request.sentAtMs);
    expect(times.map((sentAtMs) => sentAtMs - times[0])).toEqual([0, 1000, 2000]);
  });

  test('a provider that goes silent is asked for a fix', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    await clock.advance(5 * MINUTE_MS);
    expect(getSeenAge(alex, sam).unit).toBe('now');
  });

  test('the watcher is restarted after its stream fails', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.location.failStream();
    await clock.advance(3000);
    expect(sam.location.getWatcherCount()).toBe(1);
  });

  test('a position carries the battery level', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.battery.setState({ percent: 3, isCharging: false });
    await clock.advance(20_000);
    expect(getSeenPosition(alex, sam).batteryPercent).toBe(3);
  });

  test('field case 7: an invalid fix is not published', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    for (const fix of [{ lat: 0, lon: 0 }, { lat: NaN }, { lat: 91 }]) sam.location.emitFix(fix);
    await clock.advance(2000);
    expectSeenAt(alex, sam, ORIGIN);
  });
});

describe('age labels', () => {
  async function grantWithoutSignal({ clock, sam }) {
    sam.location.setState({ position: null });
    await sam.services.permissions.requestLocationPermission();
    await clock.advance(0);
  }

  test('field case 1: an old fix that is published now keeps its age', async () => {
    const scenario = await createCrewScenario({});
    const { clock, alex, sam } = scenario;
    await grantWithoutSignal(scenario);
    sam.location.emitFix({ ...ORIGIN, timestampMs: clock.getNowMs() - 35 * MINUTE_MS });
    await clock.advance(5000);
    expect(getSeenAge(alex, sam)).toEqual({ tone: 'stale', unit: 'minute', count: 35 });
  });

  test('field case 3: a fix dated 90 min ahead does not block the next one', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.location.emitFix({ ...getPointEast(50), timestampMs: clock.getNowMs() + 90 * MINUTE_MS });
    await clock.advance(5000);
    sam.location.moveTo(getPointEast(100));
    await clock.advance(0);
    expectSeenAt(alex, sam, getPointEast(100));
  });

  test('field case 4: a sender whose clock is 15 min slow reads "now"', async () => {
    const { clock, alex, sam } = await createCrewScenario({});
    sam.clock.setSkewMs(-15 * MINUTE_MS);
    sam.location.setState(GRANTED);
    await relaunch(sam);
    await clock.advance(20_000);
    expect(getSeenAge(alex, sam).unit).toBe('now');
  });

  test('field case 5: a viewer whose clock is 1 h slow reads the true age', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.stop();
    await alex.services.sharing.pauseSharing();
    alex.clock.setSkewMs(-60 * MINUTE_MS);
    await clock.advance(12 * MINUTE_MS);
    await relaunch(alex);
    expect(getSeenAge(alex, sam)).toEqual({ tone: 'amber', unit: 'minute', count: 12 });
  });

  test('a fix from a fast, unsynced clock is dated no later than its write', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.clock.setSkewMs(90 * MINUTE_MS);
    await walk(sam, 1, 50);
    expect(getSeenPosition(alex, sam).fixAtMs).toBeLessThanOrEqual(clock.getNowMs());
  });

  test("a viewer whose slow clock cannot sync takes the time from its friends' writes", async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.services.stop();
    await clock.advance(12 * MINUTE_MS);
    jest.spyOn(alex.backend.adapters.callables, 'call').mockReturnValue(new Promise(() => {}));
    alex.clock.setSkewMs(-60 * MINUTE_MS);
    await clock.advance(20_000);
    expect(getSeenAge(alex, sam).count).toBe(12);
  });

  test('a viewer whose clock is fast never reads a fresher age', async () => {
    const { alex, sam } = await createCrewScenario();
    alex.clock.setSkewMs(12 * MINUTE_MS);
    await relaunch(alex);
    expect(getSeenAge(alex, sam).count).toBe(12);
  });
});

describe('outages', () => {
  test.each(['failing', 'hanging'])(
    'field case 19: of 40 fixes while requests are %s, only the newest is written',
    async (mode) => {
      const { clock, alex, sam } = await createCrewScenario();
      const getWrites = recordPositionWrites(sam);
      sam.link.setMode(mode);
      await walk(sam, 40, 12);
      const newestPosition = sam.location.getState().position;
      sam.link.setMode('online');
      await clock.advance(12_000);
      expect(getWrites()).toHaveLength(1);
      expectSeenAt(alex, sam, newestPosition);
    },
  );

  test('a write that timed out is retried at once', async () => {
    const { clock, sam } = await createCrewScenario();
    const getRequests = recordRequests(sam, 'writeLocation');
    sam.link.setMode('hanging');
    await walk(sam, 1, 12);
    await clock.advance(10_000);
    const [first, second] = getRequests();
    expect(second.sentAtMs - first.sentAtMs).toBe(10_000);
  });

  test('a late write that replaces a newer position is followed by the newer one', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    await setForeground(alex, false);
    sam.link.setMode('delayed', 12_000);
    await walk(sam, 2, 12);
    sam.link.setMode('online');
    await clock.advance(12_000);
    await setForeground(alex, true);
    expectSeenAt(alex, sam, getPointEast(24));
  });

  test('a first refusal is retried after 1.5 s, and a repeated one after 5 s', async () => {
    const { server, clock, sam } = await createCrewScenario();
    const { locations } = server.database.crews.get(getState(sam, 'profile').activeCrewId);
    // A `sentAtMs` in the future makes the rate limit refuse every write.
    locations.get(sam.account.uid).sentAtMs += MINUTE_MS;
    const getRequests = recordRequests(sam, 'writeLocation');
    await walk(sam, 1, 12);
    await clock.advance(7000);
    const times = getRequests().map((request) => request.sentAtMs);
    expect(times.map((sentAtMs) => sentAtMs - times[0])).toEqual([0, 1500, 6500]);
  });

  test('a stalled write makes the phone offline while the radio reports a connection', async () => {
    const { sam } = await createCrewScenario();
    sam.link.setMode('hanging');
    await walk(sam, 11, 12);
    expect(getState(sam, 'connection')).toMatchObject({ isRadioConnected: true, isOffline: true });
  });

  test('the delivery time advances only with an acknowledged write', async () => {
    const { sam } = await createCrewScenario();
    const { lastDeliveredAtMs } = getState(sam, 'profile');
    sam.link.setMode('hanging');
    await walk(sam, 40, 12);
    expect(getState(sam, 'profile').lastDeliveredAtMs).toBe(lastDeliveredAtMs);
  });

  test('a refused write checks the membership and keeps the crew', async () => {
    const { server, clock, alex, sam } = await createCrewScenario();
    const { activeCrewId } = getState(sam, 'profile');
    await setForeground(sam, false);
    server.database.crews.get(activeCrewId).members.get(sam.account.uid).sharingState = 'paused';
    const getChecks = recordRequests(sam, 'getMembershipStatus');
    await clock.advance(3 * MINUTE_MS);
    expect(getChecks()).toHaveLength(1);
    expect(hasCrewKey(sam)).toBe(true);
    expect(getSeenMember(alex, sam).sharingState).toBe('sharing');
  });
});
