import type { Clock } from '@/adapters';

export interface PhoneClock extends Clock {
  getSkewMs(): number;
  /** A positive skew makes the wall clock fast. Timers are unaffected, as on a phone. */
  setSkewMs(skewMs: number): void;
  /** Holds timers that fall due, as the system does for a suspended app. */
  suspendTimers(): void;
  /** Fires the held timers, oldest first. */
  resumeTimers(): void;
}

/** One phone's view of `trueClock`, which several phones and the server can share. */
export function createPhoneClock(trueClock: Clock): PhoneClock {
  const heldTimers = new Set<{ callback(): void }>();
  let skewMs = 0;
  let isSuspended = false;

  return {
    getNowMs: () => trueClock.getNowMs() + skewMs,
    getSkewMs: () => skewMs,
    setSkewMs(nextSkewMs) {
      skewMs = nextSkewMs;
    },
    setTimer(delayMs, callback) {
      const timer = { callback };
      const cancelTimer = trueClock.setTimer(delayMs, () => {
        if (isSuspended) heldTimers.add(timer);
        else callback();
      });
      return () => {
        cancelTimer();
        heldTimers.delete(timer);
      };
    },
    suspendTimers() {
      isSuspended = true;
    },
    resumeTimers() {
      isSuspended = false;
      for (const timer of heldTimers) {
        heldTimers.delete(timer);
        timer.callback();
      }
    },
  };
}
