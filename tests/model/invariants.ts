import { computeDistanceM } from '@/lib/geo';
import { TICK_INTERVAL_MS } from '@/services/time';
import { expectSeenAt, getState, hasCrewKey, ORIGIN } from '@/tests/support/crewScenario';

import { emitFix, FIX_SPACING_M, getServerMembers, isClockSynced } from './world';

/** Longer than a delayed request plus a stalled listener. */
const SETTLE_TIME_MS = 65_000;

export function expectNoPositionWhileStopped(user) {
  const { requests } = user.phone.link;
  const newRequestNames = requests.slice(user.checkedRequestCount).map(({ name }) => name);
  user.checkedRequestCount = requests.length;
  if (user.isPaused || user.hasLeft) expect(newRequestNames).not.toContain('writeLocation');
}

export function expectNoLabelFresherThanTruth(world, viewer) {
  if (!viewer.phone.lifecycle.isForeground() || !isClockSynced(viewer)) return;
  const { labelNowMs } = getState(viewer.phone, 'time');
  for (const position of Object.values(getState(viewer.phone, 'crew').positions)) {
    const fix = world.fixes[Math.round(computeDistanceM(ORIGIN, position) / FIX_SPACING_M)];
    if (!fix.wasSenderSynced) continue;
    const trueAgeMs = world.server.clock.getNowMs() - fix.trueTimeMs;
    expect(labelNowMs - position.fixAtMs).toBeGreaterThanOrEqual(trueAgeMs - TICK_INTERVAL_MS);
  }
}

export function expectKeyKept(user) {
  if (!user.hasLeft && !user.wasRemoved) expect(hasCrewKey(user.phone)).toBe(true);
}

export async function expectAgreementOnceOnline(world) {
  const { server, users } = world;
  for (const { phone } of users) {
    phone.setOnline(true);
    phone.lifecycle.setForeground(true);
  }
  await server.clock.advance(SETTLE_TIME_MS);

  const members = users.filter((user) => !user.hasLeft && !user.wasRemoved);
  const sharers = members.filter((user) => !user.isPaused);
  const newestCoordinates = sharers.map((user) => emitFix(world, user, 0));
  await server.clock.advance(2000);

  const expectedStates = Object.fromEntries(
    members.map((user) => [user.phone.account.uid, user.isPaused ? 'paused' : 'sharing']),
  );
  const indexStates = (list) => Object.fromEntries(list.map((m) => [m.uid, m.sharingState]));
  expect(indexStates(getServerMembers(world))).toEqual(expectedStates);

  for (const user of users) expect(hasCrewKey(user.phone)).toBe(members.includes(user));
  for (const { phone } of members) {
    expect(getState(phone, 'connection').isOffline).toBe(false);
    expect(indexStates(Object.values(getState(phone, 'crew').members))).toEqual(expectedStates);
    sharers.forEach((sharer, index) => {
      if (sharer.phone !== phone) expectSeenAt(phone, sharer.phone, newestCoordinates[index]);
    });
  }
}
