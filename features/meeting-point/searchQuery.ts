import { isMapLinkWithoutCoordinates, parseCoordinates } from '@/lib/coordinateParser';
import type { Coordinates } from '@/lib/model';
import { countGraphemes, normalizeText } from '@/lib/textInput';
import { MAX_SEARCH_QUERY_LENGTH } from '@/packages/shared';

const MIN_QUERY_GRAPHEMES = 2;
/** Any link can hold a position, and an invitation link holds the crew key. */
const LINK_PATTERN = /\w:\/\/|\bwww\.|\bgeo:|\w\.\w+\/\w/i;
/** A number with a separator and no word, or four decimal places anywhere. */
const PARTIAL_COORDINATES_PATTERN =
  /^[NSEW]?[\s\p{P}−+]*\d+[.,°º](?:[NSEW]\b|\P{L})*$|\d[.,]\d{4}/iu;

/** Why a text is not searched for. Each is a key under `meetingPoint:search.rejected`. */
export type RejectionReason = 'map-link' | 'other-link' | 'partial-coordinates' | 'too-long';

export type SearchQuery =
  | { kind: 'empty' }
  | { kind: 'typing' }
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'rejected'; reason: RejectionReason }
  | { kind: 'text'; text: string };

/** Only a query of kind `text` may leave the phone. */
export function parseSearchQuery(input: string): SearchQuery {
  const coordinates = parseCoordinates(input);
  if (coordinates) return { kind: 'coordinates', coordinates };
  if (isMapLinkWithoutCoordinates(input)) return { kind: 'rejected', reason: 'map-link' };
  if (LINK_PATTERN.test(input)) return { kind: 'rejected', reason: 'other-link' };

  const text = normalizeText(input);
  if (text === '') return { kind: 'empty' };
  if (text.length > MAX_SEARCH_QUERY_LENGTH) return { kind: 'rejected', reason: 'too-long' };
  if (PARTIAL_COORDINATES_PATTERN.test(text)) {
    return { kind: 'rejected', reason: 'partial-coordinates' };
  }
  return countGraphemes(text) < MIN_QUERY_GRAPHEMES ? { kind: 'typing' } : { kind: 'text', text };
}
