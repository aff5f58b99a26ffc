import { AppError } from '@/lib/appError';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';
import { normalizeText } from '@/lib/textInput';
import type { Place } from '@/packages/shared';

import { applyTimeout } from '../concurrency';
import type { ServiceContext } from '../context';
import { REQUEST_TIMEOUT_MS } from '../sync/requests';
import type { SearchService } from '../types';
import type { PersonalData } from './personalData';

const MAX_HISTORY_ENTRIES = 8;

/** Sorted here, so that no position leaves the phone. */
function sortPlaces(places: Place[], origin: Coordinates | null): Place[] {
  if (!origin) return places;
  return [...places].sort(
    (left, right) =>
      left.matchRank - right.matchRank ||
      computeDistanceM(origin, left) - computeDistanceM(origin, right),
  );
}

export function createSearchService(
  context: ServiceContext,
  personalData: PersonalData,
): SearchService {
  const { adapters, stores } = context;

  /** A paused organizer has no fix, but the crew is usually at the same event. */
  function getSearchOrigin(): Coordinates | null {
    const { meetingPoint, positions } = stores.crew.getState();
    return stores.device.getState().ownFix ?? meetingPoint ?? Object.values(positions)[0] ?? null;
  }

  return {
    async searchPlaces(query) {
      const places = await context.sendRequest(() => adapters.placeSearch.searchPlaces(query));
      return sortPlaces(places, getSearchOrigin());
    },

    geocodeAddress: (address) =>
      applyTimeout(
        adapters.geocoder.geocodeAddress(address),
        adapters.clock,
        REQUEST_TIMEOUT_MS,
        () => new AppError('no-connection'),
      ),

    async addHistoryEntry(rawText) {
      const text = normalizeText(rawText);
      if (!text) return;
      await personalData.update(({ searchHistory }) => {
        const others = searchHistory.filter(
          (entry) => entry.text.toLowerCase() !== text.toLowerCase(),
        );
        const entry = { text, atMs: context.getCorrectedNowMs() };
        return { searchHistory: [entry, ...others].slice(0, MAX_HISTORY_ENTRIES) };
      });
    },

    clearHistory: () => personalData.update(() => ({ searchHistory: [] })),
  };
}
