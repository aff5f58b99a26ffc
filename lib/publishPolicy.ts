import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { computeDistanceM } from './geo';
import { isBatteryLow } from './memberActivity';
import type { Fix } from './model';

export const FOREGROUND_INTERVAL_MS = 15 * SECOND_MS;
const BACKGROUND_INTERVAL_MS = MINUTE_MS;
const LOW_BATTERY_BACKGROUND_INTERVAL_MS = 3 * MINUTE_MS;
const MIN_MOVEMENT_M = 10;
/** How many fixes `hasMoved` needs to tell travel from jitter. */
export const RECENT_FIX_COUNT = 7;
/** Displacement divided by path length. */
const MIN_STRAIGHTNESS = 0.8;

export function getBackgroundIntervalMs(battery: {
  percent: number | null;
  isCharging: boolean;
}): number {
  const isSavingBattery = isBatteryLow(battery.percent) && !battery.isCharging;
  return isSavingBattery ? LOW_BATTERY_BACKGROUND_INTERVAL_MS : BACKGROUND_INTERVAL_MS;
}

/** True if the last fixes follow a nearly straight line, as a walk does and jitter does not. */
function isTravelling(recentFixes: Fix[]): boolean {
  const [first, ...laterFixes] = recentFixes;
  if (!first || recentFixes.length < RECENT_FIX_COUNT) return false;
  let pathLengthM = 0;
  let last = first;
  for (const fix of laterFixes) {
    pathLengthM += computeDistanceM(last, fix);
    last = fix;
  }
  return computeDistanceM(first, last) > MIN_STRAIGHTNESS * pathLengthM;
}

/**
 * True after 10 m of movement. While the two accuracy circles overlap, the shift may be jitter, so
 * it counts only if `recentFixes` (oldest first) show travel, and never within either circle.
 */
export function hasMoved(from: Fix, to: Fix, recentFixes: Fix[]): boolean {
  const distanceM = computeDistanceM(from, to);
  const [fromAccuracyM, toAccuracyM] = [from.accuracyM ?? 0, to.accuracyM ?? 0];
  if (distanceM < Math.max(MIN_MOVEMENT_M, fromAccuracyM, toAccuracyM)) return false;
  return distanceM >= fromAccuracyM + toAccuracyM || isTravelling(recentFixes);
}
