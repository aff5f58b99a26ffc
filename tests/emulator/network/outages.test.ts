import { setLogLevel } from 'firebase/app';

import type { Clock } from '@/adapters';
import { offsetCoordinates } from '@/lib/geo';
import { REQUEST_TIMEOUT_MS } from '@/services/sync/requests';
import { getState } from '@/tests/support/crewScenario';
import { formCrew } from '@/tests/support/formCrew';

import { clearTimersAfterAll } from '../support/clearTimersAfterAll';
import { type ProxiedPhone, startProxiedPhone } from '../support/proxiedPhone';
import { waitUntil } from '../support/waitUntil';

// The phones run in real time, so a slow machine causes no timeout. A test that needs one fires it.
const longTimers = new Set<() => void>();
const clock: Clock = {
  getNowMs: Date.now,
  setTimer(delayMs, callback) {
    const timer = setTimeout(fireTimer, delayMs);
    function cancelTimer(): void {
      clearTimeout(timer);
      longTimers.delete(fireTimer);
    }
    function fireTimer(): void {
      cancelTimer();
      callback();
    }
    if (delayMs >= REQUEST_TIMEOUT_MS) longTimers.add(fireTimer);
    return cancelTimer;
  },
};

let alex: ProxiedPhone;
let sam: ProxiedPhone;

function moveEast({ device }: ProxiedPhone, eastM = 20): void {
  device.location.moveTo(offsetCoordinates(device.location.getState().position, eastM, 0));
}

function getSeenLongitude(viewer: ProxiedPhone, friend: ProxiedPhone): number | undefined {
  return getState(viewer, 'crew').positions[getState(friend, 'profile').uid]?.lon;
}

function waitUntilSeen(viewer: ProxiedPhone, friend: ProxiedPhone): Promise<void> {
  const { lon } = friend.device.location.getState().position;
  return waitUntil(() => expect(getSeenLongitude(viewer, friend)).toBeCloseTo(lon, 6));
}

function waitUntilOnline(phone: ProxiedPhone): Promise<void> {
  return waitUntil(() => expect(getState(phone, 'connection').isOffline).toBe(false));
}

/** Fires request timeouts and the probe's timer early, until `phone` is offline. */
function timeOutRequests(phone: ProxiedPhone): Promise<void> {
  return waitUntil(() => {
    [...longTimers].forEach((fireTimer) => fireTimer());
    expect(getState(phone, 'connection').isOffline).toBe(true);
  });
}

async function startPositionWrite(phone: ProxiedPhone): Promise<void> {
  const { lastSentAtMs } = getState(phone, 'profile');
  moveEast(phone);
  await waitUntil(() => expect(getState(phone, 'profile').lastSentAtMs).not.toBe(lastSentAtMs));
}

// The SDK logs each broken request, even after the test has ended, which Jest treats as a failure.
setLogLevel('silent');
clearTimersAfterAll();

beforeEach(async () => {
  alex = await startProxiedPhone();
  sam = await startProxiedPhone(clock);
  await formCrew([alex, sam]);
  await Promise.all([waitUntilSeen(alex, sam), waitUntilSeen(sam, alex)]);
  await waitUntil(() => {
    const { lastDeliveredAtMs, lastSentAtMs } = getState(sam, 'profile');
    expect(lastDeliveredAtMs).toBe(lastSentAtMs);
  });
});

afterEach(() => Promise.all([alex.close(), sam.close()]));

test.each(['reset', 'drop', 'drop-then-reset'] as const)(
  'after an outage in mode %s, positions go out and come in without a tap',
  async (mode) => {
    sam.link.setMode(mode);
    moveEast(alex);
    await startPositionWrite(sam);
    await timeOutRequests(sam);
    moveEast(sam);

    sam.link.setMode('forward');

    await Promise.all([waitUntilSeen(alex, sam), waitUntilSeen(sam, alex)]);
    await waitUntilOnline(sam);
  },
);

test('field case 19: of 40 fixes while packets are dropped, the friend gets only the newest', async () => {
  const seenLongitudes = new Set<number | undefined>();
  alex.services.stores.crew.subscribe(() => seenLongitudes.add(getSeenLongitude(alex, sam)));
  const initialLongitude = getSeenLongitude(alex, sam);
  sam.link.setMode('drop-then-reset');
  await startPositionWrite(sam);
  await timeOutRequests(sam);
  for (let index = 1; index < 40; index++) moveEast(sam);

  sam.link.setMode('forward');
  await waitUntilSeen(alex, sam);

  seenLongitudes.delete(initialLongitude);
  expect([...seenLongitudes]).toEqual([getSeenLongitude(alex, sam)]);
});

test('a position whose reply is delayed past the timeout does not count as delivered', async () => {
  const { lastDeliveredAtMs } = getState(sam, 'profile');
  sam.link.setMode('hold');
  await startPositionWrite(sam);
  await waitUntilSeen(alex, sam);

  await timeOutRequests(sam);

  expect(getState(sam, 'profile').lastDeliveredAtMs).toBe(lastDeliveredAtMs);
});

test('a position whose reply arrives after Pause does not resume sharing', async () => {
  const { uid } = getState(sam, 'profile');
  sam.link.setMode('hold');
  await startPositionWrite(sam);
  await waitUntilSeen(alex, sam);
  await timeOutRequests(sam);
  await sam.services.sharing.pauseSharing();
  const { lastSentAtMs } = getState(sam, 'profile');

  sam.link.setMode('forward');
  sam.link.releaseReplies();
  moveEast(sam);
  await waitUntilOnline(sam);

  await waitUntil(() => expect(getState(alex, 'crew').members[uid].sharingState).toBe('paused'));
  expect(getState(sam, 'profile')).toMatchObject({ sharingPaused: true, lastSentAtMs });
});

test('field case 20: a launch while packets are dropped shows the cache and keeps the account', async () => {
  const { uid } = getState(sam, 'profile');
  const cachedLongitude = getSeenLongitude(sam, alex);
  sam.link.setMode('drop');

  await sam.restart();

  expect(getSeenLongitude(sam, alex)).toBe(cachedLongitude);
  await timeOutRequests(sam);
  sam.link.setMode('forward');
  moveEast(alex);
  await waitUntilSeen(sam, alex);
  expect(getState(sam, 'connection').signedInUid).toBe(uid);
});
