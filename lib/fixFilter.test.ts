import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { isValidFix, selectFix } from './fixFilter';
import type { Fix } from './model';

const NOON_MS = Date.UTC(2026, 7, 8, 12);
const PRECISE_FIX: Fix = { lat: 51.15, lon: -2.58, accuracyM: 8, fixAtMs: NOON_MS };

function createLaterFix(delayMs: number, accuracyM: number | null): Fix {
  return { lat: 51.168, lon: -2.58, accuracyM, fixAtMs: NOON_MS + delayMs };
}

describe('isValidFix', () => {
  test.each([
    [0, 0, false],
    [NaN, 0, false],
    [51.48, Infinity, false],
    [91, 0, false],
    [0, 181, false],
    [51.48, 0, true],
    [0, 32.5, true],
  ])('field case 7: (%d, %d) gives %s', (lat, lon, expected) => {
    expect(isValidFix({ lat, lon })).toBe(expected);
  });
});

describe('selectFix', () => {
  test('takes the first fix, however poor', () => {
    const poorFix = createLaterFix(0, 1500);
    expect(selectFix(null, poorFix, NOON_MS)).toBe(poorFix);
  });

  test('field case 2: keeps the newer fix when an older one arrives', () => {
    const newerFix = createLaterFix(5 * MINUTE_MS, 30);
    expect(selectFix(newerFix, PRECISE_FIX, NOON_MS + 20 * MINUTE_MS)).toBe(newerFix);
  });

  test('field case 6: keeps a precise fix when a much poorer one follows 10 s later', () => {
    const poorFix = createLaterFix(10 * SECOND_MS, 1500);
    expect(selectFix(PRECISE_FIX, poorFix, poorFix.fixAtMs)).toBe(PRECISE_FIX);
  });

  test('field case 6: takes the poorer fix once the precise one has aged 2 min', () => {
    const poorFix = createLaterFix(2 * MINUTE_MS, 1500);
    expect(selectFix(PRECISE_FIX, poorFix, poorFix.fixAtMs)).toBe(poorFix);
  });

  test.each([
    [8, 65],
    [1500, 2000],
    [8, null],
    [null, 1500],
  ])('follows a change of accuracy from %s m to %s m', (currentAccuracyM, candidateAccuracyM) => {
    const candidate = createLaterFix(SECOND_MS, candidateAccuracyM);
    const current = createLaterFix(0, currentAccuracyM);
    expect(selectFix(current, candidate, candidate.fixAtMs)).toBe(candidate);
  });

  test('field case 3: replaces a fix that is dated in the future', () => {
    expect(selectFix(createLaterFix(90 * MINUTE_MS, 8), PRECISE_FIX, NOON_MS)).toBe(PRECISE_FIX);
  });
});
