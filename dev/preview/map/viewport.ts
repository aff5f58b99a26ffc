import type { MapCamera } from '@/adapters';
import { wrapLongitude } from '@/lib/geo';
import { projectToWorld, unprojectFromWorld } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

const MIN_ZOOM = 1;
const MAX_ZOOM = 20;

/** In points from the middle of the map view. */
export interface ViewOffset {
  x: number;
  y: number;
}

export function projectToView(camera: MapCamera, { lat, lon }: Coordinates): ViewOffset {
  const nearestLon = camera.center.lon + wrapLongitude(lon - camera.center.lon);
  const point = projectToWorld({ lat, lon: nearestLon }, camera.zoom);
  const center = projectToWorld(camera.center, camera.zoom);
  return { x: point.x - center.x, y: point.y - center.y };
}

export function unprojectFromView(camera: MapCamera, offset: ViewOffset): Coordinates {
  const center = projectToWorld(camera.center, camera.zoom);
  return unprojectFromWorld({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

/** Moves the map's content by `delta`. */
export function panCamera(camera: MapCamera, delta: ViewOffset): MapCamera {
  return { ...camera, center: unprojectFromView(camera, { x: -delta.x, y: -delta.y }) };
}

/** Keeps the coordinates under `focus` where they are. */
export function zoomCamera(camera: MapCamera, zoomDelta: number, focus: ViewOffset): MapCamera {
  const zoom = Math.min(Math.max(camera.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
  return panCamera({ center: unprojectFromView(camera, focus), zoom }, focus);
}

export function interpolateCamera(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  const offset = projectToView(from, to.center);
  return {
    center: unprojectFromView(from, { x: offset.x * fraction, y: offset.y * fraction }),
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
  };
}
