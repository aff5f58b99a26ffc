import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Place } from '@/packages/shared';

import { extractTerms } from './searchTerms';

export const PLACE_INDEX_FILE_NAME = 'placeIndex.json';

export type PlaceRecord = Omit<Place, 'matchedAlias' | 'matchRank'>;

/** A name or an alias of a place. Its index in `PlaceIndex.names` is its MiniSearch id. */
export interface PlaceName {
  placeId: number;
  alias: string | null;
  terms: string[];
}

export interface PlaceIndex {
  /** Venues, then towns by descending population. A place's index is its id. */
  places: PlaceRecord[];
  names: PlaceName[];
  miniSearch: MiniSearch;
}

export const MINI_SEARCH_OPTIONS: Options = {
  fields: ['name', 'joinedName', 'kind', 'location'],
  tokenize: extractTerms,
};

function parsePlaceIndex(json: string): PlaceIndex {
  const stored: Omit<PlaceIndex, 'miniSearch'> & { miniSearch: AsPlainObject } = JSON.parse(json);
  return { ...stored, miniSearch: MiniSearch.loadJS(stored.miniSearch, MINI_SEARCH_OPTIONS) };
}

/** Reads the index on first use, so that the other functions in the bundle never load it. */
export function createPlaceIndexLoader(directory: string): () => PlaceIndex {
  let index: PlaceIndex | undefined;
  return () =>
    (index ??= parsePlaceIndex(readFileSync(path.join(directory, PLACE_INDEX_FILE_NAME), 'utf8')));
}
