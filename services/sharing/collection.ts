import type { i18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/adapters';
import { normalizeDeg } from '@/lib/geo';
import { SECOND_MS } from '@/packages/shared';
import type { CollectionState } from '@/stores/runtimeStores';

import { createTaskQueue } from '../concurrency';
import type { ServiceContext } from '../context';
import { combineSubscriptions, observeStores, runWhile } from '../runWhile';
import type { OwnFixTracker } from './ownFix';
import { isSharingPaused } from './pause';

const RESUBSCRIBE_DELAY_MS = 2 * SECOND_MS;

/** Derives what may run on the phone, and starts or stops the difference. */
export interface Collection {
  /** Resolves once the background task is in the state that was last derived. */
  waitUntilApplied(): Promise<void>;
  start(): Unsubscribe;
}

function deriveCollectionState(context: ServiceContext): CollectionState {
  const { isForeground, locationPermission } = context.stores.device.getState();
  const isSharing = context.getCredentials() !== null && !isSharingPaused(context);
  const mayLocate = isSharing && locationPermission.foreground === 'granted';
  return {
    shouldWatchLocation: mayLocate && isForeground && locationPermission.areServicesEnabled,
    // Disabled location services don't stop the task, which only the foreground could restart.
    shouldRunBackgroundTask: mayLocate && locationPermission.background === 'granted',
    mayUseRadios: isSharing && isForeground,
  };
}

export function createCollection(
  context: ServiceContext,
  ownFix: OwnFixTracker,
  { t }: i18n,
): Collection {
  const { adapters, stores } = context;
  const { clock, location } = adapters;
  const enqueue = createTaskQueue();
  /** Null while unknown: the task outlives the process that started it. */
  let isTaskRunning: boolean | null = null;

  async function applyBackgroundTaskState(): Promise<void> {
    const { shouldRunBackgroundTask } = stores.collection.getState();
    const { isForeground, locationPermission } = stores.device.getState();
    const canStart = isForeground && locationPermission.areServicesEnabled;
    if (shouldRunBackgroundTask === isTaskRunning || (shouldRunBackgroundTask && !canStart)) return;
    try {
      if (shouldRunBackgroundTask) {
        await location.startBackgroundUpdates({
          title: t('notifications:backgroundIndicator.title'),
          body: t('notifications:backgroundIndicator.body'),
        });
      } else await location.stopBackgroundUpdates();
      isTaskRunning = shouldRunBackgroundTask;
    } catch (error) {
      // The next change of state tries again.
      isTaskRunning = null;
      context.reportError('switch-background-task', error);
    }
  }

  function watchSensors(): Unsubscribe {
    let stopPositionWatch: Unsubscribe;
    let cancelResubscribe: Unsubscribe | undefined;

    function watchPosition(): void {
      stopPositionWatch = location.watchPosition(ownFix.receiveFix, () => {
        cancelResubscribe?.();
        cancelResubscribe = clock.setTimer(RESUBSCRIBE_DELAY_MS, () => {
          stopPositionWatch();
          watchPosition();
        });
      });
    }

    watchPosition();
    const stopHeadingWatch = location.watchHeading((headingDeg) =>
      stores.heading.setState({ headingDeg: normalizeDeg(headingDeg) }),
    );

    return () => {
      cancelResubscribe?.();
      stopPositionWatch();
      stopHeadingWatch();
      stores.heading.setState({ headingDeg: null });
    };
  }

  function reconcile(): void {
    const derivedState = deriveCollectionState(context);
    if (!shallow(stores.collection.getState(), derivedState)) {
      stores.collection.setState(derivedState);
    }
    void enqueue(applyBackgroundTaskState);
  }

  return {
    waitUntilApplied: () => enqueue(applyBackgroundTaskState),

    start: () =>
      combineSubscriptions([
        observeStores([stores.session, stores.profile, stores.device], reconcile),
        runWhile(
          [stores.collection],
          () => stores.collection.getState().shouldWatchLocation,
          watchSensors,
        ),
      ]),
  };
}
