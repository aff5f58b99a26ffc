import type { Unsubscribe } from '@/adapters';
import { hasElapsed } from '@/lib/elapsedTime';
import { SECOND_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';
import { isTransportFailure, RETRY_DELAY_MS } from './requests';

/** For a refusal that repeats. A single one can be a late write that used up the rate limit. */
const REFUSAL_RETRY_DELAY_MS = 5 * SECOND_MS;

/** One kind of write. It holds no queue: `getWrite` reads the newest value at the time of sending. */
export interface SenderJob {
  /** The write that is due now, or null. It must have no side effect until the write is called. */
  getWrite(): (() => Promise<void>) | null;
  onFailure?(error: unknown): void;
}

export interface Sender {
  /** Sends whatever is due, unless a retry is already scheduled. Never rejects. */
  flush(): Promise<void>;
  start(): Unsubscribe;
}

export type CreateSender = (job: SenderJob) => Sender;

class WriteWithdrawnError extends Error {}

/** Keeps at most one request of `job` in flight, and retries it in the foreground. */
export function createSender(
  context: ServiceContext,
  job: SenderJob,
  onRefusal: (error: unknown) => Promise<void>,
): Sender {
  const { adapters, stores } = context;
  let isStarted = false;
  let runningFlush: Promise<void> | null = null;
  let cancelRetryTimer: Unsubscribe | null = null;
  let attemptStartedAtMs = 0;
  let wasRefused = false;

  function cancelRetry(): void {
    cancelRetryTimer?.();
    cancelRetryTimer = null;
  }

  function retryNow(): void {
    cancelRetry();
    void flush();
  }

  /** Runs after sign-in, which can take long enough for the user to pause or leave. */
  function sendDueWrite(): Promise<void> {
    const write = isStarted && job.getWrite();
    if (!write) throw new WriteWithdrawnError();
    return write();
  }

  function computeRetryDelayMs(isRefusal: boolean): number {
    if (isRefusal && wasRefused) return REFUSAL_RETRY_DELAY_MS;
    // The delay only spaces out attempts, and one that timed out has waited already.
    return hasElapsed(RETRY_DELAY_MS, attemptStartedAtMs, adapters.clock.getNowMs())
      ? 0
      : RETRY_DELAY_MS;
  }

  async function handleFailure(error: unknown): Promise<void> {
    job.onFailure?.(error);
    const isRefusal = !isTransportFailure(error);
    const delayMs = computeRetryDelayMs(isRefusal);
    wasRefused = isRefusal;
    if (isRefusal) await onRefusal(error);
    if (isStarted && stores.device.getState().isForeground) {
      cancelRetryTimer = adapters.clock.setTimer(delayMs, retryNow);
    }
  }

  function isWriteDue(): boolean {
    // In the background the radio's state is not kept current, so it is not trusted there.
    const isRadioOff =
      stores.device.getState().isForeground && !stores.connection.getState().isRadioConnected;
    return isStarted && !isRadioOff && job.getWrite() !== null;
  }

  async function sendUntilIdle(): Promise<void> {
    try {
      do {
        attemptStartedAtMs = adapters.clock.getNowMs();
        await context.sendRequest(sendDueWrite);
        wasRefused = false;
      } while (isWriteDue());
    } catch (error) {
      if (!(error instanceof WriteWithdrawnError)) await handleFailure(error);
    } finally {
      runningFlush = null;
    }
  }

  function flush(): Promise<void> {
    if (!runningFlush && !cancelRetryTimer && isWriteDue()) runningFlush = sendUntilIdle();
    return runningFlush ?? Promise.resolve();
  }

  return {
    flush,

    start() {
      isStarted = true;
      const unsubscribeFromConnection = stores.connection.subscribe((current, previous) => {
        if (current.recoveryCount !== previous.recoveryCount) retryNow();
      });
      const unsubscribeFromDevice = stores.device.subscribe((current, previous) => {
        // A suspended timer would block the background task's flush.
        if (current.isForeground !== previous.isForeground) retryNow();
      });
      void flush();
      return () => {
        isStarted = false;
        cancelRetry();
        unsubscribeFromConnection();
        unsubscribeFromDevice();
      };
    },
  };
}
