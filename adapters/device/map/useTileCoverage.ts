import type { MapView } from '@rnmapbox/maps';
import { useCallback, useEffect, useState, type RefObject } from 'react';

import type { MapCamera } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';

import { systemClock } from '../clock';
import { ignoreError } from '../ignoreError';
import { OVERLAY_PROPERTY, toPosition } from './geometry';

/** Lets tiles arrive over a working network, so that the grid does not flash after each move. */
const CHECK_DELAY_MS = 2 * SECOND_MS;
/** Half the side of the queried square. The whole view can hold thousands of features. */
const QUERY_RADIUS_POINTS = 80;

interface TileCoverage {
  hasTiles: boolean;
  handleMapIdle(): void;
}

async function queryHasTileFeatures(map: MapView, { center }: MapCamera): Promise<boolean> {
  const [x = 0, y = 0] = await map.getPointInView(toPosition(center));
  const [top, bottom] = [y - QUERY_RADIUS_POINTS, y + QUERY_RADIUS_POINTS];
  const [left, right] = [x - QUERY_RADIUS_POINTS, x + QUERY_RADIUS_POINTS];
  const result = await map.queryRenderedFeaturesInRect(
    [top, left, bottom, right],
    ['!', ['has', OVERLAY_PROPERTY]],
  );
  return Boolean(result?.features.length);
}

/**
 * Tells whether the tiles draw anything around the centre of the view. A cached style draws an
 * uncached tile as blank land, and no event says which tiles are missing.
 */
export function useTileCoverage(
  mapRef: RefObject<MapView | null>,
  camera: MapCamera,
  isStyleLoaded: boolean,
): TileCoverage {
  const [hasTiles, setHasTiles] = useState(true);

  const checkTiles = useCallback(() => {
    if (!isStyleLoaded || !mapRef.current) return;
    queryHasTileFeatures(mapRef.current, camera).then(setHasTiles, ignoreError);
  }, [camera, isStyleLoaded, mapRef]);

  useEffect(() => systemClock.setTimer(CHECK_DELAY_MS, checkTiles), [checkTiles]);

  return {
    hasTiles,
    // Mapbox retries failed tiles by itself, and becomes idle after drawing them.
    handleMapIdle() {
      if (!hasTiles) checkTiles();
    },
  };
}
