import type { RawFix, Unsubscribe } from '@/adapters';
import { hasElapsed } from '@/lib/elapsedTime';
import { getBackgroundIntervalMs } from '@/lib/publishPolicy';
import { SECOND_MS } from '@/packages/shared';

import { deduplicateCalls } from '../concurrency';
import type { ServiceContext } from '../context';
import type { MembershipCheck } from '../crew/membershipCheck';
import type { Notifications } from '../crew/notifications';
import type { Session } from '../crew/session';
import { repeatEvery, runWhile } from '../runWhile';
import type { Sender } from '../sync/sender';
import type { Collection } from './collection';
import type { DeviceMonitor } from './deviceState';
import { isCollecting, type OwnFixTracker } from './ownFix';
import type { PauseControl } from './pause';
import { isBackgroundUpdateDue } from './positionPublisher';

/** iOS keeps timers running under the location indicator, but may stop delivering fixes. */
const CHECK_INTERVAL_MS = 20 * SECOND_MS;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const UPDATES_PER_NOTIFICATION_POLL = 2;

interface Dependencies {
  collection: Collection;
  deviceMonitor: DeviceMonitor;
  membershipCheck: MembershipCheck;
  notifications: Notifications;
  ownFix: OwnFixTracker;
  pause: PauseControl;
  positionPublisher: Sender;
  session: Session;
  sharingStatePublisher: Sender;
  /** Those of an unsent arrival, leave or find request. */
  otherSenders: Sender[];
}

export interface BackgroundUpdates {
  handleFixes(fixes: RawFix[]): Promise<void>;
  start(): Unsubscribe;
}

export function createBackgroundUpdates(
  context: ServiceContext,
  dependencies: Dependencies,
): BackgroundUpdates {
  const { adapters, stores } = context;
  const { collection, ownFix, pause, sharingStatePublisher } = dependencies;
  /** Spaces out the updates that fail before a position is sent, such as at sign-in. */
  let lastFailedUpdateAtMs: number | null = null;

  function isUpdateDue(): boolean {
    const { battery, isForeground } = stores.device.getState();
    const intervalMs = getBackgroundIntervalMs(battery);
    return (
      !isForeground &&
      isBackgroundUpdateDue(context) &&
      hasElapsed(intervalMs, lastFailedUpdateAtMs, context.getCorrectedNowMs())
    );
  }

  async function pollNotificationsIfDue(): Promise<void> {
    const backgroundUpdateCount = stores.profile.getState().backgroundUpdateCount + 1;
    stores.profile.setState({ backgroundUpdateCount });
    if (backgroundUpdateCount % UPDATES_PER_NOTIFICATION_POLL === 0) {
      await dependencies.notifications.poll();
    }
  }

  async function sendUpdate(): Promise<void> {
    const startedAtMs = context.getCorrectedNowMs();
    const { lastSentAtMs } = stores.profile.getState();
    // The clock was set back: without a new offset, friends would ignore the fix as an old one.
    if (lastSentAtMs !== null && lastSentAtMs > startedAtMs) {
      await dependencies.membershipCheck.checkMembership();
    }
    await Promise.all([
      ownFix.requestFixIfOlderThan(MAX_FIX_AGE_MS),
      sharingStatePublisher.flush(),
    ]);
    await dependencies.positionPublisher.flush();

    const wasSent = stores.profile.getState().lastSentAtMs !== lastSentAtMs;
    lastFailedUpdateAtMs = wasSent ? null : startedAtMs;
    if (stores.connection.getState().isOffline || !isCollecting(context)) return;
    const otherWrites = dependencies.otherSenders.map((sender) => sender.flush());
    await Promise.all([...otherWrites, pollNotificationsIfDue()]);
  }

  const runUpdate = deduplicateCalls(async () => {
    await pause.enforceSharingTimer();
    // The permission and the battery level, which decide the rest, are not polled in the background.
    if (isUpdateDue()) await dependencies.deviceMonitor.refresh();
    if (!isCollecting(context)) {
      await Promise.all([sharingStatePublisher.flush(), collection.waitUntilApplied()]);
    } else if (isUpdateDue()) {
      await sendUpdate();
      // The process may end as soon as the task returns.
      await dependencies.session.saveProfile();
    }
  });

  return {
    handleFixes(fixes) {
      fixes.forEach(ownFix.receiveFix);
      return runUpdate();
    },

    start: () =>
      runWhile(
        [stores.collection, stores.device],
        () =>
          stores.collection.getState().shouldRunBackgroundTask &&
          !stores.device.getState().isForeground,
        () => repeatEvery(adapters.clock, CHECK_INTERVAL_MS, () => void runUpdate()),
      ),
  };
}
