import type { Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';
import { combineSubscriptions, runWhile } from '../runWhile';
import type { Connection } from './connection';
import { RETRY_DELAY_MS } from './requests';

const MAX_SILENCE_MS = 30 * SECOND_MS;

/**
 * In the foreground, calls `probe` at once, shortly after any failed request, and after 30 s
 * without a reply, even if the radio is reported to be off. The first reply also syncs the clock.
 */
export function startProbing(
  { adapters, stores }: ServiceContext,
  connection: Connection,
  probe: () => Promise<boolean>,
): Unsubscribe {
  function probeUntilStopped(): Unsubscribe {
    let isActive = true;
    let needsReply = true;
    let cancelTimer: Unsubscribe | undefined;

    function getProbeDelayMs(hasReply: boolean): number {
      const shouldRetry = !hasReply && stores.connection.getState().isRadioConnected;
      return shouldRetry ? RETRY_DELAY_MS : MAX_SILENCE_MS;
    }

    function scheduleProbe(delayMs: number): void {
      cancelTimer?.();
      cancelTimer = adapters.clock.setTimer(delayMs, () => void sendProbe());
    }

    async function sendProbe(): Promise<void> {
      const hasReply = await probe();
      if (hasReply) needsReply = false;
      if (isActive) scheduleProbe(getProbeDelayMs(hasReply));
    }

    const unsubscribe = combineSubscriptions([
      connection.subscribeToOutcomes((hasReply) => {
        if (!needsReply) scheduleProbe(getProbeDelayMs(hasReply));
      }),
      stores.connection.subscribe((current, previous) => {
        if (current.isRadioConnected && !previous.isRadioConnected) void sendProbe();
      }),
      stores.time.subscribe((current, previous) => {
        // The clock was set back: without a new offset, friends would ignore each fix as an old one.
        if (current.correctedNowMs >= previous.correctedNowMs) return;
        needsReply = true;
        scheduleProbe(0);
      }),
    ]);
    void sendProbe();

    return () => {
      isActive = false;
      unsubscribe();
      cancelTimer?.();
    };
  }

  return runWhile([stores.device], () => stores.device.getState().isForeground, probeUntilStopped);
}
