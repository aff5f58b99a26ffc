import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { type Coordinates, coordinatesSchema, type Fix } from './model';

/** A fix with a larger accuracy radius is poor, and is drawn with an accuracy ring. */
export const POOR_ACCURACY_M = 100;

const MUCH_POORER_RATIO = 2;
const PRECISE_FIX_RETENTION_MS = 2 * MINUTE_MS;
/** The error of a clock offset measurement, within which a time is not yet in the future. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** Rejects out-of-range values, and (0, 0), which providers report when they have no position. */
export function isValidFix({ lat, lon }: Coordinates): boolean {
  return coordinatesSchema.safeParse({ lat, lon }).success && !(lat === 0 && lon === 0);
}

function isMuchPoorer(candidate: Fix, current: Fix): boolean {
  if (candidate.accuracyM === null || current.accuracyM === null) return false;
  return candidate.accuracyM > Math.max(POOR_ACCURACY_M, current.accuracyM * MUCH_POORER_RATIO);
}

/** Returns `candidate`, unless it is older than `current` or much poorer than a recent `current`. */
export function selectFix(current: Fix | null, candidate: Fix, nowMs: number): Fix {
  if (current === null) return candidate;

  const currentAgeMs = nowMs - current.fixAtMs;
  // After the clock is set back, `current` would otherwise outrank every new fix.
  if (currentAgeMs < -CLOCK_TOLERANCE_MS) return candidate;
  if (candidate.fixAtMs < current.fixAtMs) return current;
  if (isMuchPoorer(candidate, current) && currentAgeMs < PRECISE_FIX_RETENTION_MS) return current;
  return candidate;
}
