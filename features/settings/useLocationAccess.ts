import { useAppStore } from '@/contexts/ServicesContext';
import { getSharingMode, type SharingMode } from '@/features/map/top/sharingMode';

export type LocationAccess = Exclude<SharingMode, 'paused'>;

/** The sharing mode that the permissions allow, whether or not sharing is paused. */
export function useLocationAccess(): LocationAccess {
  return useAppStore(
    'device',
    (device) => getSharingMode(false, device.locationPermission) as LocationAccess,
  );
}

export function useIsBackgroundAllowed(): boolean {
  return useAppStore(
    'device',
    ({ locationPermission: { foreground, background, areServicesEnabled } }) =>
      areServicesEnabled && foreground === 'granted' && background === 'granted',
  );
}
