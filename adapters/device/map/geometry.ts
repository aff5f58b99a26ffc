import type { AccuracyRing, MapCamera } from '@/adapters';
import { offsetCoordinates, wrapLongitude } from '@/lib/geo';
import { computeWorldSize, projectToWorld, unprojectFromWorld } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

/** The property that tells our own features from those of the tiles. */
export const OVERLAY_PROPERTY = 'isOverlay';

const RING_SEGMENT_COUNT = 64;
const MIN_GRID_CELL_POINTS = 32;
/** On each side of the centre: the view, and more than one swipe beyond it. */
const GRID_RADIUS_CELLS = 48;

export function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function toCoordinates([lon = 0, lat = 0]: GeoJSON.Position): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}

function buildRingOutline({ center, radiusM }: AccuracyRing): GeoJSON.Position[] {
  return Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % RING_SEGMENT_COUNT)) / RING_SEGMENT_COUNT;
    const eastM = radiusM * Math.cos(angleRad);
    const { lat, lon } = offsetCoordinates(center, eastM, radiusM * Math.sin(angleRad));
    // Unwrapped, because an edge from longitude 180 to -180 would cross the whole world.
    return [center.lon + wrapLongitude(lon - center.lon), lat];
  });
}

export function buildRingShape(rings: AccuracyRing[]): GeoJSON.FeatureCollection<GeoJSON.Polygon> {
  return {
    type: 'FeatureCollection',
    features: rings.map((ring) => ({
      type: 'Feature',
      properties: { [OVERLAY_PROPERTY]: true, color: ring.color },
      geometry: { type: 'Polygon', coordinates: [buildRingOutline(ring)] },
    })),
  };
}

/** Lines around `camera` that are fixed to the ground. A cell splits in four at each whole zoom. */
export function buildGridShape(camera: MapCamera): GeoJSON.Feature<GeoJSON.MultiLineString> {
  const zoom = Math.floor(camera.zoom);
  const center = projectToWorld(camera.center, zoom);
  const listGridLines = (centerPoints: number): number[] =>
    Array.from({ length: 2 * GRID_RADIUS_CELLS + 1 }, (_, index) => {
      const cellIndex = Math.round(centerPoints / MIN_GRID_CELL_POINTS) + index - GRID_RADIUS_CELLS;
      return cellIndex * MIN_GRID_CELL_POINTS;
    });

  // Unwrapped, like a ring's.
  const lons = listGridLines(center.x).map((x) => (x / computeWorldSize(zoom) - 0.5) * 360);
  const lats = listGridLines(center.y).map((y) => unprojectFromWorld({ x: 0, y }, zoom).lat);
  const lonRange = [Math.min(...lons), Math.max(...lons)];
  const latRange = [Math.min(...lats), Math.max(...lats)];
  const meridians = lons.map((lon) => latRange.map((lat) => [lon, lat]));
  const parallels = lats.map((lat) => lonRange.map((lon) => [lon, lat]));

  return {
    type: 'Feature',
    properties: { [OVERLAY_PROPERTY]: true },
    geometry: { type: 'MultiLineString', coordinates: [...meridians, ...parallels] },
  };
}
