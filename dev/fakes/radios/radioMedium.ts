import type { Unsubscribe } from '@/adapters';
import type { Coordinates } from '@/lib/model';

/**
 * A receiving phone polls and the transmitting phones reply, so an idle phone runs no timer and a
 * closed browser tab leaves no state behind. Every frame can be serialized as JSON.
 */
export type RadioFrame =
  | { type: 'scan-request'; scannerId: string }
  | { type: 'scan-response'; scannerId: string; serviceUuid: string; position: Coordinates }
  | { type: 'ranging-request'; sourceAddress: string; destinationAddress: string }
  | { type: 'ranging-response'; destinationAddress: string; position: Coordinates };

/** What simulated phones share in order to hear each other. */
export interface RadioMedium {
  send(frame: RadioFrame): void;
  subscribe(listener: (frame: RadioFrame) => void): Unsubscribe;
}

/** `remoteChannel` carries frames to and from other tabs or processes, without echoing them. */
export function createRadioMedium(remoteChannel?: RadioMedium): RadioMedium {
  const listeners = new Set<(frame: RadioFrame) => void>();

  function deliverFrame(frame: RadioFrame): void {
    for (const listener of [...listeners]) listener(frame);
  }

  remoteChannel?.subscribe(deliverFrame);

  return {
    send(frame) {
      deliverFrame(frame);
      remoteChannel?.send(frame);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
