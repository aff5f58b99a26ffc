import fc from 'fast-check';
import type { z } from 'zod';

import { MAX_TEXT_ENVELOPE_BYTES } from '@/packages/shared';
import { PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { encodeJson, ENVELOPE_OVERHEAD_BYTES } from './envelope';
import { crewNameSchema, displayNameSchema, labelSchema, normalizeText } from './textInput';

/** At 35 bytes, as long as any standard emoji. */
const LONGEST_EMOJI = '👩🏽‍❤️‍💋‍👨🏿';

function getIssueMessages(schema: z.ZodType, text: string): string[] {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message) ?? [];
}

describe('normalizeText', () => {
  test.each([
    ['trims and collapses whitespace', ' Main \u00A0\t Stage ', 'Main Stage'],
    ['replaces line breaks', 'a\r\nb\u2028c\u0085d', 'a b c d'],
    ['composes accents', 'Zoe\u0308', 'Zoë'],
    ['drops control characters', 'S\u0000a\u001Bm', 'Sam'],
    ['drops bidi overrides', '\u202ESam\u202C \u2066Lee\u2069', 'Sam Lee'],
    ['drops zero-width spaces', '\uFEFFS\u200Ba\uFEFFm', 'Sam'],
    ['drops an unpaired surrogate', 'Sam\uD83D', 'Sam'],
    ['keeps joined emoji', LONGEST_EMOJI, LONGEST_EMOJI],
    ['keeps the tags of a subdivision flag', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
    ['keeps ZWNJ', 'علی\u200Cرضا', 'علی\u200Cرضا'],
  ])('%s', (_name, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('schemas', () => {
  test('a name is output normalized', () => {
    expect(displayNameSchema.parse('  Sam\nLee ')).toBe('Sam Lee');
  });

  test.each(['', ' \n', '\u200B', '\u200D\u200C', '\u3164', '\u2800', '\uFE0F'])(
    'the invisible name %j is required',
    (text) => {
      expect(getIssueMessages(displayNameSchema, text)).toEqual(['required']);
      expect(getIssueMessages(crewNameSchema, text)).toEqual(['required']);
    },
  );

  test('an invisible label is valid and empty', () => {
    expect(labelSchema.parse(' \u3164 ')).toBe('');
  });

  test.each([
    ['crew name', 40, crewNameSchema],
    ['display name', 24, displayNameSchema],
    ['label', 40, labelSchema],
  ])('a %s holds at most %d graphemes', (_name, maxCount, schema) => {
    expect(getIssueMessages(schema, LONGEST_EMOJI.repeat(maxCount))).toEqual([]);
    expect(getIssueMessages(schema, 'a'.repeat(maxCount + 1))).toEqual(['too-long']);
  });

  test('the longest valid label fits the envelope of a meeting point', () => {
    let label = `x${'\u0353'.repeat(MAX_TEXT_ENVELOPE_BYTES / 2)}`;
    while (!labelSchema.safeParse(label).success) label = label.slice(0, -1);
    const longestNumber = -0.0000012345678901234567;
    const payload = encodeJson({ lat: longestNumber, lon: longestNumber, label });
    expect(payload.length + ENVELOPE_OVERHEAD_BYTES).toBeLessThanOrEqual(MAX_TEXT_ENVELOPE_BYTES);
  });
});
