import type { Clock } from '@/adapters';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
