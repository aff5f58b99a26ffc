import { MAX_PASTED_TEXT_LENGTH } from '@/packages/shared';

import { findCoordinatesInText } from './coordinateText';
import { findMapLinks, parseMapLink } from './mapLink';
import type { Coordinates } from './model';

const ANY_LINK = /https?:\/\/\S+/gi;

function findCoordinates(text: string): Coordinates[] {
  const linkedCoordinates = findMapLinks(text).flatMap((link) => parseMapLink(link) ?? []);
  if (linkedCoordinates.length > 0) return linkedCoordinates;
  // Other links are skipped, since some services put the longitude first.
  return findCoordinatesInText(text.replace(ANY_LINK, '|'));
}

/**
 * Reads one position from typed or pasted text: written coordinates or a map link, alone or inside
 * a message. Returns null if `text` is oversized, or holds no valid position or several.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return null;
  const [first, ...others] = findCoordinates(text);
  if (!first) return null;
  return others.every(({ lat, lon }) => lat === first.lat && lon === first.lon) ? first : null;
}

/** True if `text` holds a map link, such as a short link, from which no position can be read. */
export function isMapLinkWithoutCoordinates(text: string): boolean {
  return (
    text.length <= MAX_PASTED_TEXT_LENGTH &&
    findMapLinks(text).length > 0 &&
    findCoordinates(text).length === 0
  );
}
