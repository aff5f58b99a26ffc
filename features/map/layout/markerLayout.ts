import { wrapLongitude } from '@/lib/geo';
import { projectToWorld, unprojectFromWorld, type WorldPoint } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

/** How far a marker extends from its anchor on each side, in points. */
export interface Footprint {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LayoutItem {
  coordinates: Coordinates;
  footprint: Footprint;
}

/** Primitives only, so that a memoized marker renders only when its own placement changes. */
export interface Placement extends Coordinates {
  /** From the true position to the drawn one, in points. Both are 0 unless it was displaced. */
  offsetX: number;
  offsetY: number;
}

interface Box {
  anchor: WorldPoint;
  footprint: Footprint;
}

const OFFSET_STEP_X = 22;
const OFFSET_STEP_Y = 18;
const MAX_OFFSET_STEP_COUNT = 11;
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

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.anchor.x - first.footprint.left < second.anchor.x + second.footprint.right &&
    second.anchor.x - second.footprint.left < first.anchor.x + first.footprint.right &&
    first.anchor.y - first.footprint.top < second.anchor.y + second.footprint.bottom &&
    second.anchor.y - second.footprint.top < first.anchor.y + first.footprint.bottom
  );
}

/** Whole points keep markers that exactly adjoin from overlapping by a rounding error. */
function createBox({ coordinates, footprint }: LayoutItem, originLon: number, zoom: number): Box {
  const { x, y } = projectNear(coordinates, originLon, zoom);
  return { anchor: { x: Math.round(x), y: Math.round(y) }, footprint };
}

function containsPoint(box: Box, point: WorldPoint): boolean {
  return isOverlapping(box, { anchor: point, footprint: NO_FOOTPRINT });
}

function containsBox(outer: Box, { anchor, footprint }: Box): boolean {
  return (
    containsPoint(outer, { x: anchor.x - footprint.left, y: anchor.y - footprint.top }) &&
    containsPoint(outer, { x: anchor.x + footprint.right, y: anchor.y + footprint.bottom })
  );
}

/** The nearest free offset. A marker that is in view is not displaced out of it if avoidable. */
function findFreeOffset(box: Box, occupiedBoxes: readonly Box[], visibleBox: Box): WorldPoint {
  const moveBox = (offset: WorldPoint): Box => ({ ...box, anchor: addOffset(box.anchor, offset) });
  const isFree = (offset: WorldPoint): boolean => {
    const movedBox = moveBox(offset);
    return !occupiedBoxes.some((occupiedBox) => isOverlapping(movedBox, occupiedBox));
  };
  if (isFree(NO_OFFSET)) return NO_OFFSET;

  const visibleOffset = containsPoint(visibleBox, box.anchor)
    ? CANDIDATE_OFFSETS.find((offset) => containsBox(visibleBox, moveBox(offset)) && isFree(offset))
    : undefined;
  return visibleOffset ?? CANDIDATE_OFFSETS.find(isFree) ?? NO_OFFSET;
}

/**
 * Gives each of `items`, in order, the nearest placement that overlaps neither `obstacles` nor an
 * earlier item. An item with no free placement within reach keeps its true position.
 * `visibleArea` is the uncovered part of the map, around the camera's centre.
 */
export function placeMarkers<Item extends LayoutItem>(
  items: readonly Item[],
  obstacles: readonly LayoutItem[],
  visibleArea: LayoutItem,
  zoom: number,
): { item: Item; placement: Placement }[] {
  const originLon = visibleArea.coordinates.lon;
  const visibleBox = createBox(visibleArea, originLon, zoom);
  const occupiedBoxes = obstacles.map((obstacle) => createBox(obstacle, originLon, zoom));

  return items.map((item) => {
    const { anchor, footprint } = createBox(item, originLon, zoom);
    const offset = findFreeOffset({ anchor, footprint }, occupiedBoxes, visibleBox);
    occupiedBoxes.push({ anchor: addOffset(anchor, offset), footprint });

    const isDisplaced = offset.x !== 0 || offset.y !== 0;
    const { lat, lon } = isDisplaced
      ? unprojectFromWorld(addOffset(projectToWorld(item.coordinates, zoom), offset), zoom)
      : item.coordinates;
    return { item, placement: { lat, lon, offsetX: offset.x, offsetY: offset.y } };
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
