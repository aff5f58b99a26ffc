import type { TFunction } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { joinLabels } from '@/features/shared/memberSummary';
import type { Coordinates } from '@/lib/model';
import { MAX_LABEL_GRAPHEMES, type Place, type PlaceKind } from '@/packages/shared';

type Translate = TFunction<'meetingPoint'>;

/** About a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** A search result that the organizer can select. */
export interface Candidate {
  id: string;
  kind: PlaceKind | 'address' | 'coordinates';
  name: string;
  detail: string;
  coordinates: Coordinates;
  /** The label that the pin starts with. */
  label: string;
}

/** Shortens `name` with an ellipsis to fit a meeting point's label. */
function truncateLabel(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= MAX_LABEL_GRAPHEMES) return name;
  const keptText = graphemes.slice(0, MAX_LABEL_GRAPHEMES - 1).join('');
  return `${keptText.trimEnd()}…`;
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

export function createPlaceCandidate(place: Place, t: Translate): Candidate {
  const { name, kind, lat, lon, city, country, matchedAlias } = place;
  const area = kind === 'town' ? [city, country].filter(Boolean).join(', ') : city;
  return {
    id: `${name} ${lat} ${lon}`,
    kind,
    name,
    detail: joinLabels([matchedAlias ?? t(`placeKind.${kind}`), area]),
    coordinates: { lat, lon },
    label: truncateLabel(name),
  };
}

export function createAddressCandidate(address: string, coordinates: Coordinates): Candidate {
  const detail = formatCoordinates(coordinates);
  const label = truncateLabel(address);
  return { id: detail, kind: 'address', name: address, detail, coordinates, label };
}

export function createCoordinatesCandidate(coordinates: Coordinates, t: Translate): Candidate {
  const detail = formatCoordinates(coordinates);
  const name = t('search.coordinates');
  return { id: detail, kind: 'coordinates', name, detail, coordinates, label: '' };
}
