import { countGraphemes } from '@/lib/textInput';

const MIN_FONT_SIZE = 40;
const MAX_FONT_SIZE = 180;
/** A grapheme's box as multiples of the font size, with room for capitals and for wrapping. */
const GRAPHEME_WIDTH_RATIO = 0.72;
export const LINE_HEIGHT_RATIO = 1.2;
const MAX_AREA_COVERAGE = 0.6;

/** The largest font size at which `name` fits the area without breaking a word, within limits. */
export function computeNameFontSize(name: string, area: { width: number; height: number }): number {
  const longestWordLength = Math.max(...name.split(' ').map(countGraphemes));
  const sizeByWidth = area.width / (longestWordLength * GRAPHEME_WIDTH_RATIO);
  const sizeByArea = Math.sqrt(
    (area.width * area.height * MAX_AREA_COVERAGE) /
      (countGraphemes(name) * GRAPHEME_WIDTH_RATIO * LINE_HEIGHT_RATIO),
  );
  return Math.floor(Math.max(MIN_FONT_SIZE, Math.min(sizeByWidth, sizeByArea, MAX_FONT_SIZE)));
}
