import type { Clock, Unsubscribe } from '@/adapters';

interface Observable {
  subscribe(listener: () => void): Unsubscribe;
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` now, and after each change of any of `stores`. */
export function observeStores(stores: Observable[], listener: () => void): Unsubscribe {
  const unsubscribe = combineSubscriptions(stores.map((store) => store.subscribe(listener)));
  listener();
  return unsubscribe;
}

/**
 * Keeps one run of `start` active while `getKey` returns a truthy value, and restarts it when that
 * value changes. `start` may change the stores.
 */
export function runWhile<Key>(
  stores: Observable[],
  getKey: () => Key,
  start: (key: NonNullable<Key>) => Unsubscribe,
): Unsubscribe {
  let activeKey: Key | undefined;
  let stopRun: Unsubscribe | undefined;
  let isReconciling = false;

  const unsubscribe = observeStores(stores, () => {
    if (isReconciling) return;
    isReconciling = true;
    try {
      for (let key = getKey(); key !== activeKey; key = getKey()) {
        stopRun?.();
        stopRun = undefined;
        activeKey = key;
        if (key) stopRun = start(key);
      }
    } finally {
      isReconciling = false;
    }
  });

  return () => {
    unsubscribe();
    stopRun?.();
  };
}

/** Calls `callback` every `intervalMs`, first after one interval. */
export function repeatEvery(clock: Clock, intervalMs: number, callback: () => void): Unsubscribe {
  function handleTimer(): void {
    cancelTimer = clock.setTimer(intervalMs, handleTimer);
    callback();
  }
  let cancelTimer = clock.setTimer(intervalMs, handleTimer);
  return () => cancelTimer();
}
