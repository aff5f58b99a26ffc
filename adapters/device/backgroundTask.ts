import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundIndicatorText, RawFix } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';
import { colorsByScheme } from '@/theme/colors';

import { toRawFix } from './rawFix';

/** The system saves this name: renaming it stops sharing until the app is next opened. */
const TASK_NAME = 'share-location';

/**
 * Android runs no timer between fixes, so an update leaves with the first fix that comes 60 s or
 * more after the last update. At 60 s, a fix that is slightly early would double that interval.
 * At 32 s, every second fix is due with 4 s to spare, and a miss costs only 32 s.
 */
const ANDROID_FIX_INTERVAL_MS = 32 * SECOND_MS;

/** iOS ignores `timeInterval`, and would otherwise run the task on every fix, about once a second. */
const MIN_BATCH_INTERVAL_MS = 10 * SECOND_MS;

/** Call it while the entry file loads: a task that is undefined when it fires gets unregistered. */
export function defineBackgroundTask(handleFixes: (fixes: RawFix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    // A provider error carries no fixes. The services still run, to enforce the sharing timer.
    handleFixes((data?.locations ?? []).map(toRawFix)),
  );
}

export function startBackgroundUpdates({ title, body }: BackgroundIndicatorText): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    timeInterval: ANDROID_FIX_INTERVAL_MS,
    deferredUpdatesInterval: MIN_BATCH_INTERVAL_MS,
    // The native default is true, and iOS does not resume paused updates in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: colorsByScheme.light.accentText,
    },
  });
}

export async function stopBackgroundUpdates(): Promise<void> {
  // Stopping a task that is not registered rejects.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
