import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { STREET_MAP_FILE_NAME, type LayerName, type StreetMap } from '@/dev/preview/map/streetMap';
import { computeWorldSize, unprojectFromWorld } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';

const TILE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco',
);
const TILE_ZOOM = 15;
const FIRST_TILE = { x: 5237, y: 12665 };
const TILES_PER_SIDE = 3;
const TILE_EXTENT = 4096;

/** The Mapbox Streets layer of each drawn layer, with its feature classes; null takes all. */
const LAYER_SOURCES: Record<LayerName, { source: string; classes: string[] | null }> = {
  park: { source: 'landuse', classes: ['park', 'wood'] },
  lawn: { source: 'landuse', classes: ['grass', 'pitch'] },
  water: { source: 'water', classes: null },
  building: { source: 'building', classes: null },
  footpath: { source: 'road', classes: ['path', 'track', 'pedestrian'] },
  service: { source: 'road', classes: ['service', 'link'] },
  street: { source: 'road', classes: ['street', 'street_limited', 'tertiary'] },
  avenue: { source: 'road', classes: ['secondary', 'primary'] },
};

interface PlacedTile {
  tile: VectorTile;
  left: number;
  top: number;
}

function readTiles(): PlacedTile[] {
  return Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) => {
    const column = index % TILES_PER_SIDE;
    const row = Math.floor(index / TILES_PER_SIDE);
    const fileName = `${TILE_ZOOM}-${FIRST_TILE.x + column}-${FIRST_TILE.y + row}.mvt`;
    const tile = new VectorTile(new PbfReader(readFileSync(path.join(TILE_DIRECTORY, fileName))));
    return { tile, left: column * TILE_EXTENT, top: row * TILE_EXTENT };
  });
}

function selectFeatures(tile: VectorTile, layerName: LayerName): VectorTileFeature[] {
  const { source, classes } = LAYER_SOURCES[layerName];
  const layer = tile.layers[source];
  if (!layer) return [];
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index)).filter(
    (feature) => classes?.includes(String(feature.properties.class)) ?? true,
  );
}

function buildPathData({ tile, left, top }: PlacedTile, layerName: LayerName): string {
  return selectFeatures(tile, layerName)
    .flatMap((feature) => feature.loadGeometry())
    .map((points) => `M${points.map(({ x, y }) => `${left + x} ${top + y}`).join(' ')}`)
    .join('');
}

function getTileCorner(x: number, y: number): Coordinates {
  const tileSize = computeWorldSize(0) / 2 ** TILE_ZOOM;
  return unprojectFromWorld({ x: x * tileSize, y: y * tileSize });
}

/** Decodes the sample tiles of Golden Gate Park into the preview's git-ignored `public/` file. */
export function buildStreetMap(): void {
  const tiles = readTiles();
  const layerEntries = (Object.keys(LAYER_SOURCES) as LayerName[]).map((layerName) => [
    layerName,
    tiles.map((tile) => buildPathData(tile, layerName)),
  ]);
  const streetMap: StreetMap = {
    northWest: getTileCorner(FIRST_TILE.x, FIRST_TILE.y),
    southEast: getTileCorner(FIRST_TILE.x + TILES_PER_SIDE, FIRST_TILE.y + TILES_PER_SIDE),
    sizeUnits: TILES_PER_SIDE * TILE_EXTENT,
    layers: Object.fromEntries(layerEntries),
  };
  const outputDirectory = path.join(PREVIEW_DIRECTORY, 'public');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, STREET_MAP_FILE_NAME), JSON.stringify(streetMap));
}
