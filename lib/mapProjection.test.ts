import fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createNumberArbitrary,
  PROPERTY_OPTIONS,
} from '@/tests/support/arbitraries';

import { computeDistanceM, computeShortestTurnDeg, offsetCoordinates } from './geo';
import {
  computeMetersPerPoint,
  computeWorldSize,
  fitCamera,
  projectToWorld,
  unprojectFromWorld,
} from './mapProjection';
import type { Coordinates } from './model';

const PARK = { lat: 37.7694, lon: -122.4686 };
const VIEWPORT = { width: 390, height: 844 };
const PADDING = { top: 120, right: 70, bottom: 340, left: 30 };
const MAX_ZOOM = 17;

function projectToViewport(point: Coordinates, { center, zoom }: ReturnType<typeof fitCamera>) {
  const offsetX = (computeShortestTurnDeg(center.lon, point.lon) / 360) * computeWorldSize(zoom);
  const offsetY = projectToWorld(point, zoom).y - projectToWorld(center, zoom).y;
  return { x: VIEWPORT.width / 2 + offsetX, y: VIEWPORT.height / 2 + offsetY };
}

describe('projection', () => {
  test.each([
    [0, 0, 256, 256],
    [85.051129, -180, 0, 0],
    [-90, 180, 512, 512],
    [66.51326, 90, 384, 128],
  ])('(%d, %d) projects to (%d, %d)', (lat, lon, x, y) => {
    expect(projectToWorld({ lat, lon })).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  test('unprojecting is the inverse at any zoom', () => {
    fc.assert(
      fc.property(createCoordinatesArbitrary(85), createNumberArbitrary(0, 22), (point, zoom) => {
        const result = unprojectFromWorld(projectToWorld(point, zoom), zoom);
        expect(computeDistanceM(point, result)).toBeLessThan(0.001);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the scale agrees with the distance between adjacent points', () => {
    const { x, y } = projectToWorld(PARK, 15);
    const distanceM = computeDistanceM(PARK, unprojectFromWorld({ x: x + 1, y }, 15));
    expect(computeMetersPerPoint(PARK.lat, 15)).toBeCloseTo(distanceM, 4);
  });
});

describe('fitCamera', () => {
  test('shows one point at the maximum zoom', () => {
    expect(fitCamera([PARK, PARK], VIEWPORT, PADDING, MAX_ZOOM).zoom).toBe(MAX_ZOOM);
  });

  test('centres one point inside the padding', () => {
    const camera = fitCamera([PARK], VIEWPORT, PADDING, MAX_ZOOM);
    expect(projectToViewport(PARK, camera)).toEqual({
      x: expect.closeTo(175),
      y: expect.closeTo(312),
    });
  });

  test('field case 9: spans longitude 180 the short way round', () => {
    const west = { lat: -16.8, lon: 179.99 };
    const east = { lat: -16.8, lon: -179.99 };
    const camera = fitCamera([east, west], VIEWPORT, PADDING, MAX_ZOOM);
    expect(projectToViewport(west, camera).x).toBeCloseTo(PADDING.left);
    expect(projectToViewport(east, camera).x).toBeCloseTo(VIEWPORT.width - PADDING.right);
  });

  test('keeps every point of a crew inside the padding', () => {
    const offsetM = createNumberArbitrary(-50_000, 50_000);
    const offsets = fc.array(fc.tuple(offsetM, offsetM), { minLength: 1 });
    fc.assert(
      fc.property(createCoordinatesArbitrary(80), offsets, (origin, offsetsM) => {
        const points = offsetsM.map(([eastM, northM]) => offsetCoordinates(origin, eastM, northM));
        const camera = fitCamera(points, VIEWPORT, PADDING, MAX_ZOOM);
        for (const { x, y } of points.map((point) => projectToViewport(point, camera))) {
          expect(x).toBeGreaterThan(PADDING.left - 0.01);
          expect(x).toBeLessThan(VIEWPORT.width - PADDING.right + 0.01);
          expect(y).toBeGreaterThan(PADDING.top - 0.01);
          expect(y).toBeLessThan(VIEWPORT.height - PADDING.bottom + 0.01);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives a finite camera before the viewport has a size', () => {
    const points = [PARK, offsetCoordinates(PARK, 100, 100)];
    const { center, zoom } = fitCamera(points, { width: 0, height: 0 }, PADDING, MAX_ZOOM);
    expect([center.lat, center.lon, zoom].every(Number.isFinite)).toBe(true);
  });

  test('rejects an empty list', () => {
    expect(() => fitCamera([], VIEWPORT, PADDING, MAX_ZOOM)).toThrow('points is empty');
  });
});
