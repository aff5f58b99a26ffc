import { useAppStore } from '@/contexts/ServicesContext';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';

/** The distance from the own fix to `coordinates`, such as "540 m"; null without a fix. */
export function useOwnDistanceLabel(coordinates: Coordinates): string | null {
  return useAppStore(
    'device',
    ({ ownFix }) => ownFix && formatDistanceLabel(computeDistanceM(ownFix, coordinates)),
  );
}
