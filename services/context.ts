import type { Adapters, MemberRef } from '@/adapters';
import { AppError } from '@/lib/appError';
import type { CallableName, CallableRequest, CallableResponse } from '@/packages/shared';
import type { Stores } from '@/stores/createStores';

/** The active membership with its secret. The key is in no store, so no screen can read it. */
export interface CrewCredentials extends MemberRef {
  crewKey: Uint8Array;
}

/** What every service is built from. */
export interface ServiceContext {
  adapters: Adapters;
  stores: Stores;
  /** Null unless the session's status is `in-crew`. Its identity changes with each membership. */
  getCredentials(): CrewCredentials | null;
  getCorrectedNowMs(): number;
  /** Signs in, runs `request` with the timeout, and updates the connection store from the outcome. */
  sendRequest<Result>(request: () => Promise<Result>): Promise<Result>;
  /** `sendRequest` for a callable that the user waits for. It also measures the clock offset. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
  reportError(operation: string, error: unknown): void;
}

export function requireCredentials(context: ServiceContext): CrewCredentials {
  const credentials = context.getCredentials();
  if (!credentials) throw new AppError('not-member');
  return credentials;
}
