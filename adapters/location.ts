import type { Coordinates } from '@/lib/model';

import type { Unsubscribe } from './subscription';
import type { PermissionStatus } from './system';

/** A reading as the provider gave it: not validated, and stamped by the phone's clock. */
export interface RawFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  timestampMs: number;
}

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** The text of Android's foreground-service notification. */
export interface BackgroundIndicatorText {
  title: string;
  body: string;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Delivers every fix, unthrottled. The stream has ended once `onError` is called. */
  watchPosition(onFix: (fix: RawFix) => void, onError: (error: unknown) => void): Unsubscribe;
  requestFix(): Promise<RawFix>;
  /** Degrees clockwise from north. Delivers nothing without a compass. One subscriber at a time. */
  watchHeading(onHeading: (headingDeg: number) => void): Unsubscribe;
  /**
   * Call only in the foreground. The entry point passes the task's fixes to
   * `services.handleBackgroundFixes`. Starting and stopping are idempotent.
   */
  startBackgroundUpdates(indicatorText: BackgroundIndicatorText): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

/** The phone's own geocoder, which sends `address` to the phone's maps provider. */
export interface Geocoder {
  geocodeAddress(address: string): Promise<Coordinates[]>;
}
