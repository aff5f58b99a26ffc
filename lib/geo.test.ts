import fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createNumberArbitrary,
  PROPERTY_OPTIONS,
} from '@/tests/support/arbitraries';

import {
  computeBearingDeg,
  computeDistanceM,
  computeShortestTurnDeg,
  estimateWalkMinutes,
  normalizeDeg,
  offsetCoordinates,
} from './geo';

const ORIGIN = { lat: 0, lon: 0 };
const ONE_DEGREE_M = (6_371_000 * Math.PI) / 180;
const coordinates = createCoordinatesArbitrary();

describe('computeDistanceM', () => {
  test.each([
    ['along a meridian', ORIGIN, { lat: 1, lon: 0 }, 1],
    ['across longitude 180', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 1],
    ['over the pole', { lat: 60, lon: 10 }, { lat: 60, lon: -170 }, 60],
    ['between antipodes', { lat: 40, lon: 20 }, { lat: -40, lon: -160 }, 180],
  ])('measures %s', (_name, from, to, expectedArcDeg) => {
    expect(computeDistanceM(from, to)).toBeCloseTo(expectedArcDeg * ONE_DEGREE_M, 0);
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(coordinates, coordinates, (from, to) => {
        expect(computeDistanceM(from, to)).toBeCloseTo(computeDistanceM(to, from), 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(coordinates, coordinates, coordinates, (from, via, to) => {
        const detourM = computeDistanceM(from, via) + computeDistanceM(via, to);
        expect(computeDistanceM(from, to)).toBeLessThanOrEqual(detourM + 1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeBearingDeg', () => {
  test.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
    [{ lat: 45, lon: 90 }, 45],
  ])('from (0, 0) to %j is %d°', (to, expectedDeg) => {
    expect(computeBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
  });

  test('points east across longitude 180', () => {
    expect(computeBearingDeg({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90);
  });
});

describe('offsetCoordinates', () => {
  test('is the inverse of distance and bearing', () => {
    const offsetM = createNumberArbitrary(-5000, 5000);
    fc.assert(
      fc.property(createCoordinatesArbitrary(85), offsetM, offsetM, (origin, eastM, northM) => {
        const target = offsetCoordinates(origin, eastM, northM);
        const distanceM = computeDistanceM(origin, target);
        const bearingRad = (computeBearingDeg(origin, target) * Math.PI) / 180;
        expect(distanceM * Math.sin(bearingRad)).toBeCloseTo(eastM);
        expect(distanceM * Math.cos(bearingRad)).toBeCloseTo(northM);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('wraps around longitude 180', () => {
    expect(offsetCoordinates({ lat: 0, lon: 179.5 }, ONE_DEGREE_M, 0).lon).toBeCloseTo(-179.5);
  });
});

describe('angles', () => {
  test.each([
    [360, 0],
    [-90, 270],
    [725, 5],
    [-1e-15, 0],
  ])('normalizeDeg(%d) is %d', (angleDeg, expectedDeg) => {
    expect(normalizeDeg(angleDeg)).toBe(expectedDeg);
  });

  test('field case 16: headings 359, 1, 361 turn by 2° and then not at all', () => {
    expect([computeShortestTurnDeg(359, 1), computeShortestTurnDeg(1, 361)]).toEqual([2, 0]);
  });

  test('the shortest turn reaches its target within half a turn', () => {
    const angleDeg = fc.integer({ min: -3600, max: 3600 });
    fc.assert(
      fc.property(angleDeg, angleDeg, (fromDeg, toDeg) => {
        const turnDeg = computeShortestTurnDeg(fromDeg, toDeg);
        expect(Math.abs(turnDeg)).toBeLessThanOrEqual(180);
        expect(normalizeDeg(fromDeg + turnDeg)).toBe(normalizeDeg(toDeg));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [1, 1],
  [72, 1],
  [73, 2],
  [540, 8],
])('a walk of %d m is estimated at %d min', (distanceM, expectedMinutes) => {
  expect(estimateWalkMinutes(distanceM)).toBe(expectedMinutes);
});
