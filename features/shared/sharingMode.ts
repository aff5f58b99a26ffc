import type { LocationPermission } from '@/adapters';

/** A permission state that stops or degrades sharing. A revoked permission reads as `denied`. */
export type LocationProblem = 'not-asked' | 'denied' | 'blocked' | 'services-off' | 'approximate';

type LocationAccess = 'sharing' | 'foreground-only' | LocationProblem;

export type SharingMode = LocationAccess | 'paused';

type PublishingMode = 'sharing' | 'foreground-only' | 'approximate';

/** Of the states that apply, the one that the user must resolve first. */
export function getLocationAccess(permission: LocationPermission): LocationAccess {
  // iOS reports the permission as denied while location services are off.
  if (!permission.areServicesEnabled) return 'services-off';
  if (permission.foreground === 'undetermined') return 'not-asked';
  if (permission.foreground !== 'granted') return permission.foreground;
  if (!permission.isPrecise) return 'approximate';
  return permission.background === 'granted' ? 'sharing' : 'foreground-only';
}

export function getSharingMode(isPaused: boolean, permission: LocationPermission): SharingMode {
  return isPaused ? 'paused' : getLocationAccess(permission);
}

export function isLocationProblem(mode: SharingMode): mode is LocationProblem {
  return mode !== 'sharing' && mode !== 'foreground-only' && mode !== 'paused';
}

export function isPublishingPosition(mode: SharingMode): mode is PublishingMode {
  return mode === 'sharing' || mode === 'foreground-only' || mode === 'approximate';
}
