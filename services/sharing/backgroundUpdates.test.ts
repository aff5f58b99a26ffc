import { MINUTE_MS } from '@/packages/shared';
import {
  createCrewScenario,
  expectSeenAt,
  getSeenAge,
  ORIGIN,
  recordPositionWrites,
  recordRequests,
  setForeground,
  walk,
} from '@/tests/support/crewScenario';

async function createPocketScenario(location) {
  const scenario = await createCrewScenario(location);
  await scenario.sam.services.permissions.requestNotificationPermission();
  await setForeground(scenario.sam, false);
  return scenario;
}

describe('background sharing', () => {
  test('field case 21: a stationary phone keeps its label fresh for 15 min', async () => {
    const { clock, alex, sam } = await createPocketScenario();
    for (let minute = 0; minute < 15; minute++) {
      await clock.advance(MINUTE_MS);
      expect(getSeenAge(alex, sam).count).toBeLessThanOrEqual(1);
    }
  });

  test('field case 22: 300 fixes 1 s apart give 5 writes', async () => {
    const { sam } = await createPocketScenario();
    const getWrites = recordPositionWrites(sam);
    await walk(sam, 300, 12);
    expect(getWrites()).toHaveLength(5);
  });

  test('the interval holds when each fix arrives in a new process', async () => {
    const { clock, sam } = await createPocketScenario();
    const getWrites = recordPositionWrites(sam);
    for (let index = 0; index < 13; index++) {
      await sam.restart().handleBackgroundFixes([sam.location.createFix()]);
      await clock.advance(10_000);
    }
    expect(getWrites()).toHaveLength(2);
  });

  test('failing writes are retried once an interval', async () => {
    const { sam } = await createPocketScenario();
    sam.link.setMode('failing');
    const getRequests = recordRequests(sam, 'writeLocation');
    await walk(sam, 300, 12);
    expect(getRequests()).toHaveLength(5);
  });

  test('a connectivity event sends the undelivered position at once', async () => {
    const { clock, alex, sam } = await createPocketScenario();
    sam.setOnline(false);
    await walk(sam, 70, 12);
    sam.setOnline(true);
    await clock.advance(0);
    expectSeenAt(alex, sam, sam.location.getState().position);
  });

  test.each([
    { isCharging: false, expectedCount: 2 },
    { isCharging: true, expectedCount: 6 },
  ])('at 20% with isCharging $isCharging, 6 min give $expectedCount writes', async (row) => {
    const { sam } = await createPocketScenario();
    sam.battery.setState({ percent: 20, isCharging: row.isCharging });
    const getWrites = recordPositionWrites(sam);
    await walk(sam, 360, 1);
    expect(getWrites()).toHaveLength(row.expectedCount);
  });

  test('nothing is sent without the background permission', async () => {
    const { sam } = await createPocketScenario({ foreground: 'granted', background: 'denied' });
    const requestCount = sam.link.requests.length;
    await walk(sam, 180, 12);
    expect(sam.link.requests).toHaveLength(requestCount);
  });

  test('no listener runs', async () => {
    const { alex, sam } = await createPocketScenario();
    await walk(alex, 70, 12);
    expectSeenAt(sam, alex, ORIGIN);
  });

  test('a clock that is set back is synced before the next position', async () => {
    const { alex, sam } = await createPocketScenario();
    sam.clock.setSkewMs(-15 * MINUTE_MS);
    await walk(sam, 130, 1);
    expect(getSeenAge(alex, sam).unit).toBe('now');
  });

  test('field case 23: in a new process while paused, the task only unregisters', async () => {
    const { clock, sam } = await createPocketScenario();
    await sam.services.sharing.pauseSharing();
    await clock.advance(2 * MINUTE_MS);
    const getRequests = recordRequests(sam, 'writeLocation');
    const services = sam.restart();
    sam.location.setState({ isBackgroundTaskRegistered: true });
    await services.handleBackgroundFixes([sam.location.createFix()]);
    expect(getRequests()).toEqual([]);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(false);
  });

  test('a permission read that throws in a new process keeps the task', async () => {
    const { sam } = await createPocketScenario();
    jest.spyOn(sam.location, 'getPermission').mockRejectedValueOnce(new Error('Unavailable'));
    await sam.restart().handleBackgroundFixes([sam.location.createFix()]);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(true);
  });

  test('field case 24: a key read that throws skips one update', async () => {
    const { clock, sam } = await createPocketScenario();
    const getWrites = recordPositionWrites(sam);
    sam.restart();
    await clock.advance(2 * MINUTE_MS);
    sam.secureStorage.failReads();
    await walk(sam, 1, 12);
    expect(getWrites()).toHaveLength(0);
    sam.secureStorage.failReads(0);
    await walk(sam, 1, 12);
    expect(getWrites()).toHaveLength(1);
  });
});

describe('background notifications', () => {
  test('are polled on every second update', async () => {
    const { sam } = await createPocketScenario();
    const getPolls = recordRequests(sam, 'pollNotifications');
    await walk(sam, 360, 1);
    expect(getPolls()).toHaveLength(3);
  });

  test('show once, with the member that a tap leads to', async () => {
    const { clock, alex, sam } = await createPocketScenario();
    alex.services.status.setStatus('come-find-me');
    await clock.advance(6 * MINUTE_MS);
    expect(sam.localNotifications.shown).toEqual([
      { title: 'Main Stage', body: 'Alex says “Come find me”', targetUid: alex.account.uid },
    ]);
  });
});
