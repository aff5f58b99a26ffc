import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** TCP's initial and minimum retransmission timeout (RFC 6298). It doubles with each attempt. */
const RETRANSMISSION_TIMEOUT_MS = 1000;

/**
 * - `reset` resets open and new connections.
 * - `hold` forwards requests and withholds their replies until `releaseReplies`.
 * - `drop` passes nothing and reports nothing. As in TCP, the dropped bytes are retransmitted with
 *   exponential backoff, so they arrive at the first retransmission after the mode has ended.
 * - `drop-then-reset` is `drop` on a path that loses its connection state, as a NAT can: that
 *   retransmission is answered with a reset, and the bytes never arrive.
 */
export type ProxyMode = 'forward' | 'reset' | 'hold' | 'drop' | 'drop-then-reset';

export interface LoopbackProxy {
  port: number;
  setMode(mode: ProxyMode): void;
  getConnectionCount(): number;
  getHeldReplyCount(): number;
  /** TCP payload in both directions. */
  getByteCount(): number;
  releaseReplies(): void;
  close(): void;
}

/** A TCP proxy from a free port on 127.0.0.1 to `targetPort` on the same address. */
export async function startLoopbackProxy(targetPort: number): Promise<LoopbackProxy> {
  const connectionResets = new Set<() => void>();
  const heldReplies: (() => void)[] = [];
  let mode: ProxyMode = 'forward';
  let connectionCount = 0;
  let byteCount = 0;

  function isDropping(): boolean {
    return mode === 'drop' || mode === 'drop-then-reset';
  }

  function scheduleRetransmission(onArrival: () => void, delayMs: number): void {
    setTimeout(() => {
      if (isDropping()) scheduleRetransmission(onArrival, delayMs * 2);
      else onArrival();
    }, delayMs).unref();
  }

  /** Returns a function that runs one direction's deliveries in order, as the mode permits. */
  function createDeliveryQueue(
    direction: 'request' | 'reply',
    resetConnection: () => void,
  ): (deliver: () => void) => void {
    const deliveries: (() => void)[] = [];
    const flushDeliveries = (): void => deliveries.splice(0).forEach((deliver) => deliver());

    return (deliver) => {
      const isBlocked = deliveries.length > 0;
      deliveries.push(deliver);
      if (isBlocked) return;
      if (isDropping()) {
        const onArrival = mode === 'drop' ? flushDeliveries : resetConnection;
        scheduleRetransmission(onArrival, RETRANSMISSION_TIMEOUT_MS);
      } else if (mode === 'hold' && direction === 'reply') heldReplies.push(flushDeliveries);
      else flushDeliveries();
    };
  }

  function relayConnection(client: Socket): void {
    let upstream: Socket | undefined;
    const enqueueRequest = createDeliveryQueue('request', resetConnection);
    const enqueueReply = createDeliveryQueue('reply', resetConnection);

    function resetConnection(): void {
      connectionResets.delete(resetConnection);
      if (!client.destroyed) client.resetAndDestroy();
      upstream?.destroy();
    }

    function connectUpstream(): Socket {
      return connect({ port: targetPort, host: '127.0.0.1', noDelay: true })
        .on('error', resetConnection)
        .on('end', () => enqueueReply(() => client.end()))
        .on('data', (chunk) => {
          byteCount += chunk.length;
          enqueueReply(() => client.write(chunk));
        });
    }

    connectionResets.add(resetConnection);
    client
      .on('error', resetConnection)
      .on('close', () => enqueueRequest(resetConnection))
      .on('data', (chunk) => {
        byteCount += chunk.length;
        enqueueRequest(() => {
          // The first delivery stands for the handshake, which a closed client does not complete.
          if (!client.destroyed) upstream ??= connectUpstream();
          upstream?.write(chunk);
        });
      });
  }

  function resetConnections(): void {
    connectionResets.forEach((resetConnection) => resetConnection());
  }

  const server = createServer({ noDelay: true }, (client) => {
    connectionCount += 1;
    if (mode === 'reset') client.resetAndDestroy();
    else relayConnection(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'reset') resetConnections();
    },
    getConnectionCount: () => connectionCount,
    getHeldReplyCount: () => heldReplies.length,
    getByteCount: () => byteCount,
    releaseReplies: () => heldReplies.splice(0).forEach((release) => release()),
    close() {
      resetConnections();
      server.close();
    },
  };
}
