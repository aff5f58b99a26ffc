import type { Unsubscribe } from '@/adapters';
import { AppError } from '@/lib/appError';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  callableSchemas,
} from '@/packages/shared';

import { createEmitter } from '../emitter';
import { createFakePlaceSearch, type FakePlaceSearch } from '../fakePlaceSearch';
import { createManualClock, type ManualClock } from '../manualClock';
import { createCallableHandlers } from './callableHandlers';
import { applyCrewWrite, type CrewWrite } from './crewWrites';
import { createDatabase, type CrewRecord, type Database } from './database';

type AcceptedWrite = CrewWrite & { atMs: number };

/** Auth, Firestore and Functions for any number of phones. A `callerUid` of null is signed out. */
export interface FakeServer {
  /** The true time. */
  clock: ManualClock;
  /** After changing it directly, call `notifyListeners`. */
  database: Database;
  /** Every write that passed the rules, oldest first. */
  acceptedWrites: AcceptedWrite[];
  /** Answers the `searchPlaces` callable. */
  placeSearch: FakePlaceSearch;
  setSignUpQuotaExceeded(isExceeded: boolean): void;
  signUp(): string;
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    callerUid: string | null,
  ): Promise<CallableResponse<Name>>;
  write(write: CrewWrite, callerUid: string | null): void;
  /** Null unless `callerUid` is a member. */
  readCrew(crewId: string, callerUid: string | null): CrewRecord | null;
  subscribe(onChange: () => void): Unsubscribe;
  notifyListeners(): void;
}

export function createFakeServer(clock: ManualClock = createManualClock()): FakeServer {
  const database = createDatabase(clock);
  const placeSearch = createFakePlaceSearch();
  const handlers = createCallableHandlers(database, placeSearch);
  const changes = createEmitter();
  const acceptedWrites: AcceptedWrite[] = [];
  let isSignUpQuotaExceeded = false;

  return {
    clock,
    database,
    acceptedWrites,
    placeSearch,
    setSignUpQuotaExceeded(isExceeded) {
      isSignUpQuotaExceeded = isExceeded;
    },
    signUp() {
      if (isSignUpQuotaExceeded) throw new AppError('sign-up-quota');
      const uid = database.generateId();
      database.accountUids.add(uid);
      return uid;
    },
    async call(name, request, callerUid) {
      if (callerUid === null) throw new AppError('unauthenticated');
      if (!callableSchemas[name].request.safeParse(request).success) {
        throw new AppError('invalid-request');
      }
      const response = await handlers[name](request, callerUid);
      changes.emit();
      return { ...response, serverTimeMs: clock.getNowMs() } as CallableResponse<typeof name>;
    },
    write(write, callerUid) {
      applyCrewWrite(database, write, callerUid);
      acceptedWrites.push({ ...write, atMs: clock.getNowMs() });
      changes.emit();
    },
    readCrew(crewId, callerUid) {
      const crew = database.crews.get(crewId);
      return callerUid !== null && crew?.members.has(callerUid) ? crew : null;
    },
    subscribe: changes.subscribe,
    notifyListeners: changes.emit,
  };
}
