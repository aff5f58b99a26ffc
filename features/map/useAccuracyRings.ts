import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AccuracyRing } from '@/adapters';
import { useAppStore } from '@/contexts/ServicesContext';
import type { Fix } from '@/lib/model';
import { getMemberColor, useTheme } from '@/theme';

import { isPoorFix, type PoorFix } from './poorFix';

const OWN_RING_ID = 'own';

function createRing(id: string, { lat, lon, accuracyM }: PoorFix, color: string): AccuracyRing {
  return { id, center: { lat, lon }, radiusM: accuracyM, color };
}

function selectPoorFixes(fixes: Record<string, Fix>): Record<string, PoorFix> {
  return Object.fromEntries(
    Object.entries(fixes).flatMap(([uid, fix]) => (isPoorFix(fix) ? [[uid, fix]] : [])),
  );
}

/** A ring for each poor fix. A change of any other fix causes no render. */
export function useAccuracyRings(): AccuracyRing[] {
  const ownColor = useTheme().colors.accentStrong;
  const members = useAppStore('crew', (crew) => crew.members);
  const ownFix = useAppStore('device', ({ ownFix: fix }) => (isPoorFix(fix) ? fix : null));
  const friendFixes = useAppStore(
    'crew',
    useShallow(({ positions }) => selectPoorFixes(positions)),
  );

  return useMemo(() => {
    const friendRings = Object.values(members).flatMap(({ uid, colorIndex }) => {
      const fix = friendFixes[uid];
      return fix ? [createRing(uid, fix, getMemberColor(colorIndex).fill)] : [];
    });
    return ownFix ? [createRing(OWN_RING_ID, ownFix, ownColor), ...friendRings] : friendRings;
  }, [friendFixes, members, ownColor, ownFix]);
}
