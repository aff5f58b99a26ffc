import { convertToDegrees, convertToRadians, EARTH_RADIUS_M, wrapLongitude } from './geo';
import type { Coordinates } from './model';

// Web Mercator as Mapbox defines it: the world is a square of 512·2^zoom points.

const WORLD_SIZE_AT_ZOOM_0 = 512;
/** The latitude of the square's top edge. */
const MAX_LAT = 85.051129;

/** In points from the world's north-west corner: `x` grows eastwards and `y` southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export interface ViewportPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: Coordinates, zoom = 0): WorldPoint {
  const worldSize = computeWorldSize(zoom);
  const latRad = convertToRadians(Math.min(Math.max(lat, -MAX_LAT), MAX_LAT));
  return {
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)) * worldSize,
  };
}

/** An `x` beyond the world's edge wraps around longitude 180. */
export function unprojectFromWorld({ x, y }: WorldPoint, zoom = 0): Coordinates {
  const worldSize = computeWorldSize(zoom);
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lon: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

export function computeMetersPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(lat))) / computeWorldSize(zoom);
}

/** Returns the narrowest zoom-0 range that holds every `x`. It may extend past the world's edge. */
function findNarrowestRange(xValues: number[]): { left: number; right: number } {
  const sortedXValues = [...xValues].sort((first, second) => first - second);
  let narrowest = { left: Math.min(...xValues), right: Math.max(...xValues) };
  let previousX = narrowest.left;
  for (const x of sortedXValues) {
    const wrapped = { left: x, right: previousX + WORLD_SIZE_AT_ZOOM_0 };
    if (wrapped.right - wrapped.left < narrowest.right - narrowest.left) narrowest = wrapped;
    previousX = x;
  }
  return narrowest;
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows all `points` centred inside `padding`.
 * `center` is the middle of the whole viewport. `points` must not be empty.
 */
export function fitCamera(
  points: readonly Coordinates[],
  viewportSize: ViewportSize,
  padding: ViewportPadding,
  maxZoom: number,
): { center: Coordinates; zoom: number } {
  if (points.length === 0) throw new RangeError('points is empty; expected at least one');

  const worldPoints = points.map((point) => projectToWorld(point));
  const { left, right } = findNarrowestRange(worldPoints.map(({ x }) => x));
  const top = Math.min(...worldPoints.map(({ y }) => y));
  const bottom = Math.max(...worldPoints.map(({ y }) => y));

  const innerWidth = Math.max(viewportSize.width - padding.left - padding.right, 1);
  const innerHeight = Math.max(viewportSize.height - padding.top - padding.bottom, 1);
  const fittingScale = Math.min(innerWidth / (right - left), innerHeight / (bottom - top));
  const zoom = Math.min(Math.max(Math.log2(fittingScale), 0), maxZoom);

  const scale = 2 ** zoom;
  const center = unprojectFromWorld({
    x: (left + right + (padding.right - padding.left) / scale) / 2,
    y: (top + bottom + (padding.bottom - padding.top) / scale) / 2,
  });
  return { center, zoom };
}
