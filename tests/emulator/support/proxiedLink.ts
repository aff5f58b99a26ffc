import { EMULATOR_PORTS } from '@/dev/emulators';

import { type ProxyMode, startLoopbackProxy } from './loopbackProxy';

/** One phone's path to the emulators: a proxy in front of each, all in the same mode. */
export interface ProxiedLink {
  ports: typeof EMULATOR_PORTS;
  setMode(mode: ProxyMode): void;
  getByteCount(): number;
  getHeldReplyCount(): number;
  releaseReplies(): void;
  close(): void;
}

export async function startProxiedLink(): Promise<ProxiedLink> {
  const auth = await startLoopbackProxy(EMULATOR_PORTS.auth);
  const firestore = await startLoopbackProxy(EMULATOR_PORTS.firestore);
  const functions = await startLoopbackProxy(EMULATOR_PORTS.functions);
  const proxies = [auth, firestore, functions];

  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    setMode: (mode) => proxies.forEach((proxy) => proxy.setMode(mode)),
    getByteCount: () => proxies.reduce((sum, proxy) => sum + proxy.getByteCount(), 0),
    getHeldReplyCount: () => proxies.reduce((sum, proxy) => sum + proxy.getHeldReplyCount(), 0),
    releaseReplies: () => proxies.forEach((proxy) => proxy.releaseReplies()),
    close: () => proxies.forEach((proxy) => proxy.close()),
  };
}
