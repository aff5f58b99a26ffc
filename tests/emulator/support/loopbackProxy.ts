import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** `hold` forwards requests and withholds their replies until `releaseReplies`. */
type ProxyMode = 'forward' | 'reset' | 'hold';

export interface LoopbackProxy {
  port: number;
  /** Applies to new connections. `reset` also closes the open ones. */
  setMode(mode: ProxyMode): void;
  getConnectionCount(): number;
  getHeldReplyCount(): number;
  releaseReplies(): void;
  close(): void;
}

/** A TCP proxy from a free port on 127.0.0.1 to `targetPort` on the same address. */
export async function startLoopbackProxy(targetPort: number): Promise<LoopbackProxy> {
  const sockets = new Set<Socket>();
  const heldReplies: (() => void)[] = [];
  let mode: ProxyMode = 'forward';
  let connectionCount = 0;

  const server = createServer((client) => {
    connectionCount += 1;
    if (mode === 'reset') return client.resetAndDestroy();

    const upstream = connect(targetPort, '127.0.0.1');
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => [client, upstream].forEach((side) => side.destroy()));
    }
    client.pipe(upstream);
    if (mode === 'forward') upstream.pipe(client);
    else upstream.once('readable', () => heldReplies.push(() => upstream.pipe(client)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeConnections(): void {
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'reset') closeConnections();
    },
    getConnectionCount: () => connectionCount,
    getHeldReplyCount: () => heldReplies.length,
    releaseReplies: () => heldReplies.splice(0).forEach((release) => release()),
    close() {
      closeConnections();
      server.close();
    },
  };
}
