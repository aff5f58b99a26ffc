import { createNoiseSource, sampleRssiDbm } from '@/dev/fakes/radios/signalModel';

import { createSignalTracker, TICK_INTERVAL_MS, type SignalTracker } from './signalTracker';

const SEEDS = Array.from({ length: 50 }, (_, index) => `seed-${index}`);
const TICKS_PER_SECOND = 1000 / TICK_INTERVAL_MS;

/** Feeds a constant strength per uid for 4 s, and returns the resulting list. */
function holdSignals(tracker: SignalTracker, rssiByUid: Record<string, number>) {
  return Array.from({ length: 4 * TICKS_PER_SECOND }, () => {
    Object.entries(rssiByUid).forEach(([uid, rssiDbm]) => tracker.addSample(uid, rssiDbm));
    return tracker.advanceTick();
  }).at(-1)!;
}

/** The band at each tick of two minutes, with 4 packets a second and 6 dB of noise. */
function simulateBands(distanceM: number, seed: string) {
  const tracker = createSignalTracker();
  const sampleNoise = createNoiseSource(seed);
  return Array.from({ length: 120 * TICKS_PER_SECOND }, () => {
    for (let packetIndex = 0; packetIndex < 2; packetIndex++) {
      const rssiDbm = sampleRssiDbm(distanceM, sampleNoise);
      if (rssiDbm !== null) tracker.addSample('sam', rssiDbm);
    }
    return tracker.advanceTick()[0]?.band;
  });
}

function computeVeryCloseShare(distanceM: number, seed: string): number {
  const bands = simulateBands(distanceM, seed);
  return bands.filter((band) => band === 'very-close').length / bands.length;
}

describe('with seeded noise', () => {
  test('the noise has a standard deviation of 6 dB around -64 dBm at 5 m', () => {
    const sampleNoise = createNoiseSource('seed');
    const errorsDb = Array.from({ length: 5000 }, () => sampleRssiDbm(5, sampleNoise)! + 64);
    expect(Math.hypot(...errorsDb) / Math.sqrt(errorsDb.length)).toBeCloseTo(6, 0);
  });

  test('a phone at 5 m reads very close within 3 s', () => {
    for (const seed of SEEDS) {
      expect(simulateBands(5, seed).slice(0, 3 * TICKS_PER_SECOND)).toContain('very-close');
    }
  });

  test('a phone at 5 m reads very close for 95% of the time', () => {
    const shares = SEEDS.map((seed) => computeVeryCloseShare(5, seed));
    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.95);
  });

  test('a phone at 25 m reads very close for under 5% of the time', () => {
    const shares = SEEDS.map((seed) => computeVeryCloseShare(25, seed));
    expect(Math.max(...shares)).toBeLessThan(0.05);
  });
});

describe('bands', () => {
  test.each([
    [-70, 'very-close'],
    [-71, 'near'],
    [-84, 'near'],
    [-85, 'in-range'],
  ])('a new signal of %i dBm is %s', (rssiDbm, expectedBand) => {
    expect(holdSignals(createSignalTracker(), { sam: rssiDbm })[0].band).toBe(expectedBand);
  });

  test.each([
    [-60, -74, 'very-close'],
    [-60, -75, 'near'],
    [-80, -88, 'near'],
    [-80, -89, 'in-range'],
  ])('a signal that falls from %i to %i dBm is %s', (firstDbm, secondDbm, expectedBand) => {
    const tracker = createSignalTracker();
    holdSignals(tracker, { sam: firstDbm });
    expect(holdSignals(tracker, { sam: secondDbm })[0].band).toBe(expectedBand);
  });

  test('one outlier does not change the band', () => {
    const tracker = createSignalTracker();
    holdSignals(tracker, { sam: -80 });
    tracker.addSample('sam', -30);
    expect(tracker.advanceTick()[0].band).toBe('near');
  });

  test.each([0, 127])('a strength of %i is discarded', (rssiDbm) => {
    expect(holdSignals(createSignalTracker(), { sam: rssiDbm })).toEqual([]);
  });

  test('an entry expires 8 s after its last packet', () => {
    const tracker = createSignalTracker();
    tracker.addSample('sam', -60);
    const lengths = Array.from(
      { length: 8 * TICKS_PER_SECOND },
      () => tracker.advanceTick().length,
    );
    expect(lengths.slice(-2)).toEqual([1, 0]);
  });
});

describe('order', () => {
  function listUids(tracker: SignalTracker, rssiByUid: Record<string, number>): string[] {
    return holdSignals(tracker, rssiByUid).map(({ uid }) => uid);
  }

  test('the strongest member is first', () => {
    const rssiByUid = { bo: -90, ines: -62, sam: -60 };
    expect(listUids(createSignalTracker(), rssiByUid)).toEqual(['sam', 'ines', 'bo']);
  });

  test.each([
    [-54, ['sam', 'ines']],
    [-53, ['ines', 'sam']],
  ])('beside -60 dBm, a rise to %i dBm gives the order %j', (inesDbm, expectedUids) => {
    const tracker = createSignalTracker();
    holdSignals(tracker, { sam: -60, ines: -62 });
    expect(listUids(tracker, { sam: -60, ines: inesDbm })).toEqual(expectedUids);
  });

  test('a better band comes first at any difference', () => {
    const tracker = createSignalTracker();
    holdSignals(tracker, { sam: -71, ines: -72 });
    expect(listUids(tracker, { sam: -71, ines: -70 })).toEqual(['ines', 'sam']);
  });
});
