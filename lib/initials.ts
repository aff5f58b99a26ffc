import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { hasVisibleCharacter, normalizeText } from './textInput';

function getFirstVisibleGrapheme(word: string): string {
  return collectGraphemes(word).find(hasVisibleCharacter) ?? '';
}

/** Returns the first grapheme of each of the first two words, in upper case. */
export function getInitials(displayName: string): string {
  // Upper-casing comes first because it can add graphemes: "ß" becomes "SS".
  const words = normalizeText(displayName).toUpperCase().split(' ').filter(hasVisibleCharacter);
  return words.slice(0, 2).map(getFirstVisibleGrapheme).join('');
}
