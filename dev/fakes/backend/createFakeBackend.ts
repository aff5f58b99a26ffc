import type {
  BackendAdapters,
  Callables,
  CrewNotification,
  CrewWriter,
  GuestAuth,
  NotificationQuery,
  Notifier,
} from '@/adapters';
import { AppError } from '@/lib/appError';

import { createEmitter } from '../emitter';
import { createPendingPromise } from '../promises';
import type { FakeServer } from './createFakeServer';
import type { CrewWrite } from './crewWrites';
import { createFakeCrewListeners } from './fakeCrewListeners';
import { createListenerStream, type ListenerStream } from './listenerStream';
import type { NetworkLink } from './networkLink';

/** What the Auth SDK saves on the phone. Set `uid` to null before a restart to lose the account. */
export interface SavedAccount {
  uid: string | null;
}

export interface FakeBackend {
  adapters: BackendAdapters;
  stream: ListenerStream;
  /** Ends the process's connections. A request in flight can still land, but never settles. */
  terminate(): void;
}

/** The backend adapters of one app process. */
export function createFakeBackend(
  server: FakeServer,
  link: NetworkLink,
  account: SavedAccount,
): FakeBackend {
  const stream = createListenerStream(server, link);
  const messages = createEmitter<CrewNotification>();
  let signedInUid: string | null = null;
  let isTerminated = false;

  const sendRequest: NetworkLink['send'] = (name, body, handleOnServer) => {
    if (isTerminated) return createPendingPromise();
    return link
      .send(name, body, handleOnServer)
      .finally(() => (isTerminated ? createPendingPromise() : undefined));
  };

  function restoreOrCreateAccount(): string {
    const { uid } = account;
    return uid !== null && server.database.accountUids.has(uid) ? uid : server.signUp();
  }

  const auth: GuestAuth = {
    async signIn() {
      // The SDK keeps the saved account when its start-up request fails, but waits if it hangs.
      if (link.getMode() === 'failing') signedInUid ??= account.uid;
      if (signedInUid === null) {
        const uid = await sendRequest('signIn', null, restoreOrCreateAccount);
        signedInUid ??= uid;
        account.uid = signedInUid;
      }
      return signedInUid;
    },
    async signOut() {
      signedInUid = null;
      account.uid = null;
    },
  };

  // Each request carries the uid that was signed in when it was sent.
  const callables: Callables = {
    call(name, request) {
      const callerUid = signedInUid;
      return sendRequest(name, request, () => server.call(name, request, callerUid));
    },
  };

  function sendWrite(write: CrewWrite): Promise<void> {
    const callerUid = signedInUid;
    return sendRequest(write.name, write, () => server.write(write, callerUid));
  }

  const crewWriter: CrewWriter = {
    writeLocation: ({ crewId, uid }, envelope) =>
      sendWrite({ name: 'writeLocation', crewId, uid, envelope }),
    writeSharingState: ({ crewId, uid }, state, revision) =>
      sendWrite({ name: 'writeSharingState', crewId, uid, state, revision }),
    writeDisplayName: ({ crewId, uid }, envelope) =>
      sendWrite({ name: 'writeDisplayName', crewId, uid, envelope }),
    writeMeetingPoint: ({ crewId, uid }, envelope) =>
      sendWrite({ name: 'writeMeetingPoint', crewId, uid, envelope }),
    deleteMeetingPoint: ({ crewId, uid }) => sendWrite({ name: 'deleteMeetingPoint', crewId, uid }),
    writeArrival: ({ crewId, uid }, arrival) =>
      sendWrite({ name: 'writeArrival', crewId, uid, arrival }),
    writeRangingSession: ({ crewId, uid }, peerUid, envelope) =>
      sendWrite({ name: 'writeRangingSession', crewId, uid, peerUid, envelope }),
    deleteRangingSession: ({ crewId, uid }) =>
      sendWrite({ name: 'deleteRangingSession', crewId, uid }),
  };

  /** Null unless the signed-in account may read the crew. */
  function readNotifications({ crewId, afterMs }: NotificationQuery): CrewNotification[] | null {
    const notifications = server.readCrew(crewId, signedInUid)?.notifications;
    return notifications?.filter(({ createdAtMs }) => createdAtMs > afterMs) ?? null;
  }

  const notifier: Notifier = {
    register({ crewId, afterMs }) {
      let deliveredUntilMs = afterMs;
      return stream.listen(() => {
        for (const notification of readNotifications({ crewId, afterMs: deliveredUntilMs }) ?? []) {
          deliveredUntilMs = notification.createdAtMs;
          messages.emit(notification);
        }
      });
    },
    async poll(query) {
      const notifications = await sendRequest('pollNotifications', query, () =>
        readNotifications(query),
      );
      if (!notifications) throw new AppError('refused');
      notifications.forEach(messages.emit);
    },
    onMessage: messages.subscribe,
  };

  return {
    adapters: {
      auth,
      callables,
      crewWriter,
      crewListeners: createFakeCrewListeners(stream, (id) => server.readCrew(id, signedInUid)),
      notifier,
      placeSearch: {
        searchPlaces: async (query) => (await callables.call('searchPlaces', { query })).places,
      },
    },
    stream,
    terminate() {
      isTerminated = true;
      stream.close();
    },
  };
}
