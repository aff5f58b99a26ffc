import type { Adapters } from '@/adapters';
import { getErrorCode } from '@/lib/appError';
import { createStores } from '@/stores/createStores';

import type { ServiceContext } from './context';
import { createMembershipCheck, type MembershipCheck } from './crew/membershipCheck';
import { createSession, type Session } from './crew/session';
import { buildCrashReport } from './errorReporting';
import { createRecords, type Records } from './storage/records';
import { createConnection, type Connection } from './sync/connection';
import { createRequests } from './sync/requests';
import { createSender, type CreateSender } from './sync/sender';
import { createTimeService, type TimeService } from './time';

/** Storage, time and requests: what the feature services are built on. */
export interface Core {
  context: ServiceContext;
  connection: Connection;
  membershipCheck: MembershipCheck;
  records: Records;
  session: Session;
  time: TimeService;
  createSender: CreateSender;
}

export function createCore(adapters: Adapters): Core {
  const stores = createStores();
  const records = createRecords(adapters);
  const time = createTimeService(adapters.clock, stores);
  const connection = createConnection(adapters.network, stores);
  const requests = createRequests(adapters, stores, connection, time);

  const context: ServiceContext = {
    adapters,
    stores,
    getCredentials: () => session.getCredentials(),
    getCorrectedNowMs: time.getCorrectedNowMs,
    sendRequest: requests.sendRequest,
    callFunction: requests.callFunction,
    reportError: (operation, error) =>
      adapters.crashReporter.report(buildCrashReport(operation, error)),
  };
  const session = createSession(context, records);
  const membershipCheck = createMembershipCheck(context, requests, session);

  async function handleRefusal(error: unknown): Promise<void> {
    if (getErrorCode(error) === 'unknown') context.reportError('send-write', error);
    else await membershipCheck.checkMembership();
  }

  return {
    context,
    connection,
    membershipCheck,
    records,
    session,
    time,
    createSender: (job) => createSender(context, job, handleRefusal),
  };
}
