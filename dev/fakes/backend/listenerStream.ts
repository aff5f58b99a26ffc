import type { Unsubscribe } from '@/adapters';
import { MINUTE_MS } from '@/packages/shared';

import { createEmitter } from '../emitter';
import { deferCallback } from '../promises';
import type { FakeServer } from './createFakeServer';
import type { NetworkLink } from './networkLink';

/** How long the Firestore SDK takes to notice by itself that the network is back. */
const STALL_RECOVERY_MS = MINUTE_MS;

/**
 * The connection that a process's listeners share. An outage stalls it without an error. It then
 * stays silent until `disconnect` and `connect` reopen it, or for a minute after the outage.
 */
export interface ListenerStream {
  /** Calls `deliverChanges` after subscribing and after each server change, unless stalled. */
  listen(deliverChanges: () => void): Unsubscribe;
  getListenerCount(): number;
  isEnabled(): boolean;
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  close(): void;
}

export function createListenerStream(server: FakeServer, link: NetworkLink): ListenerStream {
  const deliveries = createEmitter();
  let isEnabled = true;
  let isStalled = link.getMode() !== 'online';
  let isClosed = false;
  let cancelRecovery: Unsubscribe | null = null;

  function scheduleDelivery(): void {
    deferCallback(() => {
      if (isEnabled && !isStalled && !isClosed) deliveries.emit();
    });
  }

  function reopenStream(): void {
    cancelRecovery?.();
    isStalled = link.getMode() !== 'online';
    scheduleDelivery();
  }

  const unsubscribeFromServer = server.subscribe(scheduleDelivery);
  const unsubscribeFromLink = link.subscribe((mode) => {
    cancelRecovery?.();
    if (mode === 'online') cancelRecovery = server.clock.setTimer(STALL_RECOVERY_MS, reopenStream);
    else isStalled = true;
  });

  return {
    listen(deliverChanges) {
      // The SDK opens its stream for the first listener.
      if (deliveries.getListenerCount() === 0) reopenStream();
      else scheduleDelivery();
      return deliveries.subscribe(deliverChanges);
    },
    getListenerCount: deliveries.getListenerCount,
    isEnabled: () => isEnabled,
    async connect() {
      if (isEnabled) return;
      isEnabled = true;
      reopenStream();
    },
    async disconnect() {
      isEnabled = false;
    },
    close() {
      isClosed = true;
      cancelRecovery?.();
      unsubscribeFromServer();
      unsubscribeFromLink();
    },
  };
}
