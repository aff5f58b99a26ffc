import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { useMemo, type ReactElement } from 'react';

import type { AccuracyRing, MapCamera } from '@/adapters';

import { buildGridShape, buildRingShape } from './geometry';

const RING_FILL_OPACITY = 0.2;
const EMPTY_SHAPE: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

interface GridLayerProps {
  /** Null hides the grid. The layer stays mounted, because a layer added later draws on top. */
  camera: MapCamera | null;
  color: string;
}

export function GridLayer({ camera, color }: GridLayerProps): ReactElement {
  const shape = useMemo(() => (camera ? buildGridShape(camera) : EMPTY_SHAPE), [camera]);
  return (
    <ShapeSource id="grid" shape={shape}>
      <LineLayer id="grid-lines" style={{ lineColor: color }} />
    </ShapeSource>
  );
}

export function RingLayer({ rings }: { rings: AccuracyRing[] }): ReactElement {
  const shape = useMemo(() => buildRingShape(rings), [rings]);
  return (
    <ShapeSource id="rings" shape={shape}>
      <FillLayer
        id="ring-fills"
        style={{ fillColor: ['get', 'color'], fillOpacity: RING_FILL_OPACITY }}
      />
      <LineLayer id="ring-outlines" style={{ lineColor: ['get', 'color'] }} />
    </ShapeSource>
  );
}
