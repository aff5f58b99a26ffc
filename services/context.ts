import type { Adapters, MemberRef } from '@/adapters';
import type { Stores } from '@/stores/createStores';

/** The active membership with its secret. The key is in no store, so no screen can read it. */
export interface CrewCredentials extends MemberRef {
  crewKey: Uint8Array;
}

/** What every service is built from. */
export interface ServiceContext {
  adapters: Adapters;
  stores: Stores;
  /** Null unless the session's status is `in-crew`. */
  getCredentials(): CrewCredentials | null;
  getCorrectedNowMs(): number;
  /** Signs in, runs `request` with the timeout, and updates the connection store from the outcome. */
  sendRequest<Result>(request: () => Promise<Result>): Promise<Result>;
  reportError(operation: string, error: unknown): void;
}
