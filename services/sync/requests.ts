import type { Adapters } from '@/adapters';
import { AppError } from '@/lib/appError';
import {
  SECOND_MS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@/packages/shared';
import type { Stores } from '@/stores/createStores';

import { applyTimeout } from '../concurrency';
import type { TimeService } from '../time';
import type { Connection } from './connection';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Allows for a function's cold start. */
const ACTION_TIMEOUT_MS = 20 * SECOND_MS;
export const RETRY_DELAY_MS = 1.5 * SECOND_MS;

export interface Requests {
  sendRequest<Result>(request: () => Promise<Result>, timeoutMs?: number): Promise<Result>;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    timeoutMs?: number,
  ): Promise<CallableResponse<Name>>;
}

/** True if `error` leaves open whether the request reached the server. */
export function isTransportFailure(error: unknown): boolean {
  return error instanceof AppError && error.code === 'no-connection';
}

export function createRequests(
  { auth, callables, clock }: Adapters,
  stores: Stores,
  connection: Connection,
  time: TimeService,
): Requests {
  async function signIn(): Promise<void> {
    const signedInUid = await auth.signIn();
    if (signedInUid !== stores.connection.getState().signedInUid) {
      stores.connection.setState({ signedInUid });
    }
  }

  async function sendRequest<Result>(
    request: () => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const recordOutcome = connection.trackRequest();
    let timeoutError: AppError | null = null;

    async function signInAndSend(): Promise<Result> {
      await signIn();
      // The caller has been told that the request failed, so it must not start now.
      if (timeoutError) throw timeoutError;
      return request();
    }

    try {
      const result = await applyTimeout(signInAndSend(), clock, timeoutMs, () => {
        timeoutError = new AppError('no-connection');
        return timeoutError;
      });
      recordOutcome(true);
      return result;
    } catch (error) {
      if (error instanceof AppError) recordOutcome(!isTransportFailure(error));
      throw error;
    }
  }

  return {
    sendRequest,

    async callFunction(name, request, timeoutMs = ACTION_TIMEOUT_MS) {
      let sentAtMs = 0;
      const response = await sendRequest(() => {
        sentAtMs = clock.getNowMs();
        return callables.call(name, request);
      }, timeoutMs);
      const { serverTimeMs } = response;
      time.recordClockSample({ sentAtMs, receivedAtMs: clock.getNowMs(), serverTimeMs });
      return response;
    },
  };
}
