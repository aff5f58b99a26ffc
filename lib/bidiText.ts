/** Hebrew, Arabic and the other right-to-left blocks of the Basic Multilingual Plane. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps right-to-left `text` from reordering the words and numbers around it in a sentence. */
export function isolateRightToLeftText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text)
    ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}
