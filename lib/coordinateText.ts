import { type Coordinates, coordinatesSchema } from './model';

const LATITUDE_LABEL = /\blat(?:itude)?\b ?[:=]?/gi;
const LONGITUDE_LABEL = /\b(?:lng|lon|long|longitude)\b ?[:=]?/gi;
const HEMISPHERE_WORD = /(\d ?[°'"]? ?)(north|south|east|west)\b/gi;
const TIME_OF_DAY = /\b\d{1,2}(?::\d\d){1,2}\b|\b\d{1,2} ?[ap]m\b/gi;
const WORD = /\p{L}[\p{L}']*/gu;
const NON_COORDINATE_CHARACTERS = /[^\dNSEW°'".,;/+ -]+/;
const TRIMMED_CANDIDATE = /(?:[-+]?\.?\d|[NSEW]).*[\dNSEW°'"]/;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
const UNSIGNED_ANGLE = `${NUMBER}(?:[ °'"]+${NUMBER}){0,2}[ °'"]*`;
const HEMISPHERE_PAIRS = [
  new RegExp(`^([NSEW] ?${UNSIGNED_ANGLE})${SEPARATOR}?([NSEW] ?${UNSIGNED_ANGLE})$`),
  new RegExp(`^(${UNSIGNED_ANGLE}[NSEW])${SEPARATOR}?(${UNSIGNED_ANGLE}[NSEW])['"]?$`),
];
const SYMBOL_ANGLE = `[-+]?${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?`;
const SIGNED_PAIRS = [
  createSignedPairPattern(SYMBOL_ANGLE, SEPARATOR),
  createSignedPairPattern(String.raw`[-+]?\d{1,3}\.\d+`, SEPARATOR),
  createSignedPairPattern(String.raw`[-+]?\d{1,3},\d+`, SEPARATOR),
  // A whole degree needs a comma, and "12,34" alone is one number with a decimal comma.
  createSignedPairPattern(String.raw`(?!\d+,\d+$)[-+]?\d{1,3}(?:\.\d+)?`, ' ?, ?'),
];

/** Next to words, a pair needs this precision to differ from prices and version numbers. */
const PRECISE_ANGLE = /°|\d[.,]\d{3}|[NSEW]/;

function createSignedPairPattern(angle: string, separator: string): RegExp {
  return new RegExp(`^(${angle})${separator}(${angle})['"]?$`);
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’‛ʹʼ´`]/g, "'")
    .replace(/[″“”„ʺ]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
}

/** Returns signed degrees, or NaN if minutes or seconds are out of range or follow a fraction. */
function parseAngle(angle: string): number {
  const parts = (angle.match(/\d+(?:[.,]\d+)?/g) ?? []).map((part) =>
    Number(part.replace(',', '.')),
  );
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds > 60 || !parts.slice(0, -1).every(Number.isInteger)) return NaN;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(angle) && magnitude > 0 ? -magnitude : magnitude;
}

function matchAngles(candidate: string, patterns: RegExp[]): string[] | undefined {
  return patterns
    .map((pattern) => pattern.exec(candidate))
    .find((match) => match !== null)
    ?.slice(1);
}

/** Returns the latitude's text and the longitude's text, or an empty array. */
function splitAngles(candidate: string, isLongitudeFirst: boolean): string[] {
  const signedAngles = matchAngles(candidate, SIGNED_PAIRS);
  if (signedAngles) return isLongitudeFirst ? signedAngles.reverse() : signedAngles;

  // "N1 W2" is a pair of postcodes or roads, not of angles.
  if (!/°|\d[., ]\d/.test(candidate)) return [];
  const angles = matchAngles(candidate, HEMISPHERE_PAIRS) ?? [];
  const latitude = angles.find((angle) => /[NS]/.test(angle));
  const longitude = angles.find((angle) => /[EW]/.test(angle));
  return latitude && longitude ? [latitude, longitude] : [];
}

/** Returns every in-range pair of angles that is written out in `text`. */
export function findCoordinatesInText(text: string): Coordinates[] {
  const normalizedText = normalizeSymbols(text);
  const longitudeLabelIndex = normalizedText.search(LONGITUDE_LABEL);
  const isLongitudeFirst =
    longitudeLabelIndex >= 0 && longitudeLabelIndex < normalizedText.search(LATITUDE_LABEL);

  const maskedText = normalizedText
    .replace(LATITUDE_LABEL, ' ')
    .replace(LONGITUDE_LABEL, ' ')
    .replace(HEMISPHERE_WORD, (_match, angle: string, word: string) => angle + word.charAt(0))
    .replace(TIME_OF_DAY, '|')
    .replace(WORD, (word) => (/^[nsew]'?$/i.test(word) ? word.toUpperCase() : '|'))
    .replace(/ +/g, ' ');
  const hasWords = maskedText.includes('|');

  return maskedText.split(NON_COORDINATE_CHARACTERS).flatMap((segment) => {
    const angles = splitAngles(TRIMMED_CANDIDATE.exec(segment)?.[0] ?? '', isLongitudeFirst);
    if (hasWords && !angles.every((angle) => PRECISE_ANGLE.test(angle))) return [];
    const [lat, lon] = angles.map(parseAngle);
    return coordinatesSchema.safeParse({ lat, lon }).data ?? [];
  });
}
