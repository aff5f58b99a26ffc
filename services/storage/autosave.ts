import type { Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';

const SAVE_DELAY_MS = 5 * SECOND_MS;

export interface Autosave {
  /** Resolves with whether the state is saved. After a failure it tries again by itself. */
  saveNow(): Promise<boolean>;
  /** Saves within a few seconds, or when the app leaves the foreground. */
  saveSoon(): void;
  start(): Unsubscribe;
}

/** `write` saves the state as it is when called. Requests made in one tick share one write. */
export function createAutosave(
  { adapters, stores, reportError }: ServiceContext,
  operation: string,
  write: () => Promise<void>,
): Autosave {
  let isStarted = false;
  let scheduledSave: Promise<boolean> | null = null;
  let cancelTimer: Unsubscribe | null = null;

  function clearTimer(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  async function save(): Promise<boolean> {
    scheduledSave = null;
    clearTimer();
    if (!isStarted) return false;
    try {
      await write();
      return true;
    } catch (error) {
      reportError(operation, error);
      saveSoon();
      return false;
    }
  }

  function saveNow(): Promise<boolean> {
    scheduledSave ??= Promise.resolve().then(save);
    return scheduledSave;
  }

  function saveSoon(): void {
    if (isStarted) cancelTimer ??= adapters.clock.setTimer(SAVE_DELAY_MS, () => void saveNow());
  }

  return {
    saveNow,
    saveSoon,
    start() {
      isStarted = true;
      const unsubscribe = stores.device.subscribe((current, previous) => {
        if (cancelTimer && previous.isForeground && !current.isForeground) void saveNow();
      });
      return () => {
        isStarted = false;
        clearTimer();
        unsubscribe();
      };
    },
  };
}
