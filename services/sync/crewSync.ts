import type { MemberDocument, Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import { createTaskQueue } from '../concurrency';
import type { CrewCredentials, ServiceContext } from '../context';
import type { MembershipCheck } from '../crew/membershipCheck';
import type { Notifications } from '../crew/notifications';
import { runWhile } from '../runWhile';
import type { TimeService } from '../time';
import { createCrewObserver } from './crewObserver';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

interface Dependencies {
  membershipCheck: MembershipCheck;
  notifications: Notifications;
  time: TimeService;
}

/** Runs the crew's listeners while the app is in the foreground and signed in. */
export function startCrewSync(
  context: ServiceContext,
  { membershipCheck, notifications, time }: Dependencies,
): Unsubscribe {
  const { adapters, stores } = context;
  const { crewListeners } = adapters;
  const enqueue = createTaskQueue();

  function setConnected(isConnected: boolean): void {
    enqueue(() => (isConnected ? crewListeners.connect() : crewListeners.disconnect())).catch(
      (error: unknown) => context.reportError('switch-listener-network', error),
    );
  }

  /** A revision that this phone doesn't know means that its profile missed a save. */
  function adoptSharingRevision({ sharingRevision }: MemberDocument): void {
    if (sharingRevision > stores.profile.getState().sharingRevision) {
      stores.profile.setState({ sharingRevision, acknowledgedSharingState: null });
    }
  }

  function observeCrew(credentials: CrewCredentials, onAccessLost: () => void): Unsubscribe {
    let stopNotifications: Unsubscribe | undefined;
    const observer = createCrewObserver(context, credentials, {
      onServerTimestamp: time.recordServerTimestamp,
      onAccessLost,
      onMembersSynced(ownDocument) {
        adoptSharingRevision(ownDocument);
        // Only now can a notification name a member who has just joined.
        stopNotifications ??= notifications.listen(credentials.crewId);
      },
    });
    const stopObserving = crewListeners.observeCrew(credentials, observer);
    return () => {
      stopObserving();
      stopNotifications?.();
    };
  }

  function syncCrew(credentials: CrewCredentials): Unsubscribe {
    let cancelResubscribe: Unsubscribe | null = null;

    // A failed listener has ended. If the check finds the membership intact, a new one takes over.
    function handleAccessLost(): void {
      cancelResubscribe ??= adapters.clock.setTimer(RESUBSCRIBE_DELAY_MS, () => {
        cancelResubscribe = null;
        stopObserving();
        stopObserving = observeCrew(credentials, handleAccessLost);
      });
      void membershipCheck.checkMembership();
    }

    setConnected(true);
    let stopObserving = observeCrew(credentials, handleAccessLost);
    // After an outage a stalled stream takes a minute to notice; a new one takes a moment.
    const unsubscribe = stores.connection.subscribe((current, previous) => {
      if (current.recoveryCount === previous.recoveryCount) return;
      setConnected(false);
      setConnected(true);
    });

    return () => {
      unsubscribe();
      cancelResubscribe?.();
      stopObserving();
      setConnected(false);
    };
  }

  function getCredentialsToSync(): CrewCredentials | null {
    const credentials = context.getCredentials();
    const isSignedIn = credentials?.uid === stores.connection.getState().signedInUid;
    return isSignedIn && stores.device.getState().isForeground ? credentials : null;
  }

  return runWhile(
    [stores.session, stores.profile, stores.device, stores.connection],
    getCredentialsToSync,
    syncCrew,
  );
}
