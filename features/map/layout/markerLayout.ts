import { wrapLongitude } from '@/lib/geo';
import { projectToWorld, unprojectFromWorld, type WorldPoint } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

/** A rectangle, as its extent from an anchor on each side, in points. An extent may be negative. */
export interface Footprint {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LayoutItem {
  coordinates: Coordinates;
  footprints: readonly Footprint[];
}

/** Primitives only, so that a memoized marker renders only when its own placement changes. */
export interface Placement extends Coordinates {
  /** From the true position to the drawn one, in points. Both are 0 unless it was displaced. */
  offsetX: number;
  offsetY: number;
}

interface Shape {
  anchor: WorldPoint;
  footprints: readonly Footprint[];
}

const OFFSET_STEP_X = 18;
const OFFSET_STEP_Y = 18;
const MAX_OFFSET_STEP_COUNT = 12;
const NO_FOOTPRINT: Footprint = { left: 0, right: 0, top: 0, bottom: 0 };
const NO_OFFSET: WorldPoint = { x: 0, y: 0 };

const STEP_INDEXES = Array.from(
  { length: 2 * MAX_OFFSET_STEP_COUNT + 1 },
  (_, index) => index - MAX_OFFSET_STEP_COUNT,
);

/** A lattice around the true position, nearest first. */
const CANDIDATE_OFFSETS: readonly WorldPoint[] = STEP_INDEXES.flatMap((row) =>
  STEP_INDEXES.map((column) => ({ x: column * OFFSET_STEP_X, y: row * OFFSET_STEP_Y })),
).sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

/** Projects onto the copy of the world nearest `originLon`, so that longitude 180 is no seam. */
function projectNear(coordinates: Coordinates, originLon: number, zoom: number): WorldPoint {
  const lon = originLon + wrapLongitude(coordinates.lon - originLon);
  return projectToWorld({ lat: coordinates.lat, lon }, zoom);
}

function addOffset(point: WorldPoint, offset: WorldPoint): WorldPoint {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

/** Whole points keep markers that exactly adjoin from overlapping by a rounding error. */
function createShape(
  { coordinates, footprints }: LayoutItem,
  originLon: number,
  zoom: number,
): Shape {
  const { x, y } = projectNear(coordinates, originLon, zoom);
  return { anchor: { x: Math.round(x), y: Math.round(y) }, footprints };
}

function moveShape(shape: Shape, offset: WorldPoint): Shape {
  return { ...shape, anchor: addOffset(shape.anchor, offset) };
}

function isOverlapping(first: Shape, second: Shape): boolean {
  const deltaX = second.anchor.x - first.anchor.x;
  const deltaY = second.anchor.y - first.anchor.y;
  return first.footprints.some(({ left, right, top, bottom }) =>
    second.footprints.some(
      (other) =>
        -left < deltaX + other.right &&
        deltaX - other.left < right &&
        -top < deltaY + other.bottom &&
        deltaY - other.top < bottom,
    ),
  );
}

function containsPoint(shape: Shape, point: WorldPoint): boolean {
  return isOverlapping(shape, { anchor: point, footprints: [NO_FOOTPRINT] });
}

function containsShape(outer: Shape, { anchor, footprints }: Shape): boolean {
  return footprints.every(
    ({ left, right, top, bottom }) =>
      containsPoint(outer, { x: anchor.x - left, y: anchor.y - top }) &&
      containsPoint(outer, { x: anchor.x + right, y: anchor.y + bottom }),
  );
}

function isShapeFree(shape: Shape, occupiedShapes: readonly Shape[]): boolean {
  return !occupiedShapes.some((occupiedShape) => isOverlapping(shape, occupiedShape));
}

/** The nearest free offset. A marker that is in view is not displaced out of it if avoidable. */
function findFreeOffset(
  shape: Shape,
  occupiedShapes: readonly Shape[],
  visibleShape: Shape,
): WorldPoint {
  const isFree = (offset: WorldPoint): boolean =>
    isShapeFree(moveShape(shape, offset), occupiedShapes);
  if (isFree(NO_OFFSET)) return NO_OFFSET;

  const isVisible = (offset: WorldPoint): boolean =>
    containsShape(visibleShape, moveShape(shape, offset));
  const visibleOffset = containsPoint(visibleShape, shape.anchor)
    ? CANDIDATE_OFFSETS.find((offset) => isVisible(offset) && isFree(offset))
    : undefined;
  return visibleOffset ?? CANDIDATE_OFFSETS.find(isFree) ?? NO_OFFSET;
}

function createPlacement(coordinates: Coordinates, offset: WorldPoint, zoom: number): Placement {
  const { lat, lon } =
    offset === NO_OFFSET
      ? coordinates
      : unprojectFromWorld(addOffset(projectToWorld(coordinates, zoom), offset), zoom);
  return { lat, lon, offsetX: offset.x, offsetY: offset.y };
}

/**
 * Places `items` so that they overlap neither `obstacles` nor each other; an earlier item has
 * priority. An item with no free placement within reach keeps its true position.
 * `visibleArea` is the uncovered part of the map, around the camera's centre.
 */
export function placeMarkers<Item extends LayoutItem>(
  items: readonly Item[],
  obstacles: readonly LayoutItem[],
  visibleArea: LayoutItem,
  zoom: number,
): { item: Item; placement: Placement }[] {
  const originLon = visibleArea.coordinates.lon;
  const visibleShape = createShape(visibleArea, originLon, zoom);
  const occupiedShapes = obstacles.map((obstacle) => createShape(obstacle, originLon, zoom));

  return items.map((item) => {
    const shape = createShape(item, originLon, zoom);
    const offset = findFreeOffset(shape, occupiedShapes, visibleShape);
    occupiedShapes.push(moveShape(shape, offset));
    return { item, placement: createPlacement(item.coordinates, offset, zoom) };
  });
}

/** Adds each item to the first cluster whose first item is within `radius` points of it. */
export function clusterMarkers<Item extends Pick<LayoutItem, 'coordinates'>>(
  items: readonly Item[],
  radius: number,
  zoom: number,
): [Item, ...Item[]][] {
  const originLon = items[0]?.coordinates.lon ?? 0;
  const clusters: { center: WorldPoint; items: [Item, ...Item[]] }[] = [];
  for (const item of items) {
    const point = projectNear(item.coordinates, originLon, zoom);
    const cluster = clusters.find(
      ({ center }) => Math.hypot(center.x - point.x, center.y - point.y) <= radius,
    );
    if (cluster) cluster.items.push(item);
    else clusters.push({ center: point, items: [item] });
  }
  return clusters.map((cluster) => cluster.items);
}
