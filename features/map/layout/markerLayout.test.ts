import fc from 'fast-check';

import { offsetCoordinates } from '@/lib/geo';
import { projectToWorld } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { computeScale } from './mapScale';
import { clusterMarkers, placeMarkers, type LayoutItem, type Placement } from './markerLayout';

const ZOOM = 16;
const ORIGIN = { lat: 37.7672, lon: -122.4612 };
const WIDTH = 88;
const HEIGHT = 70;
const VISIBLE_EXTENT = { left: 50, right: 270, top: 30, bottom: 300 };
const ROUNDING_TOLERANCE = 1;

function createItem(coordinates: Coordinates): LayoutItem {
  return { coordinates, footprints: [{ left: WIDTH / 2, right: WIDTH / 2, top: 22, bottom: 48 }] };
}

function computePlacements(points: Coordinates[], obstacles: Coordinates[] = []): Placement[] {
  const visibleArea = { coordinates: points[0]!, footprints: [VISIBLE_EXTENT] };
  return placeMarkers(points.map(createItem), obstacles.map(createItem), visibleArea, ZOOM).map(
    ({ placement }) => placement,
  );
}

function countOverlaps(points: Coordinates[]): number {
  const worldPoints = points.map((point) => projectToWorld(point, ZOOM));
  return worldPoints.flatMap((first, index) =>
    worldPoints
      .slice(index + 1)
      .filter(({ x }) => Math.abs(first.x - x) < WIDTH - ROUNDING_TOLERANCE)
      .filter(({ y }) => Math.abs(first.y - y) < HEIGHT - ROUNDING_TOLERANCE),
  ).length;
}

describe('placeMarkers', () => {
  test('keeps separate markers on their true coordinates', () => {
    const distant = offsetCoordinates(ORIGIN, 500, 0);

    expect(computePlacements([ORIGIN, distant])).toEqual([
      { ...ORIGIN, offsetX: 0, offsetY: 0 },
      { ...distant, offsetX: 0, offsetY: 0 },
    ]);
  });

  test('field case 8: eight markers and an obstacle at one coordinate do not overlap', () => {
    const placements = computePlacements(Array(8).fill(ORIGIN), [ORIGIN]);

    expect(countOverlaps([ORIGIN, ...placements])).toBe(0);
  });

  test('displaces markers in a corner of the view towards its inside', () => {
    const placements = computePlacements(Array(6).fill(ORIGIN));

    expect(placements.filter(({ offsetX, offsetY }) => offsetX < 0 || offsetY < 0)).toEqual([]);
  });

  test('displaces one of two neighbours either side of longitude 180', () => {
    const [, second] = computePlacements([
      { lat: -16.8, lon: 179.99999 },
      { lat: -16.8, lon: -179.99999 },
    ]);

    expect(Math.hypot(second!.offsetX, second!.offsetY)).toBeGreaterThan(0);
  });

  test('leaves no overlap among twelve markers anywhere within 200 m', () => {
    const offsetM = fc.integer({ min: -200, max: 200 });
    const point = fc.tuple(offsetM, offsetM).map(([x, y]) => offsetCoordinates(ORIGIN, x, y));

    fc.assert(
      fc.property(fc.array(point, { minLength: 12, maxLength: 12 }), (points) => {
        expect(countOverlaps(computePlacements(points))).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('clusterMarkers', () => {
  const items = [0, 30, 900].map((eastM) => createItem(offsetCoordinates(ORIGIN, eastM, 0)));

  test('groups the items within the radius', () => {
    expect(clusterMarkers(items, 80, ZOOM)).toEqual([[items[0], items[1]], [items[2]]]);
  });

  test('separates them at a higher zoom', () => {
    expect(clusterMarkers(items, 80, ZOOM + 3)).toHaveLength(3);
  });
});

describe('computeScale', () => {
  test.each([
    [15, 200],
    [16, 100],
    [17, 50],
  ])('at zoom %d picks %d m', (zoom, expectedDistanceM) => {
    expect(computeScale(ORIGIN.lat, zoom, 120).distanceM).toBe(expectedDistanceM);
  });

  test('is as wide as its distance is on the map', () => {
    const { distanceM, width } = computeScale(ORIGIN.lat, ZOOM, 120);
    const end = projectToWorld(offsetCoordinates(ORIGIN, distanceM, 0), ZOOM);

    expect(width).toBeCloseTo(end.x - projectToWorld(ORIGIN, ZOOM).x, 1);
  });
});
