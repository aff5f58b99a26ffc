import type { Clock } from '@/adapters';

/** The true time for fake devices that run live: the preview's phones and the demo crew. */
export const realTimeClock: Clock = {
  getNowMs: Date.now,
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
