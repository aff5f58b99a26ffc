import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import {
  MAX_CREW_NAME_GRAPHEMES,
  MAX_DISPLAY_NAME_GRAPHEMES,
  MAX_LABEL_GRAPHEMES,
  MAX_TEXT_ENVELOPE_BYTES,
} from '@/packages/shared';

import { encodeJson, ENVELOPE_OVERHEAD_BYTES } from './envelope';

export { countGraphemes };

/** Room for the rest of the largest JSON payload: the keys and coordinates of a meeting point. */
const RESERVED_JSON_BYTES = 128;
const MAX_TEXT_JSON_BYTES = MAX_TEXT_ENVELOPE_BYTES - ENVELOPE_OVERHEAD_BYTES - RESERVED_JSON_BYTES;

const TABS_AND_LINE_BREAKS = /[\t\n\v\f\r\u0085]/g;
/**
 * Controls, unpaired surrogates, bidi controls, soft hyphen, zero-width space, word joiner and byte
 * order mark. ZWJ and ZWNJ stay, because emoji and Persian spelling depend on them.
 */
const DROPPED_CHARACTERS = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00AD\u200B\u2060\uFEFF]/gu;
/** U+2800 is the blank Braille pattern. A combining mark is visible only on a base character. */
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

/** Returns `text` as one trimmed line in NFC, or the empty string if nothing in it is visible. */
export function normalizeText(text: string): string {
  const normalizedText = text
    .replace(TABS_AND_LINE_BREAKS, ' ')
    .replace(DROPPED_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return hasVisibleCharacter(normalizedText) ? normalizedText : '';
}

function createTextSchema(maxGraphemeCount: number): z.ZodString {
  // One grapheme can hold any number of combining marks, so the byte length needs its own bound.
  const isWithinLimits = (text: string): boolean =>
    countGraphemes(text) <= maxGraphemeCount && encodeJson(text).length <= MAX_TEXT_JSON_BYTES;
  return z.string().overwrite(normalizeText).refine(isWithinLimits, 'too-long');
}

// Each schema outputs normalized text. Its issue messages are the keys `required` and `too-long`.

export const crewNameSchema = createTextSchema(MAX_CREW_NAME_GRAPHEMES).min(1, 'required');
export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_GRAPHEMES).min(1, 'required');
export const labelSchema = createTextSchema(MAX_LABEL_GRAPHEMES);
