import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MIN_FONT_SIZE = 32;
const MAX_FONT_SIZE = 180;
export const LINE_HEIGHT_RATIO = 1.2;
/** Wrapping leaves the rest of the area empty. */
const MAX_AREA_COVERAGE = 0.7;
/** Lower-case letters other than m and w. Every other grapheme counts as 1 em wide. */
const NARROW_GRAPHEME = /^(?![mw])\p{Ll}/u;
const NARROW_WIDTH_EM = 0.62;

function estimateWidthEm(text: string): number {
  return [...splitGraphemes(text)].reduce(
    (widthEm, grapheme) => widthEm + (NARROW_GRAPHEME.test(grapheme) ? NARROW_WIDTH_EM : 1),
    0,
  );
}

/** The largest font size at which `name` fits `area` without breaking a word, within limits. */
export function computeNameFontSize(name: string, area: { width: number; height: number }): number {
  const sizeByWidth = area.width / Math.max(...name.split(' ').map(estimateWidthEm));
  const sizeByArea = Math.sqrt(
    (area.width * area.height * MAX_AREA_COVERAGE) / (estimateWidthEm(name) * LINE_HEIGHT_RATIO),
  );
  return Math.floor(Math.max(MIN_FONT_SIZE, Math.min(sizeByWidth, sizeByArea, MAX_FONT_SIZE)));
}
