import { POOR_ACCURACY_M } from './fixFilter';
import { computeBearingDeg, computeDistanceM } from './geo';
import type { Coordinates } from './model';

/** Stands in for an `accuracyM` of null: a typical phone outdoors. */
const ASSUMED_ACCURACY_M = 15;
/** Below this distance a bearing is noise, whatever accuracy the fixes claim. */
const MIN_ERROR_M = 8;
/** From about here, Bluetooth reaches the other phone. */
const NEARBY_DISTANCE_M = 50;
/** How far past the error a target stays close, so that GPS jitter does not toggle the arrow. */
const CLOSE_HYSTERESIS_M = 5;

export interface MeasuredCoordinates extends Coordinates {
  /** 0 for a pin, which is exact; null when the provider reports none. */
  accuracyM: number | null;
}

export interface Guidance {
  distanceM: number;
  bearingDeg: number;
  /** The combined error of both positions. */
  errorM: number;
  /**
   * `close`: the positions coincide within a small error. `imprecise`: they coincide only because
   * the error is large. `nearby`: within Bluetooth range, with a usable bearing.
   */
  proximity: 'close' | 'imprecise' | 'nearby' | 'far';
}

function classifyProximity(
  distanceM: number,
  errorM: number,
  wasClose: boolean,
): Guidance['proximity'] {
  const isNearby = distanceM <= NEARBY_DISTANCE_M && errorM <= POOR_ACCURACY_M;
  if (!isNearby) return distanceM <= errorM ? 'imprecise' : 'far';
  return distanceM <= errorM + (wasClose ? CLOSE_HYSTERESIS_M : 0) ? 'close' : 'nearby';
}

export function computeGuidance(
  from: MeasuredCoordinates,
  to: MeasuredCoordinates,
  { wasClose = false } = {},
): Guidance {
  const distanceM = computeDistanceM(from, to);
  const errorM = Math.max(
    MIN_ERROR_M,
    Math.hypot(from.accuracyM ?? ASSUMED_ACCURACY_M, to.accuracyM ?? ASSUMED_ACCURACY_M),
  );
  return {
    distanceM,
    bearingDeg: computeBearingDeg(from, to),
    errorM,
    proximity: classifyProximity(distanceM, errorM, wasClose),
  };
}
