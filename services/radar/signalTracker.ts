import { SIGNAL_LEVEL_BY_BAND, type NearbyMember, type ProximityBand } from '@/stores/radarStore';

/** Time is counted in ticks, so a jump of the wall clock cannot keep or drop an entry. */
export const TICK_INTERVAL_MS = 500;
export const ENTRY_EXPIRY_MS = 8000;
const MEDIAN_WINDOW_MS = 3000;

const VERY_CLOSE_MIN_DBM = -70;
const NEAR_MIN_DBM = -84;
/** How far below a band's threshold the signal must fall to leave that band. */
const BAND_HYSTERESIS_DB = 4;
/** How much stronger a member must be to pass another of the same band in the list. */
const ORDER_HYSTERESIS_DB = 6;

interface Signal extends NearbyMember {
  medianDbm: number;
}

interface Sample {
  rssiDbm: number;
  elapsedMs: number;
}

export interface SignalTracker {
  addSample(uid: string, rssiDbm: number): void;
  /** Call every `TICK_INTERVAL_MS`. Returns the members heard lately, strongest first. */
  advanceTick(): NearbyMember[];
}

function computeMedian(values: number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middleValues = [...values]
    .sort((left, right) => left - right)
    .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

function classifySignal(medianDbm: number, previousBand: ProximityBand): ProximityBand {
  const veryCloseMarginDb = previousBand === 'very-close' ? BAND_HYSTERESIS_DB : 0;
  const nearMarginDb = previousBand === 'in-range' ? 0 : BAND_HYSTERESIS_DB;
  if (medianDbm >= VERY_CLOSE_MIN_DBM - veryCloseMarginDb) return 'very-close';
  return medianDbm >= NEAR_MIN_DBM - nearMarginDb ? 'near' : 'in-range';
}

function isClearlyStronger(signal: Signal, other: Signal): boolean {
  return signal.band === other.band
    ? signal.medianDbm > other.medianDbm + ORDER_HYSTERESIS_DB
    : SIGNAL_LEVEL_BY_BAND[signal.band] > SIGNAL_LEVEL_BY_BAND[other.band];
}

/** An insertion sort, because `isClearlyStronger` is not the total order that `sort` requires. */
function rankSignals(signalsInPreviousOrder: Signal[]): Signal[] {
  const ranked: Signal[] = [];
  for (const signal of signalsInPreviousOrder) {
    const weakerIndex = ranked.findIndex((other) => isClearlyStronger(signal, other));
    ranked.splice(weakerIndex === -1 ? ranked.length : weakerIndex, 0, signal);
  }
  return ranked;
}

/** Turns noisy signal strengths into bands and an order that do not flicker. */
export function createSignalTracker(): SignalTracker {
  /** The samples of the `MEDIAN_WINDOW_MS` that end with each member's newest one. */
  const samplesByUid = new Map<string, Sample[]>();
  let signals: Signal[] = [];
  let elapsedMs = 0;

  function measureSignal(uid: string, previousBand: ProximityBand): Signal[] {
    const samples = samplesByUid.get(uid) ?? [];
    if (samples.every((sample) => elapsedMs - sample.elapsedMs >= ENTRY_EXPIRY_MS)) {
      samplesByUid.delete(uid);
      return [];
    }
    const medianDbm = computeMedian(samples.map((sample) => sample.rssiDbm));
    return [{ uid, medianDbm, band: classifySignal(medianDbm, previousBand) }];
  }

  return {
    addSample(uid, rssiDbm) {
      // Both platforms report an unavailable strength as 127.
      if (rssiDbm >= 0) return;
      const recentSamples = (samplesByUid.get(uid) ?? []).filter(
        (sample) => elapsedMs - sample.elapsedMs < MEDIAN_WINDOW_MS,
      );
      samplesByUid.set(uid, [...recentSamples, { rssiDbm, elapsedMs }]);
    },

    advanceTick() {
      elapsedMs += TICK_INTERVAL_MS;
      const listedUids = new Set(signals.map((signal) => signal.uid));
      const listedSignals = signals.flatMap(({ uid, band }) => measureSignal(uid, band));
      const newSignals = [...samplesByUid.keys()]
        .filter((uid) => !listedUids.has(uid))
        .flatMap((uid) => measureSignal(uid, 'in-range'))
        .sort((left, right) => right.medianDbm - left.medianDbm);
      signals = rankSignals([...listedSignals, ...newSignals]);
      return signals.map(({ uid, band }) => ({ uid, band }));
    },
  };
}
