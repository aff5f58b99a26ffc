const STOP_WORDS = new Set(['the', 'in']);

/** Letters that Unicode normalization does not reduce to a base letter. */
const LETTER_TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
};

/** Splits `text` into lower-case terms without accents, punctuation or stop words. */
export function extractTerms(text: string): string[] {
  return text
    .replace(/['’‘ʻʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_TRANSLITERATIONS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((term) => term !== '' && !STOP_WORDS.has(term));
}
