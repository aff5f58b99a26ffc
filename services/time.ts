import type { Clock, Unsubscribe } from '@/adapters';
import { estimateClockOffsetMs, type ClockSample } from '@/lib/clockOffset';
import { SECOND_MS } from '@/packages/shared';
import type { Stores } from '@/stores/createStores';

import { repeatEvery, runWhile } from './runWhile';

export const TICK_INTERVAL_MS = 5 * SECOND_MS;

export interface TimeService {
  getCorrectedNowMs(): number;
  recordClockSample(sample: ClockSample): void;
  /** A server timestamp proves that the time is at least `timestampMs`. */
  recordServerTimestamp(timestampMs: number): void;
  start(): Unsubscribe;
}

export function createTimeService(clock: Clock, stores: Stores): TimeService {
  let newestServerTimestampMs = 0;

  function getCorrectedNowMs(): number {
    return clock.getNowMs() + stores.profile.getState().clockOffsetMs;
  }

  function updateTimeStore(): void {
    const correctedNowMs = getCorrectedNowMs();
    // The latest of the three, so that a clock error makes a position look older, never fresher.
    const labelNowMs = Math.max(clock.getNowMs(), correctedNowMs, newestServerTimestampMs);
    stores.time.setState({ correctedNowMs, labelNowMs });
  }

  return {
    getCorrectedNowMs,

    recordClockSample(sample) {
      const currentOffsetMs = stores.profile.getState().clockOffsetMs;
      const clockOffsetMs = estimateClockOffsetMs(currentOffsetMs, sample);
      if (clockOffsetMs !== currentOffsetMs) stores.profile.setState({ clockOffsetMs });
      updateTimeStore();
    },

    recordServerTimestamp(timestampMs) {
      newestServerTimestampMs = Math.max(newestServerTimestampMs, timestampMs);
      if (timestampMs > stores.time.getState().labelNowMs + TICK_INTERVAL_MS) updateTimeStore();
    },

    start: () =>
      runWhile(
        [stores.device],
        () => stores.device.getState().isForeground,
        () => {
          updateTimeStore();
          return repeatEvery(clock, TICK_INTERVAL_MS, updateTimeStore);
        },
      ),
  };
}
