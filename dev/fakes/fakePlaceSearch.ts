import type { PlaceSearch } from '@/adapters/backend';
import type { Place } from '@/packages/shared';

export interface FakePlaceSearch extends PlaceSearch {
  /** Every query received, oldest first. */
  readonly queries: string[];
  /** Answers every query with `places`. */
  setPlaces(places: Place[]): void;
  /** Answers through `handler`, which may reject, or resolve late or never. */
  setHandler(handler: PlaceSearch['searchPlaces']): void;
}

/** Finds nothing until it is given places or a handler. */
export function createFakePlaceSearch(): FakePlaceSearch {
  const queries: string[] = [];
  let handleQuery: PlaceSearch['searchPlaces'] = async () => [];
  return {
    queries,
    searchPlaces(query) {
      queries.push(query);
      return handleQuery(query);
    },
    setPlaces(places) {
      handleQuery = async () => places;
    },
    setHandler(handler) {
      handleQuery = handler;
    },
  };
}
