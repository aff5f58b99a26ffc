import type { Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import type { ServiceContext } from '../context';
import { combineSubscriptions, runWhile } from '../runWhile';
import type { Connection } from './connection';
import { RETRY_DELAY_MS } from './requests';

const MAX_SILENCE_MS = 30 * SECOND_MS;

/**
 * In the foreground, calls `probe` at once, shortly after any failed request, and after 30 s
 * without a reply. The first reply also syncs the clock.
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

    function scheduleProbe(delayMs: number): void {
      cancelTimer?.();
      cancelTimer = adapters.clock.setTimer(delayMs, () => void sendProbe());
    }

    async function sendProbe(): Promise<void> {
      const hasReply = await probe();
      if (hasReply) needsReply = false;
      if (isActive) scheduleProbe(hasReply ? MAX_SILENCE_MS : RETRY_DELAY_MS);
    }

    const unsubscribe = combineSubscriptions([
      connection.subscribeToOutcomes((hasReply) => {
        if (!needsReply) scheduleProbe(hasReply ? MAX_SILENCE_MS : RETRY_DELAY_MS);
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

  return runWhile(
    [stores.device, stores.connection],
    () => stores.device.getState().isForeground && stores.connection.getState().isRadioConnected,
    probeUntilStopped,
  );
}
