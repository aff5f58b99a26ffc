import { sizes, spacing, typography } from '@/theme';

import type { Footprint } from './markerLayout';

export const MARKER_HEAD_SIZE = sizes.touchTarget;
export const MARKER_BORDER_WIDTH = 2.5;
export const MARKER_LABEL_GAP = spacing.xxs;
export const MARKER_LABEL_PADDING = spacing.xxs;
export const MARKER_LABEL_MAX_WIDTH = 112;

/** About the width of "stale 32 min", the longest last-seen label. */
const LAST_SEEN_LABEL_WIDTH = 88;

export function computeMarkerHeight(labelLineCount: number): number {
  const textHeight = labelLineCount * typography.captionStrong.lineHeight;
  return MARKER_HEAD_SIZE + MARKER_LABEL_GAP + 2 * MARKER_LABEL_PADDING + textHeight;
}

/** The head and the label, from the centre of the head. A label of two lines is also wider. */
export function computeMarkerFootprints(
  labelLineCount: number,
  headWidth: number = MARKER_HEAD_SIZE,
): Footprint[] {
  const headRadius = MARKER_HEAD_SIZE / 2;
  const headExtent = headWidth / 2 + spacing.xxs;
  const labelExtent = (labelLineCount > 1 ? MARKER_LABEL_MAX_WIDTH : LAST_SEEN_LABEL_WIDTH) / 2;
  const bottom = computeMarkerHeight(labelLineCount) - headRadius + spacing.xs;
  return [
    { left: headExtent, right: headExtent, top: headRadius, bottom: headRadius },
    { left: labelExtent, right: labelExtent, top: -headRadius, bottom },
  ];
}
