import type { Clock, CrewWriter, Unsubscribe } from '@/adapters';
import { AppError } from '@/lib/appError';
import { type CallableName, SECOND_MS } from '@/packages/shared';

import { createEmitter } from '../emitter';
import { createPendingPromise } from '../promises';

/** Longer than the services' request timeout. */
const DEFAULT_DELAY_MS = 15 * SECOND_MS;

/**
 * - `failing`: a request rejects at once with `no-connection` and never reaches the server.
 * - `hanging`: it never reaches the server and never settles.
 * - `delayed`: it reaches the server, and settles, after the delay.
 * - `reply-lost`: it reaches the server at once and never settles.
 *
 * Listeners deliver only while `online`.
 */
export type LinkMode = 'online' | 'failing' | 'hanging' | 'delayed' | 'reply-lost';

type RequestName = CallableName | keyof CrewWriter | 'signIn' | 'pollNotifications';

interface SentRequest {
  name: RequestName;
  /** The callable's request, the `CrewWrite` or the notification query. */
  body: unknown;
  /** In true time. */
  sentAtMs: number;
  mode: LinkMode;
}

/** The path between one phone and the server, which is independent of what the radio reports. */
export interface NetworkLink {
  /** Every request that the phone sent, delivered or not, oldest first. */
  requests: SentRequest[];
  getMode(): LinkMode;
  /** Applies to requests sent from now on. `delayMs` is for the mode `delayed`. */
  setMode(mode: LinkMode, delayMs?: number): void;
  subscribe(onModeChange: (mode: LinkMode) => void): Unsubscribe;
  /** Runs `handleOnServer` if and when the request arrives. */
  send<Result>(
    name: RequestName,
    body: unknown,
    handleOnServer: () => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createNetworkLink(clock: Clock): NetworkLink {
  const modeChanges = createEmitter<LinkMode>();
  const requests: SentRequest[] = [];
  let mode: LinkMode = 'online';
  let delayMs = DEFAULT_DELAY_MS;

  return {
    requests,
    getMode: () => mode,
    setMode(nextMode, nextDelayMs = DEFAULT_DELAY_MS) {
      delayMs = nextDelayMs;
      if (nextMode === mode) return;
      mode = nextMode;
      modeChanges.emit(mode);
    },
    subscribe: modeChanges.subscribe,
    send(name, body, handleOnServer) {
      requests.push({ name, body, sentAtMs: clock.getNowMs(), mode });
      switch (mode) {
        case 'online':
          return Promise.resolve().then(handleOnServer);
        case 'failing':
          return Promise.reject(new AppError('no-connection'));
        case 'hanging':
          return createPendingPromise();
        case 'delayed':
          return new Promise<void>((resolve) => clock.setTimer(delayMs, resolve)).then(
            handleOnServer,
          );
        case 'reply-lost':
          return Promise.resolve()
            .then(handleOnServer)
            .then(createPendingPromise, createPendingPromise);
      }
    },
  };
}
