import type { Unsubscribe } from '@/adapters';
import { getErrorCode } from '@/lib/appError';
import { hasElapsed } from '@/lib/elapsedTime';
import type { Fix, Position, StatusUpdate } from '@/lib/model';
import {
  FOREGROUND_INTERVAL_MS,
  getBackgroundIntervalMs,
  hasMoved,
  RECENT_FIX_COUNT,
} from '@/lib/publishPolicy';
import { MIN_LOCATION_WRITE_INTERVAL_MS, SECOND_MS } from '@/packages/shared';

import type { CrewCredentials, ServiceContext } from '../context';
import { createPositionCipher } from '../payloads';
import { combineSubscriptions, repeatEvery, runWhile } from '../runWhile';
import type { Connection } from '../sync/connection';
import type { CreateSender, Sender } from '../sync/sender';
import { isCollecting, type OwnFixTracker } from './ownFix';

const CHECK_INTERVAL_MS = SECOND_MS;

interface Dependencies {
  connection: Connection;
  createSender: CreateSender;
  ownFix: OwnFixTracker;
}

interface Delivery {
  credentials: CrewCredentials;
  fix: Fix;
  status: StatusUpdate;
}

export function buildOwnPosition({ stores }: ServiceContext, fix: Fix): Position {
  const batteryPercent = stores.device.getState().battery.percent;
  return { ...fix, ...stores.crew.getState().ownStatus, batteryPercent };
}

export function isBackgroundUpdateDue({ stores, getCorrectedNowMs }: ServiceContext): boolean {
  const intervalMs = getBackgroundIntervalMs(stores.device.getState().battery);
  return hasElapsed(intervalMs, stores.profile.getState().lastSentAtMs, getCorrectedNowMs());
}

/** Publishes the newest fix when it is due. An older one is never sent. */
export function createPositionPublisher(
  context: ServiceContext,
  { connection, createSender, ownFix }: Dependencies,
): Sender {
  const { adapters, stores } = context;
  let lastDelivery: Delivery | null = null;
  let lastAcknowledgedAtMs: number | null = null;
  let recentFixes: Fix[] = [];
  let sentStatus: StatusUpdate | null = null;
  let hasFailed = false;
  /** Lets a pocketed phone retry a failed write as soon as the network is back. */
  let recoveryCountAtFailure = 0;

  function isDue(credentials: CrewCredentials, fix: Fix): boolean {
    const nowMs = context.getCorrectedNowMs();
    const { ownStatus } = stores.crew.getState();
    const delivery = lastDelivery?.credentials === credentials ? lastDelivery : null;
    if (fix === delivery?.fix && ownStatus === delivery.status) return false;
    if (!hasElapsed(MIN_LOCATION_WRITE_INTERVAL_MS, lastAcknowledgedAtMs, nowMs)) return false;
    if (sentStatus && ownStatus !== sentStatus) return true;

    if (!stores.device.getState().isForeground) {
      const hasRecovered = stores.connection.getState().recoveryCount !== recoveryCountAtFailure;
      return isBackgroundUpdateDue(context) || (hasFailed && hasRecovered);
    }
    if (!delivery || hasFailed || hasMoved(delivery.fix, fix, recentFixes)) return true;
    return hasElapsed(FOREGROUND_INTERVAL_MS, stores.profile.getState().lastSentAtMs, nowMs);
  }

  function setFailed(isFailed: boolean): void {
    hasFailed = isFailed;
    connection.setPositionFailing(isFailed);
  }

  async function sendPosition(credentials: CrewCredentials, fix: Fix): Promise<void> {
    const sentAtMs = context.getCorrectedNowMs();
    const status = stores.crew.getState().ownStatus;
    const cipher = createPositionCipher('position', credentials, credentials.uid);
    const encPayload = cipher.encrypt(buildOwnPosition(context, fix), adapters.random);
    sentStatus = status;
    stores.profile.setState({ lastSentAtMs: sentAtMs });

    await adapters.crewWriter.writeLocation(credentials, encPayload);
    if (context.getCredentials() !== credentials) return;
    lastAcknowledgedAtMs = context.getCorrectedNowMs();
    if (stores.profile.getState().lastSentAtMs !== sentAtMs) {
      // This write timed out, and may have replaced a newer position: that one is due again.
      lastDelivery = null;
      return;
    }
    lastDelivery = { credentials, fix, status };
    stores.profile.setState({ lastDeliveredAtMs: sentAtMs });
    setFailed(false);
  }

  const sender = createSender({
    getWrite() {
      const credentials = context.getCredentials();
      const fix = stores.device.getState().ownFix;
      const isAcknowledged = stores.profile.getState().acknowledgedSharingState === 'sharing';
      if (!credentials || !fix || !isAcknowledged || !isCollecting(context)) return null;
      return isDue(credentials, fix) ? () => sendPosition(credentials, fix) : null;
    },

    onFailure(error) {
      if (!isCollecting(context)) return;
      recoveryCountAtFailure = stores.connection.getState().recoveryCount;
      setFailed(true);
      // The server may hold `paused` from a write that this phone has no record of.
      if (getErrorCode(error) === 'refused') {
        stores.profile.setState({ acknowledgedSharingState: null });
      }
    },
  });

  function handleFixChange(fix: Fix | null): void {
    recentFixes = fix ? [...recentFixes, fix].slice(-RECENT_FIX_COUNT) : [];
  }

  function publishInForeground(): Unsubscribe {
    function publishIfDue(): void {
      void ownFix.requestFixIfOlderThan(FOREGROUND_INTERVAL_MS);
      void sender.flush();
    }
    return combineSubscriptions([
      repeatEvery(adapters.clock, CHECK_INTERVAL_MS, publishIfDue),
      ...[stores.device, stores.crew, stores.profile].map((store) =>
        store.subscribe(() => void sender.flush()),
      ),
    ]);
  }

  return {
    flush: sender.flush,
    start: () =>
      combineSubscriptions([
        sender.start(),
        stores.device.subscribe((current, previous) => {
          if (current.ownFix !== previous.ownFix) handleFixChange(current.ownFix);
        }),
        stores.collection.subscribe(() => {
          // Once collection stops, as on Pause, nothing is waiting to be delivered.
          if (!isCollecting(context)) setFailed(false);
        }),
        runWhile(
          [stores.collection],
          () => stores.collection.getState().shouldWatchLocation,
          publishInForeground,
        ),
      ]),
  };
}
