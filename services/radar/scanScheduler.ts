import type { Advertisement, BluetoothRadio, Clock, Unsubscribe } from '@/adapters';
import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

/** Android silently ignores a sixth scan start within 30 s. The extra second is a margin. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31 * SECOND_MS;
/** Android degrades a scan that has run for 30 minutes. */
const RESTART_INTERVAL_MS = 25 * MINUTE_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

interface ScanObserver {
  onStart(): void;
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: unknown): void;
}

export interface ScanScheduler {
  /** Keeps a scan running: it delays, restarts and retries within the platform's limits. */
  startScan(observer: ScanObserver): Unsubscribe;
}

export function createScanScheduler(bluetooth: BluetoothRadio, clock: Clock): ScanScheduler {
  let startTimesMs: number[] = [];

  function getStartDelayMs(): number {
    const nowMs = clock.getNowMs();
    startTimesMs = startTimesMs.filter(
      (startMs) => startMs <= nowMs && nowMs - startMs < START_WINDOW_MS,
    );
    if (startTimesMs.length < MAX_STARTS_PER_WINDOW) return 0;
    return Math.min(...startTimesMs) + START_WINDOW_MS - nowMs;
  }

  function startScan(observer: ScanObserver): Unsubscribe {
    let stopRadio: Unsubscribe | null = null;
    let cancelTimer: Unsubscribe | null = null;

    function stopScan(): void {
      cancelTimer?.();
      stopRadio?.();
      stopRadio = null;
    }

    function restartScan(): void {
      stopScan();
      const delayMs = getStartDelayMs();
      cancelTimer = clock.setTimer(delayMs > 0 ? delayMs : RESTART_INTERVAL_MS, restartScan);
      if (delayMs > 0) return;
      startTimesMs.push(clock.getNowMs());
      observer.onStart();
      stopRadio = bluetooth.scan(observer.onAdvertisement, handleError);
    }

    function handleError(error: unknown): void {
      stopScan();
      cancelTimer = clock.setTimer(RETRY_DELAY_MS, restartScan);
      observer.onError(error);
    }

    restartScan();
    return stopScan;
  }

  return { startScan };
}
