import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  callableSchemas,
} from '@/packages/shared';

import { FUNCTION_OPTIONS } from './options';
import { ServerError } from './serverError';

type CallableHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  callerUid: string,
) => Promise<Omit<CallableResponse<Name>, 'serverTimeMs'>>;

/** Authenticates the caller, validates the request, and adds `serverTimeMs` to the response. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: CallableHandler<Name>,
): CallableFunction<unknown, Promise<CallableResponse<Name>>> {
  return onCall(FUNCTION_OPTIONS, async ({ auth, data }) => {
    if (!auth) throw new ServerError('unauthenticated');
    const request = callableSchemas[name].request.safeParse(data);
    if (!request.success) throw new ServerError('invalid-request');

    try {
      const response = await handler(request.data as CallableRequest<Name>, auth.uid);
      return { ...response, serverTimeMs: Date.now() } as CallableResponse<Name>;
    } catch (error) {
      if (error instanceof ServerError) throw error;
      logger.error(`Callable ${name} failed`, error);
      // The client SDK reports a network failure as `internal`, so a server fault needs another status.
      throw new HttpsError('unknown', `Callable ${name} failed`);
    }
  });
}
