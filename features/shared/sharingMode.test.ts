import type { LocationPermission } from '@/adapters';

import { getSharingMode, type SharingMode } from './sharingMode';

const FULL_PERMISSION: LocationPermission = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  areServicesEnabled: true,
};

test.each<[Partial<LocationPermission>, SharingMode]>([
  [{}, 'sharing'],
  [{ background: 'denied' }, 'foreground-only'],
  [{ isPrecise: false, background: 'denied' }, 'approximate'],
  [{ foreground: 'undetermined' }, 'not-asked'],
  [{ foreground: 'denied', isPrecise: false }, 'denied'],
  [{ foreground: 'blocked' }, 'blocked'],
  [{ foreground: 'blocked', areServicesEnabled: false }, 'services-off'],
])('a permission with %j gives %s', (overrides, expectedMode) => {
  expect(getSharingMode(false, { ...FULL_PERMISSION, ...overrides })).toBe(expectedMode);
});

test('a pause outranks a permission problem', () => {
  expect(getSharingMode(true, { ...FULL_PERMISSION, foreground: 'blocked' })).toBe('paused');
});
