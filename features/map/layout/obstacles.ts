import type { MapCamera } from '@/adapters';
import { estimatePinSize } from '@/features/shared/MeetingPointPin';
import { OWN_DOT_SIZE } from '@/features/shared/OwnMarker';
import type { Coordinates, MeetingPoint } from '@/lib/model';
import { sizes, spacing } from '@/theme';

import type { MapViewport } from './cameraFit';
import { MAX_SCALE_WIDTH } from './mapScale';
import type { Footprint, LayoutItem } from './markerLayout';

/** The bottom-right corner of the visible area that the two camera buttons take. */
const CONTROLS_WIDTH = spacing.lg + sizes.touchTarget;
const CONTROLS_HEIGHT = spacing.lg + 2 * sizes.touchTarget + spacing.sm;
/** The bottom-left corner that the scale bar takes. */
const SCALE_WIDTH = spacing.lg + MAX_SCALE_WIDTH;
const SCALE_HEIGHT = spacing.md + spacing.xl;

export function createPinObstacle(meetingPoint: MeetingPoint): LayoutItem {
  const { width, height } = estimatePinSize(meetingPoint.label);
  const footprint = { left: width / 2, right: width / 2, top: height, bottom: spacing.sm };
  return { coordinates: meetingPoint, footprints: [footprint] };
}

export function createOwnObstacle(coordinates: Coordinates): LayoutItem {
  const radius = OWN_DOT_SIZE / 2;
  const footprint = { left: radius, right: radius, top: radius, bottom: radius };
  return { coordinates, footprints: [footprint] };
}

function computeVisibleFootprint({ width, height, topInset, bottomInset }: MapViewport): Footprint {
  const top = height / 2 - topInset;
  const bottom = height / 2 - bottomInset;
  return { left: width / 2, right: width / 2, top, bottom };
}

export function createVisibleArea({ center }: MapCamera, viewport: MapViewport): LayoutItem {
  return { coordinates: center, footprints: [computeVisibleFootprint(viewport)] };
}

export function createControlsObstacle({ center }: MapCamera, viewport: MapViewport): LayoutItem {
  const { right, bottom } = computeVisibleFootprint(viewport);
  const footprint = { left: CONTROLS_WIDTH - right, right, top: CONTROLS_HEIGHT - bottom, bottom };
  return { coordinates: center, footprints: [footprint] };
}

export function createScaleObstacle({ center }: MapCamera, viewport: MapViewport): LayoutItem {
  const { left, bottom } = computeVisibleFootprint(viewport);
  const footprint = { left, right: SCALE_WIDTH - left, top: SCALE_HEIGHT - bottom, bottom };
  return { coordinates: center, footprints: [footprint] };
}
