import { isPublishingPosition } from './sharingMode';
import { useSharingMode } from './useSharingMode';

export type LocationBlocker = 'paused' | 'services-off' | 'not-asked' | 'denied' | 'blocked';

/** What the user must change before this phone can get a fix; null if nothing. */
export function useLocationBlocker(): LocationBlocker | null {
  const mode = useSharingMode();
  return isPublishingPosition(mode) ? null : mode;
}
