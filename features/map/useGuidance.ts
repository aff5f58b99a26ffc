import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';
import { useDirectionText } from '@/features/shared/useDirectionText';
import { getDirectionSector } from '@/lib/direction';
import { computeBearingDeg, computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';

import { useCompass } from './CompassContext';

/** From the own position to a target, in whole metres and degrees. */
export interface TargetVector {
  distanceM: number;
  bearingDeg: number;
}

export interface Guidance {
  /** Null without an own fix or a `target`. */
  vector: TargetVector | null;
  /** "Sam, 210 metres, ahead to your right", followed by the `details`. */
  spokenLabel: string;
}

export function useGuidance(
  name: string,
  target: Coordinates | null,
  details: (string | null)[] = [],
): Guidance {
  const { formatSpokenDirection } = useDirectionText();
  const { isScreenReaderEnabled } = useCompass();
  const vector = useAppStore(
    'device',
    useShallow(({ ownFix }) => {
      if (!ownFix || !target) return null;
      return {
        distanceM: Math.round(computeDistanceM(ownFix, target)),
        bearingDeg: Math.round(computeBearingDeg(ownFix, target)),
      };
    }),
  );
  // Without a screen reader the label names a compass point, so that turning renders nothing.
  const sector = useAppStore(
    'heading',
    ({ headingDeg }) =>
      vector && getDirectionSector(vector.bearingDeg, isScreenReaderEnabled ? headingDeg : null),
  );

  const spokenTarget =
    vector && sector ? formatSpokenDirection(name, vector.distanceM, sector) : name;
  return { vector, spokenLabel: [spokenTarget, ...details].filter(Boolean).join(', ') };
}
