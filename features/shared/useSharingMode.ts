import { useAppStore } from '@/contexts/ServicesContext';

import { getSharingMode, type SharingMode } from './sharingMode';

export function useSharingMode(): SharingMode {
  const isPaused = useAppStore('profile', (profile) => profile.sharingPaused);
  return useAppStore('device', (device) => getSharingMode(isPaused, device.locationPermission));
}
