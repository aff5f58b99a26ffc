import type { Coordinates } from '@/lib/model';

export const STREET_MAP_FILE_NAME = 'street-map.json';

/** In drawing order. */
export const AREA_LAYERS = ['park', 'lawn', 'water', 'building'] as const;
export const LINE_LAYERS = ['footpath', 'service', 'street', 'avenue'] as const;
export type LayerName = (typeof AREA_LAYERS)[number] | (typeof LINE_LAYERS)[number];

/** Street geometry in a square of `sizeUnits`, whose corners are `northWest` and `southEast`. */
export interface StreetMap {
  northWest: Coordinates;
  southEast: Coordinates;
  sizeUnits: number;
  /** SVG path data: one merged path per source tile, so that the browser can skip hidden ones. */
  layers: Record<LayerName, string[]>;
}

export async function fetchStreetMap(): Promise<StreetMap> {
  const response = await fetch(`/${STREET_MAP_FILE_NAME}`);
  return (await response.json()) as StreetMap;
}
