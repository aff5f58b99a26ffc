import { offsetCoordinates } from './geo';
import { hasMoved } from './publishPolicy';

const ORIGIN = { lat: 51.48, lon: 0 };

test.each([
  { shiftM: 9.9, accuracyM: 5, expected: false },
  { shiftM: 10.1, accuracyM: 5, expected: true },
  { shiftM: 10.1, accuracyM: null, expected: true },
  { shiftM: 25, accuracyM: 40, expected: false },
])('a shift of $shiftM m at accuracy $accuracyM m: hasMoved is $expected', (row) => {
  const from = { ...ORIGIN, accuracyM: row.accuracyM, fixAtMs: 0 };
  expect(hasMoved(from, { ...from, ...offsetCoordinates(ORIGIN, row.shiftM, 0) })).toBe(
    row.expected,
  );
});
