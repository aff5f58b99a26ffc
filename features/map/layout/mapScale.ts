import { computeMetersPerPoint } from '@/lib/mapProjection';

export const MAX_SCALE_WIDTH = 120;
const ROUND_MULTIPLIERS = [5, 2];

/** The longest round distance (1, 2 or 5 times a power of ten) that fits `maxWidth` points. */
export function computeScale(
  lat: number,
  zoom: number,
  maxWidth: number,
): { distanceM: number; width: number } {
  const metersPerPoint = computeMetersPerPoint(lat, zoom);
  const maxDistanceM = metersPerPoint * maxWidth;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = ROUND_MULTIPLIERS.find((value) => value * magnitudeM <= maxDistanceM) ?? 1;
  const distanceM = multiplier * magnitudeM;
  return { distanceM, width: distanceM / metersPerPoint };
}
