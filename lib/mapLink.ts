import { findCoordinatesInText } from './coordinateText';
import { type Coordinates, coordinatesSchema } from './model';

const MAP_LINK_PREFIXES = [
  String.raw`geo:(?=\S)`,
  String.raw`(?:maps|comgooglemaps)://`,
  String.raw`maps\.apple(?:\.com)?/`,
  String.raw`maps\.google\.[a-z.]{2,6}[/?]`,
  String.raw`google\.[a-z.]{2,6}/maps`,
  String.raw`maps\.app\.goo\.gl/`,
  String.raw`goo\.gl/maps`,
  String.raw`(?:openstreetmap|osm)\.org/`,
];
const MAP_LINK = new RegExp(
  String.raw`\b(?:${MAP_LINK_PREFIXES.join('|')})(?:, (?=-?\d+\.)|\S)*`,
  'gi',
);

const DECIMAL = String.raw`[-+]?\d+(?:\.\d+)?`;
const DECIMAL_PAIR = new RegExp(
  String.raw`^(?:loc:)? ?(${DECIMAL}) ?, ?(${DECIMAL})(?:,${DECIMAL})? ?(?:[^\w\s,]|,$|$)`,
);
const GOOGLE_PIN = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`, 'g');
const GOOGLE_PATH_PIN = /\/maps\/(?:place|search|dir\/[^/]*)\/([^/?@]+)/;
const GOOGLE_VIEWPORT = /\/@([^/?]+),[\d.]+[a-z]/;
const PIN_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr', 'marker'];

/** Unlike `decodeURIComponent`, this reads "+" as a space and accepts a truncated escape. */
function decodeComponent(component: string | undefined): string | null {
  return new URLSearchParams(`value=${component ?? ''}`).get('value');
}

/** Lists the parts of `link` that can hold coordinates: the pin first, then the viewport. */
function listCandidates(link: string): (string | null | undefined)[] {
  const parameters = new URLSearchParams(link.replace(/&amp;|[?#]/g, '&'));
  const pins = [
    // A link to a place that was opened from another place lists the current one last.
    [...link.matchAll(GOOGLE_PIN)].pop()?.slice(1).join(','),
    [parameters.get('mlat'), parameters.get('mlon')].join(','),
    ...PIN_PARAMETERS.map((name) => parameters.get(name)),
    decodeComponent(GOOGLE_PATH_PIN.exec(link)?.[1]),
    // "geo:0,0?q=…" is Android's form for a search without a position.
    decodeComponent(/^geo:(?!0,0\?q=)([^?]+)/i.exec(link)?.[1]),
    parameters.get('ll'),
  ];
  // The viewport of a route is halfway between its ends.
  if (link.includes('/maps/dir/')) return pins;
  return [
    ...pins,
    GOOGLE_VIEWPORT.exec(link)?.[1]?.split(',', 2).join(','),
    parameters.get('center'),
    parameters.get('sll'),
    parameters.get('map')?.split('/').slice(1).join(','),
  ];
}

export function findMapLinks(text: string): string[] {
  return text.match(MAP_LINK) ?? [];
}

export function parseMapLink(link: string): Coordinates | null {
  for (const candidate of listCandidates(link)) {
    if (!candidate) continue;
    const pair = DECIMAL_PAIR.exec(candidate);
    if (pair) {
      return (
        coordinatesSchema.safeParse({ lat: Number(pair[1]), lon: Number(pair[2]) }).data ?? null
      );
    }
    const [writtenCoordinates] = findCoordinatesInText(candidate);
    if (writtenCoordinates) return writtenCoordinates;
  }
  return null;
}
