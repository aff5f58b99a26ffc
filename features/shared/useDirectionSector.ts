import { useState } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { getDirectionSector, type DirectionSector } from '@/lib/direction';

/**
 * The sector of `bearingDeg` relative to the heading, or its compass point without a compass.
 * A heading change causes a render only when it changes the sector.
 */
export function useDirectionSector(bearingDeg: number): DirectionSector {
  const headingStore = useServices().stores.heading;
  const [previousSector, setPreviousSector] = useState(() =>
    getDirectionSector(bearingDeg, headingStore.getState().headingDeg),
  );
  const sector = useAppStore('heading', ({ headingDeg }) =>
    getDirectionSector(bearingDeg, headingDeg, previousSector),
  );
  if (sector !== previousSector) setPreviousSector(sector);
  return sector;
}
