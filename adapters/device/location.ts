import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider, Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import { startBackgroundUpdates, stopBackgroundUpdates } from './backgroundTask';
import { systemClock } from './clock';
import { ignoreError } from './ignoreError';
import { toPermissionStatus } from './permissionStatus';
import { toRawFix } from './rawFix';

/** Any other negative `trueHeading` is valid: Android adds the declination without wrapping. */
const UNKNOWN_TRUE_HEADING = -1;
const HEADING_RESUBSCRIBE_DELAY_MS = 2 * SECOND_MS;

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android delivers a fix only when both intervals have passed. The services throttle instead.
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  // After a refusal, Android would show its accuracy dialog again on every resubscription.
  mayShowUserSettingsDialog: false,
};

type Guard = <Value>(callback: (value: Value) => void) => (value: Value) => void;

/**
 * Makes an asynchronous subscription cancellable at once. A callback that `subscribe` wraps in
 * `guard` is not called after unsubscribing, nor is `onError`.
 */
function openSubscription(
  subscribe: (guard: Guard) => Promise<Location.LocationSubscription>,
  onError: (error: unknown) => void,
): Unsubscribe {
  let isActive = true;
  const guard: Guard = (callback) => (value) => {
    if (isActive) callback(value);
  };
  const pendingSubscription = subscribe(guard).catch(guard(onError));

  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

function watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe {
  let hasCompass = false;
  let cancelResubscribe: Unsubscribe | undefined;
  let unsubscribe = subscribe();

  function subscribe(): Unsubscribe {
    return openSubscription(
      (guard) => Location.watchHeadingAsync(guard(handleHeading), guard(handleStreamError)),
      ignoreError,
    );
  }

  function handleHeading({ trueHeading, magHeading }: Location.LocationHeadingObject): void {
    hasCompass = true;
    onHeading(trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading);
  }

  /** iOS ends the stream on magnetic interference, and at once on a device without a compass. */
  function handleStreamError(): void {
    if (!hasCompass) return;
    unsubscribe();
    cancelResubscribe = systemClock.setTimer(HEADING_RESUBSCRIBE_DELAY_MS, () => {
      unsubscribe = subscribe();
    });
  }

  return () => {
    cancelResubscribe?.();
    unsubscribe();
  };
}

async function getPermission(): Promise<LocationPermission> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  return {
    foreground: toPermissionStatus(foreground),
    background: toPermissionStatus(background),
    // The reported accuracy means nothing until the permission is granted.
    isPrecise: !(foreground.granted && isApproximate),
    areServicesEnabled,
  };
}

export const locationProvider: LocationProvider = {
  getPermission,
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  watchPosition: (onFix, onError) =>
    openSubscription(
      (guard) =>
        Location.watchPositionAsync(
          FOREGROUND_OPTIONS,
          guard((location) => onFix(toRawFix(location))),
          guard(onError),
        ),
      onError,
    ),
  async requestFix() {
    // At the highest accuracy, iOS waits about 10 s for a better fix before it answers.
    const options = { ...FOREGROUND_OPTIONS, accuracy: Location.Accuracy.High };
    return toRawFix(await Location.getCurrentPositionAsync(options));
  },
  watchHeading,
  startBackgroundUpdates,
  stopBackgroundUpdates,
};
