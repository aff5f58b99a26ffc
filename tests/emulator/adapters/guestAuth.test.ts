import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createEmulatorBackend, EMULATOR_PORTS, type EmulatorBackend } from '@/dev/emulators';
import { HOUR_MS, MINUTE_MS } from '@/packages/shared';

import { clearTimersAfterAll } from '../support/clearTimersAfterAll';
import { generateId } from '../support/generateId';
import { type LoopbackProxy, startLoopbackProxy } from '../support/loopbackProxy';
import { waitUntil } from '../support/waitUntil';

let appName: string;
let proxy: LoopbackProxy;
let backend: EmulatorBackend;

function connectBackend(authPort = proxy.port): void {
  backend = createEmulatorBackend({ appName, ports: { auth: authPort } });
}

async function restartBackend(): Promise<void> {
  await backend.dispose();
  connectBackend();
}

beforeEach(async () => {
  appName = generateId();
  proxy = await startLoopbackProxy(EMULATOR_PORTS.auth);
  connectBackend();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await backend.dispose();
  proxy.close();
});

clearTimersAfterAll();

it('signs up once for concurrent calls', async () => {
  proxy.setMode('hold');
  const attempts = [backend.auth.signIn(), backend.auth.signIn(), backend.auth.signIn()];
  await waitUntil(() => expect(proxy.getHeldReplyCount()).toBeGreaterThan(0));
  expect(proxy.getConnectionCount()).toBe(1);

  proxy.setMode('forward');
  proxy.releaseReplies();
  expect(new Set(await Promise.all(attempts)).size).toBe(1);
});

it('restores the account after a restart', async () => {
  const uid = await backend.auth.signIn();
  await restartBackend();
  expect(await backend.auth.signIn()).toBe(uid);
});

it('keeps the saved account when Auth is unreachable at start-up', async () => {
  const uid = await backend.auth.signIn();
  proxy.setMode('reset');
  await restartBackend();
  expect(await backend.auth.signIn()).toBe(uid);
});

it('creates a new account after signOut', async () => {
  const uid = await backend.auth.signIn();
  await backend.auth.signOut();
  expect(await backend.auth.signIn()).not.toBe(uid);
});

it('fails with no-connection, and signs up once the network is back', async () => {
  proxy.setMode('reset');
  await expect(backend.auth.signIn()).rejects.toMatchObject({ code: 'no-connection' });
  proxy.setMode('forward');
  expect(await backend.auth.signIn()).toEqual(expect.any(String));
});

it('signs up past a hung attempt, whose late reply does not replace the account', async () => {
  proxy.setMode('hold');
  const hungAttempt = backend.auth.signIn();
  await waitUntil(() => expect(proxy.getHeldReplyCount()).toBe(1));

  proxy.setMode('forward');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + MINUTE_MS);
  const uid = await backend.auth.signIn();
  proxy.releaseReplies();

  expect(await hungAttempt).toBe(uid);
  expect(await backend.auth.signIn()).toBe(uid);
});

it('reports the sign-up quota', async () => {
  // The emulator has no quota, so a stand-in sends the documented error code.
  const body = { error: { code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } };
  const server = createServer((_request, response) => {
    response.writeHead(400, { Connection: 'close' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await backend.dispose();
  connectBackend((server.address() as AddressInfo).port);

  const attempt = backend.auth.signIn().finally(() => server.close());
  await expect(attempt).rejects.toMatchObject({ code: 'sign-up-quota' });
});

it('fails requests with no-connection when an expired token cannot be refreshed', async () => {
  const uid = await backend.auth.signIn();
  proxy.setMode('reset');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS);

  const call = backend.callables.call('getMembershipStatus', { crewId: null });
  await expect(call).rejects.toMatchObject({ code: 'no-connection' });
  const write = backend.crewWriter.writeLocation({ crewId: generateId(), uid }, Uint8Array.of(1));
  await expect(write).rejects.toMatchObject({ code: 'no-connection' });
});
