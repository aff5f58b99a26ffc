import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { computeDistanceM } from './geo';
import { isBatteryLow } from './memberActivity';
import type { Fix } from './model';

export const FOREGROUND_INTERVAL_MS = 15 * SECOND_MS;
const BACKGROUND_INTERVAL_MS = MINUTE_MS;
const LOW_BATTERY_BACKGROUND_INTERVAL_MS = 3 * MINUTE_MS;
const MIN_MOVEMENT_M = 10;

export function getBackgroundIntervalMs(battery: {
  percent: number | null;
  isCharging: boolean;
}): number {
  const isSavingBattery = isBatteryLow(battery.percent) && !battery.isCharging;
  return isSavingBattery ? LOW_BATTERY_BACKGROUND_INTERVAL_MS : BACKGROUND_INTERVAL_MS;
}

/** True after 10 m of movement. A shift within either fix's accuracy is jitter, not movement. */
export function hasMoved(from: Fix, to: Fix): boolean {
  const thresholdM = Math.max(MIN_MOVEMENT_M, from.accuracyM ?? 0, to.accuracyM ?? 0);
  return computeDistanceM(from, to) >= thresholdM;
}
