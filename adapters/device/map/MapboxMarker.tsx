import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import type { MapMarkerProps } from '@/adapters';

import { toPosition } from './geometry';

/** `MarkerView` does not clip its child. Without `allowOverlap` it hides adjacent markers. */
export function MapboxMarker({ coordinates, anchor, children }: MapMarkerProps): ReactElement {
  return (
    <MarkerView coordinate={toPosition(coordinates)} anchor={anchor} allowOverlap>
      {children}
    </MarkerView>
  );
}
