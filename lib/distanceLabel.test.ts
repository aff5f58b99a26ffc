import { formatDistanceLabel, formatDistanceParts } from './distanceLabel';

test.each([
  [0, '0 m'],
  [539.6, '540 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1150, '1.2 km'],
  [1249.6, '1.2 km'],
  [9960, '10.0 km'],
])('%d m reads "%s"', (distanceM, expectedLabel) => {
  expect(formatDistanceLabel(distanceM)).toBe(expectedLabel);
});

test('the value and the unit are available separately', () => {
  expect(formatDistanceParts(1234)).toEqual({ value: '1.2', unit: 'km' });
});
