import type { MapCamera } from '@/adapters';
import { offsetCoordinates } from '@/lib/geo';
import { fitCamera, type ViewportPadding, type ViewportSize } from '@/lib/mapProjection';
import type { Coordinates, Fix } from '@/lib/model';
import type { Stores } from '@/stores/createStores';

import { isPoorFix } from '../poorFix';

const MAX_FIT_ZOOM = 17;
const WORLD_CAMERA: MapCamera = { center: { lat: 20, lon: 0 }, zoom: 1 };
/** Room for a marker or the pin at the edge. The right side also holds the map's controls. */
const CREW_MARGIN: ViewportPadding = { top: 64, right: 112, bottom: 92, left: 64 };
const OWN_MARGIN: ViewportPadding = { top: 32, right: 32, bottom: 32, left: 32 };
/** The margins shrink on a small phone, so that they leave this share of the visible height. */
const MIN_CONTENT_HEIGHT_RATIO = 0.3;

export interface MapViewport extends ViewportSize {
  /** The heights that the top controls and the collapsed sheet cover. */
  topInset: number;
  bottomInset: number;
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
  const visibleHeight = Math.max(viewport.height - viewport.topInset - viewport.bottomInset, 0);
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

/** Frames the own position, every friend and the meeting point; without any, the saved spots. */
export function computeCrewCamera(stores: Stores, viewport: MapViewport): MapCamera {
  const { positions, meetingPoint } = stores.crew.getState();
  const { ownFix } = stores.device.getState();
  const crewPoints = [...Object.values(positions), ...(meetingPoint ? [meetingPoint] : [])];
  if (crewPoints.length > 0) {
    return fitPoints([...listOwnPoints(ownFix), ...crewPoints], viewport, CREW_MARGIN);
  }
  if (ownFix) return computeOwnCamera(ownFix, viewport);
  return fitPoints(stores.personal.getState().spots, viewport, CREW_MARGIN);
}

export function computeOwnCamera(ownFix: Fix, viewport: MapViewport): MapCamera {
  return fitPoints(listOwnPoints(ownFix), viewport, OWN_MARGIN);
}
