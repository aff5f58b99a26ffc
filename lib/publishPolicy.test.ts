import { offsetCoordinates } from './geo';
import { hasMoved } from './publishPolicy';

const ORIGIN = { lat: 51.48, lon: 0 };

test.each([
  { shiftM: 9.9, accuracyM: 5, expected: false },
  { shiftM: 10.1, accuracyM: 5, expected: true },
  { shiftM: 10.1, accuracyM: null, expected: true },
  { shiftM: 25, accuracyM: 40, expected: false },
  { shiftM: 19, accuracyM: 10, expected: false },
  { shiftM: 21, accuracyM: 10, expected: true },
])('a shift of $shiftM m at accuracy $accuracyM m: hasMoved is $expected', (row) => {
  const from = { ...ORIGIN, accuracyM: row.accuracyM, fixAtMs: 0 };
  expect(hasMoved(from, { ...from, ...offsetCoordinates(ORIGIN, row.shiftM, 0) }, [])).toBe(
    row.expected,
  );
});

test.each([
  { path: 'a straight walk', eastM: [0, 2, 4, 6, 8, 10, 12], expected: true },
  { path: 'jitter', eastM: [0, 9, 2, 11, 4, 1, 12], expected: false },
  { path: 'too few fixes', eastM: [0, 6, 12], expected: false },
])('12 m at accuracy 10 m along $path: hasMoved is $expected', ({ eastM, expected }) => {
  const fixes = eastM.map((offsetM) => ({
    ...offsetCoordinates(ORIGIN, offsetM, 0),
    accuracyM: 10,
    fixAtMs: 0,
  }));
  expect(hasMoved(fixes[0], fixes.at(-1), fixes)).toBe(expected);
});
