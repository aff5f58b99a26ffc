import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { DirectionSector } from '@/lib/direction';

const SETTLE_DURATION_MS = 1500;
/** The distance is announced again once it has changed by this fraction. */
const DISTANCE_CHANGE_RATIO = 0.25;

interface AnnouncedGuidance {
  sector: DirectionSector;
  distanceM: number;
}

/**
 * Announces `message` once the user has stopped turning, if the sector or the distance differs
 * enough from the last announcement. Sectors that a turn sweeps through are not announced.
 */
export function useGuidanceAnnouncement(
  message: string,
  { sector, distanceM }: AnnouncedGuidance,
): void {
  const announcedRef = useRef<AnnouncedGuidance | null>(null);

  const announceIfChanged = useEffectEvent(() => {
    const previous = announcedRef.current;
    const isUnchanged =
      previous?.sector === sector &&
      Math.abs(distanceM - previous.distanceM) < previous.distanceM * DISTANCE_CHANGE_RATIO;
    if (isUnchanged) return;
    announcedRef.current = { sector, distanceM };
    AccessibilityInfo.announceForAccessibility(message);
  });

  useEffect(() => {
    const timer = setInterval(() => announceIfChanged(), SETTLE_DURATION_MS);
    return () => clearInterval(timer);
  }, [sector]);
}
