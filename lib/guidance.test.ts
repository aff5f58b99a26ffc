import { offsetCoordinates } from './geo';
import { computeGuidance } from './guidance';

const ORIGIN = { lat: 37.7694, lon: -122.4862 };

describe('computeGuidance', () => {
  it.each([
    [6, 15, 15, 'close'],
    [6, null, null, 'close'],
    [6, 2, 0, 'close'],
    [40, 5, 5, 'nearby'],
    [210, 5, 5, 'far'],
    [900, 1000, 1000, 'imprecise'],
    [6, 1500, 5, 'imprecise'],
    [90, 80, 80, 'imprecise'],
    [5000, 1000, 1000, 'far'],
  ])(
    'classifies %d m between fixes accurate to %s m and %s m as "%s"',
    (distanceM, fromAccuracyM, toAccuracyM, expectedProximity) => {
      const from = { ...ORIGIN, accuracyM: fromAccuracyM };
      const to = { ...offsetCoordinates(ORIGIN, distanceM, 0), accuracyM: toAccuracyM };

      expect(computeGuidance(from, to).proximity).toBe(expectedProximity);
    },
  );
});
