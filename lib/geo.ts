import type { Coordinates } from './model';

export const EARTH_RADIUS_M = 6_371_000;

/** 1.2 m/s. */
const WALK_SPEED_M_PER_MINUTE = 72;

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the signed rotation in [-180, 180) from `fromDeg` to `toDeg`. Clockwise is positive. */
export function computeShortestTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeDeg(toDeg - fromDeg + 180) - 180;
}

/** Returns the equivalent longitude in [-180, 180], leaving one in that range unchanged. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : computeShortestTurnDeg(0, lon);
}

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  // Rounding can push `haversine` above 1 for antipodal points, where `asin` returns NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = convertToRadians(from.lat);
  const toLatRad = convertToRadians(to.lat);
  const deltaLonRad = convertToRadians(to.lon - from.lon);
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeDeg(convertToDegrees(Math.atan2(east, north)));
}

/** Returns the end of the great-circle arc whose length and bearing are those of (eastM, northM). */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  const arcRad = Math.hypot(eastM, northM) / EARTH_RADIUS_M;
  const bearingRad = Math.atan2(eastM, northM);
  const originLatRad = convertToRadians(origin.lat);
  const sinLat =
    Math.sin(originLatRad) * Math.cos(arcRad) +
    Math.cos(originLatRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const deltaLonRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(originLatRad),
    Math.cos(arcRad) - Math.sin(originLatRad) * sinLat,
  );
  return {
    lat: convertToDegrees(Math.asin(sinLat)),
    lon: wrapLongitude(origin.lon + convertToDegrees(deltaLonRad)),
  };
}

export function estimateWalkMinutes(distanceM: number): number {
  return Math.ceil(distanceM / WALK_SPEED_M_PER_MINUTE);
}
