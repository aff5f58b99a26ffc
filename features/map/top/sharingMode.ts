import type { LocationPermission } from '@/adapters';

/** A permission state that stops or degrades sharing. A revoked permission reads as `denied`. */
export type LocationProblem = 'not-asked' | 'denied' | 'blocked' | 'services-off' | 'approximate';

export type SharingMode = 'sharing' | 'foreground-only' | 'paused' | LocationProblem;

/** Of the states that apply, the one that the user must resolve first. */
export function getSharingMode(isPaused: boolean, permission: LocationPermission): SharingMode {
  if (isPaused) return 'paused';
  // iOS reports the permission as denied while location services are off.
  if (!permission.areServicesEnabled) return 'services-off';
  if (permission.foreground === 'undetermined') return 'not-asked';
  if (permission.foreground !== 'granted') return permission.foreground;
  if (!permission.isPrecise) return 'approximate';
  return permission.background === 'granted' ? 'sharing' : 'foreground-only';
}

export function isLocationProblem(mode: SharingMode): mode is LocationProblem {
  return mode !== 'sharing' && mode !== 'foreground-only' && mode !== 'paused';
}

export function isPublishingPosition(mode: SharingMode): boolean {
  return mode === 'sharing' || mode === 'foreground-only' || mode === 'approximate';
}
