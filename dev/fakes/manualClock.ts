import type { Clock } from '@/adapters';

import { flushPromises } from './promises';

const DEFAULT_START_MS = Date.UTC(2026, 7, 8, 19);

interface Timer {
  dueAtMs: number;
  callback(): void;
}

export interface ManualClock extends Clock {
  /** Fires the timers that fall due, in order, and lets promises settle before and after each. */
  advance(durationMs: number): Promise<void>;
  getTimerCount(): number;
}

export function createManualClock(startMs = DEFAULT_START_MS): ManualClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  /** Of timers that are due together, the one that was set first. */
  function findNextTimer(untilMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueAtMs <= untilMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getNowMs: () => nowMs,
    getTimerCount: () => timers.size,
    setTimer(delayMs, callback) {
      const timer = { dueAtMs: nowMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
        await flushPromises();
      }
      nowMs = endMs;
    },
  };
}
