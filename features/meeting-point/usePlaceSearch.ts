import { useEffect, useMemo, useState } from 'react';

import { useAppStore, useServices } from '@/contexts/ServicesContext';
import type { Place } from '@/packages/shared';

import { parseSearchQuery, type SearchQuery } from './searchQuery';

const DEBOUNCE_MS = 300;

type SearchReply =
  { kind: 'results'; text: string; places: Place[] } | { kind: 'failure'; text: string };

export type SearchState =
  Exclude<SearchQuery, { kind: 'text' }> | { kind: 'loading' } | { kind: 'offline' } | SearchReply;

interface PlaceSearch {
  state: SearchState;
  retrySearch(): void;
}

/** Searches for `input` once typing pauses, and as soon as the phone is back online. */
export function usePlaceSearch(input: string): PlaceSearch {
  const { search } = useServices();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const query = useMemo(() => parseSearchQuery(input), [input]);
  const [lastReply, setLastReply] = useState<SearchReply | null>(null);

  const text = query.kind === 'text' ? query.text : null;
  // A failure is dropped while offline, so that the search repeats on recovery.
  if (isOffline && lastReply?.kind === 'failure') setLastReply(null);
  const reply = lastReply?.text === text ? lastReply : null;
  const pendingText = reply || isOffline ? null : text;

  useEffect(() => {
    if (pendingText === null) return;
    let isCurrent = true;

    async function requestPlaces(text: string): Promise<void> {
      const nextReply = await search.searchPlaces(text).then(
        (places): SearchReply => ({ kind: 'results', text, places }),
        (): SearchReply => ({ kind: 'failure', text }),
      );
      if (isCurrent) setLastReply(nextReply);
    }

    const timer = setTimeout(() => void requestPlaces(pendingText), DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [pendingText, search]);

  return {
    state: query.kind === 'text' ? (reply ?? { kind: isOffline ? 'offline' : 'loading' }) : query,
    retrySearch: () => setLastReply(null),
  };
}
