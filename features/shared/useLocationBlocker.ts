import { useAppStore } from '@/contexts/ServicesContext';
import { getSharingMode } from '@/features/map/top/sharingMode';

export type LocationBlocker = 'paused' | 'services-off' | 'not-asked' | 'denied' | 'blocked';

/** What the user must change before this phone can get a fix; null if nothing. */
export function useLocationBlocker(): LocationBlocker | null {
  const isPaused = useAppStore('profile', (profile) => profile.sharingPaused);
  const mode = useAppStore('device', (device) =>
    getSharingMode(isPaused, device.locationPermission),
  );
  switch (mode) {
    case 'sharing':
    case 'foreground-only':
    case 'approximate':
      return null;
    default:
      return mode;
  }
}
