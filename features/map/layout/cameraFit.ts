import type { MapCamera } from '@/adapters';
import { estimatePinSize } from '@/features/shared/MeetingPointPin';
import { offsetCoordinates, wrapLongitude } from '@/lib/geo';
import {
  computeWorldSize,
  fitCamera,
  type ViewportPadding,
  type ViewportSize,
} from '@/lib/mapProjection';
import type { Coordinates, Fix, MeetingPoint } from '@/lib/model';
import type { Stores } from '@/stores/createStores';
import { spacing } from '@/theme';

import { isPoorFix } from '../poorFix';

const MAX_FIT_ZOOM = 17;
const WORLD_CAMERA: MapCamera = { center: { lat: 20, lon: 0 }, zoom: 1 };
/** Room for a marker at the edge. The right side also holds the map's controls. */
const CREW_MARGIN: ViewportPadding = { top: 64, right: 88, bottom: 92, left: 64 };
const OWN_MARGIN: ViewportPadding = { top: 32, right: 32, bottom: 32, left: 32 };
/** The margins shrink on a small phone, so that they leave this share of the visible height. */
const MIN_CONTENT_HEIGHT_RATIO = 0.25;

export interface MapViewport extends ViewportSize {
  /** The heights that the top controls and the collapsed sheet cover. */
  topInset: number;
  bottomInset: number;
}

export function computeVisibleHeight({ height, topInset, bottomInset }: MapViewport): number {
  return Math.max(height - topInset - bottomInset, 0);
}

/** A poor fix is framed with its whole accuracy ring. */
function listOwnPoints(ownFix: Fix | null): Coordinates[] {
  if (!isPoorFix(ownFix)) return ownFix ? [ownFix] : [];
  const radiusM = ownFix.accuracyM;
  return [
    offsetCoordinates(ownFix, -radiusM, -radiusM),
    offsetCoordinates(ownFix, radiusM, radiusM),
  ];
}

function fitPoints(
  points: Coordinates[],
  viewport: MapViewport,
  margin: ViewportPadding,
): MapCamera {
  if (points.length === 0) return WORLD_CAMERA;

  const { top, right, bottom, left } = margin;
  const visibleHeight = computeVisibleHeight(viewport);
  const marginScale = Math.min(
    1,
    (visibleHeight * (1 - MIN_CONTENT_HEIGHT_RATIO)) / (top + bottom),
  );
  const padding = {
    top: viewport.topInset + top * marginScale,
    bottom: viewport.bottomInset + bottom * marginScale,
    left,
    right,
  };
  return fitCamera(points, viewport, padding, MAX_FIT_ZOOM);
}

/** Fits `points`, then widens the margin on the side where the pin's label is cut off. */
function fitPointsAndPin(
  points: Coordinates[],
  pin: MeetingPoint,
  viewport: MapViewport,
): MapCamera {
  const allPoints = [...points, pin];
  const { center, zoom } = fitPoints(allPoints, viewport, CREW_MARGIN);
  const pinOffsetX = (wrapLongitude(pin.lon - center.lon) / 360) * computeWorldSize(zoom);
  const maxOffsetX = (viewport.width - estimatePinSize(pin.label).width) / 2 - spacing.lg;
  return fitPoints(allPoints, viewport, {
    ...CREW_MARGIN,
    left: CREW_MARGIN.left + Math.max(-pinOffsetX - maxOffsetX, 0),
    right: CREW_MARGIN.right + Math.max(pinOffsetX - maxOffsetX, 0),
  });
}

/** Frames the own position, every friend and the meeting point; without any, the saved spots. */
export function computeCrewCamera(stores: Stores, viewport: MapViewport): MapCamera {
  const { positions, meetingPoint } = stores.crew.getState();
  const { ownFix } = stores.device.getState();
  const friendPoints = Object.values(positions);
  const memberPoints = [...listOwnPoints(ownFix), ...friendPoints];
  if (meetingPoint) return fitPointsAndPin(memberPoints, meetingPoint, viewport);
  if (friendPoints.length > 0) return fitPoints(memberPoints, viewport, CREW_MARGIN);
  if (ownFix) return computeOwnCamera(ownFix, viewport);
  return fitPoints(stores.personal.getState().spots, viewport, CREW_MARGIN);
}

export function computeOwnCamera(ownFix: Fix, viewport: MapViewport): MapCamera {
  return fitPoints(listOwnPoints(ownFix), viewport, OWN_MARGIN);
}
