import { HOUR_MS, MINUTE_MS } from '@/packages/shared';
import {
  createCrew,
  createCrewScenario,
  expectSeenAt,
  getSeenMember,
  getState,
  ORIGIN,
  recordRequests,
  relaunch,
  setForeground,
  walk,
  getPointEast,
} from '@/tests/support/crewScenario';

describe('pause', () => {
  test('stops the watchers, the background task and the radios', async () => {
    const { clock, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await clock.advance(0);
    expect(sam.location.getWatcherCount()).toBe(0);
    expect(sam.location.getHeadingWatcherCount()).toBe(0);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(false);
    expect(getState(sam, 'collection').mayUseRadios).toBe(false);
  });

  test('leaves the crew the last position, marked paused', async () => {
    const { alex, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await walk(sam, 20, 12);
    expect(getSeenMember(alex, sam).sharingState).toBe('paused');
    expectSeenAt(alex, sam, ORIGIN);
  });

  test('field case 17: offline, it survives a force-quit and is published on reconnect', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.setOnline(false);
    await walk(sam, 3, 12);
    const getRequests = recordRequests(sam, 'writeLocation');
    await sam.services.sharing.pauseSharing();
    await relaunch(sam);
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
    sam.setOnline(true);
    await clock.advance(MINUTE_MS);
    expect(getRequests()).toEqual([]);
    expect(getSeenMember(alex, sam).sharingState).toBe('paused');
  });

  test('discards a position that was waiting for sign-in', async () => {
    const { clock, sam } = await createCrewScenario();
    sam.link.setMode('delayed', 5000);
    await relaunch(sam);
    const getRequests = recordRequests(sam, 'writeLocation');
    await sam.services.sharing.pauseSharing();
    await clock.advance(MINUTE_MS);
    expect(getRequests()).toEqual([]);
  });

  test('carries over to the next crew', async () => {
    const { sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await sam.services.membership.leaveCrew();
    await createCrew(sam, 'Second Stage');
    expect(sam.location.getWatcherCount()).toBe(0);
  });

  test.each(['storage', 'secureStorage'])('survives a restart when %s is full', async (name) => {
    const { sam } = await createCrewScenario();
    sam[name].failWrites();
    await sam.services.sharing.pauseSharing();
    await relaunch(sam);
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
  });

  test('takes effect and reports the failure when nothing can be saved', async () => {
    const { sam } = await createCrewScenario();
    sam.storage.failWrites();
    sam.secureStorage.failWrites();
    await expect(sam.services.sharing.pauseSharing()).rejects.toMatchObject({
      code: 'storage-failure',
    });
    expect(sam.location.getWatcherCount()).toBe(0);
  });
});

describe('resume', () => {
  test('publishes positions again', async () => {
    const { alex, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await sam.services.sharing.resumeSharing();
    await walk(sam, 2, 50);
    expectSeenAt(alex, sam, sam.location.getState().position);
  });

  test('holds positions until `sharing` is acknowledged', async () => {
    const { clock, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await clock.advance(0);
    sam.link.setMode('hanging');
    const getRequests = recordRequests(sam, 'writeLocation');
    await sam.services.sharing.resumeSharing();
    await walk(sam, 30, 12);
    expect(getRequests()).toEqual([]);
  });

  test('publishes positions on a network whose every reply comes after the timeout', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await clock.advance(0);
    sam.link.setMode('delayed', 11_000);
    sam.location.setState({ position: getPointEast(100) });
    await sam.services.sharing.resumeSharing();
    await clock.advance(MINUTE_MS);
    expectSeenAt(alex, sam, getPointEast(100));
  });

  test('is not undone by a Pause request that lands late', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.link.setMode('delayed', 30_000);
    await sam.services.sharing.pauseSharing();
    await clock.advance(0);
    sam.link.setMode('online');
    await sam.services.sharing.resumeSharing();
    await clock.advance(31_000);
    expect(getSeenMember(alex, sam).sharingState).toBe('sharing');
  });

  test('loses to a Pause that follows it at once', async () => {
    const { sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await Promise.all([sam.services.sharing.resumeSharing(), sam.services.sharing.pauseSharing()]);
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
  });
});

describe('sharing timer', () => {
  async function createTimerScenario() {
    const scenario = await createCrewScenario();
    scenario.sam.services.sharing.setSharingDuration('two-hours');
    await setForeground(scenario.alex, false);
    return scenario;
  }

  test('shares until its end, then pauses', async () => {
    const { clock, sam } = await createTimerScenario();
    await clock.advance(2 * HOUR_MS - MINUTE_MS);
    expect(getState(sam, 'profile').sharingPaused).toBe(false);
    await clock.advance(MINUTE_MS + 5000);
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
  });

  test('pauses at launch if it ran out while the app was closed', async () => {
    const { clock, sam } = await createTimerScenario();
    sam.restart();
    const getRequests = recordRequests(sam, 'writeLocation');
    await clock.advance(3 * HOUR_MS);
    await relaunch(sam);
    expect(getState(sam, 'profile').sharingPaused).toBe(true);
    expect(getRequests()).toEqual([]);
  });

  test('field case 28: a background fix after the end pauses instead of publishing', async () => {
    const { clock, alex, sam } = await createTimerScenario();
    await setForeground(sam, false);
    sam.clock.suspendTimers();
    const getRequests = recordRequests(sam, 'writeLocation');
    await clock.advance(3 * HOUR_MS);
    await walk(sam, 1, 50);
    await setForeground(alex, true);
    expect(getRequests()).toEqual([]);
    expect(sam.location.getState().isBackgroundTaskRegistered).toBe(false);
    expect(getSeenMember(alex, sam).sharingState).toBe('paused');
  });

  test('does not pause again after Resume', async () => {
    const { clock, sam } = await createTimerScenario();
    await clock.advance(2 * HOUR_MS + MINUTE_MS);
    await sam.services.sharing.resumeSharing();
    await clock.advance(MINUTE_MS);
    expect(getState(sam, 'profile').sharingPaused).toBe(false);
  });
});
