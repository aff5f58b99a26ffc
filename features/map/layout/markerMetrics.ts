import { sizes, spacing, typography } from '@/theme';

import type { Footprint } from './markerLayout';

export const MARKER_HEAD_SIZE = sizes.touchTarget;
export const MARKER_BORDER_WIDTH = 2.5;
export const MARKER_LABEL_GAP = spacing.xxs;
export const MARKER_LABEL_PADDING = spacing.xxs;
export const MARKER_LABEL_MAX_WIDTH = 112;

/** About the width of "stale 32 min", the longest last-seen label. */
const FOOTPRINT_WIDTH = 88;

export function computeMarkerHeight(labelLineCount: number): number {
  const textHeight = labelLineCount * typography.captionStrong.lineHeight;
  return MARKER_HEAD_SIZE + MARKER_LABEL_GAP + 2 * MARKER_LABEL_PADDING + textHeight;
}

/** A marker is anchored at the centre of its head. A second label line is also wider. */
export function computeMarkerFootprint(labelLineCount: number): Footprint {
  const width = labelLineCount > 1 ? MARKER_LABEL_MAX_WIDTH : FOOTPRINT_WIDTH;
  return {
    left: width / 2,
    right: width / 2,
    top: MARKER_HEAD_SIZE / 2,
    bottom: computeMarkerHeight(labelLineCount) - MARKER_HEAD_SIZE / 2 + spacing.xs,
  };
}
