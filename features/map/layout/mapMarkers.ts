import { compareJoinOrder } from '@/features/shared/memberSummary';
import type { Coordinates, Spot } from '@/lib/model';
import type { CrewState } from '@/stores/crewStore';

import { computeVisibleHeight, type MapViewport } from './cameraFit';
import { clusterMarkers, type LayoutItem } from './markerLayout';
import { computeMarkerFootprints } from './markerMetrics';

const MAX_UNCLUSTERED_FRIEND_COUNT = 12;
/** The visible area that a marker needs, in square points, with its share of the free space. */
const AREA_PER_MARKER = 11_000;
/** The width that the camera buttons take, and the height that the pin and the attribution take. */
const RESERVED_SIZE = { width: 60, height: 96 };
const CLUSTER_RADIUS = 80;
const CLUSTER_HEAD_WIDTH = 72;

export type MapMarkerItem = LayoutItem &
  (
    | { kind: 'member'; uid: string }
    | { kind: 'cluster'; uids: [string, ...string[]] }
    | { kind: 'spot'; spot: Spot }
  );

interface LocatedFriend {
  uid: string;
  coordinates: Coordinates;
  hasCaption: boolean;
}

function createMemberItem({ uid, coordinates, hasCaption }: LocatedFriend): MapMarkerItem {
  const footprints = computeMarkerFootprints(hasCaption ? 2 : 1);
  return { kind: 'member', uid, coordinates, footprints };
}

function createClusterItem([first, ...others]: [LocatedFriend, ...LocatedFriend[]]): MapMarkerItem {
  if (others.length === 0) return createMemberItem(first);
  return {
    kind: 'cluster',
    uids: [first.uid, ...others.map(({ uid }) => uid)],
    coordinates: first.coordinates,
    footprints: computeMarkerFootprints(1, CLUSTER_HEAD_WIDTH),
  };
}

/** How many markers fit side by side. With more friends than this, neighbours share a marker. */
function computeMarkerCapacity(viewport: MapViewport): number {
  const width = viewport.width - RESERVED_SIZE.width;
  const height = computeVisibleHeight(viewport) - RESERVED_SIZE.height;
  return Math.min(Math.floor((width * height) / AREA_PER_MARKER), MAX_UNCLUSTERED_FRIEND_COUNT);
}

/** The markers that may be displaced, in order of priority: friends as they joined, then spots. */
export function listMapMarkers(
  { members, positions }: Pick<CrewState, 'members' | 'positions'>,
  spots: readonly Spot[],
  viewport: MapViewport,
  zoom: number,
): MapMarkerItem[] {
  const friends = Object.values(members)
    .sort(compareJoinOrder)
    .flatMap(({ uid, sharingState }): LocatedFriend[] => {
      const position = positions[uid];
      if (!position) return [];
      const hasCaption = sharingState === 'paused' || position.status !== null;
      return [{ uid, coordinates: position, hasCaption }];
    });

  const friendItems =
    friends.length > computeMarkerCapacity(viewport)
      ? clusterMarkers(friends, CLUSTER_RADIUS, zoom).map(createClusterItem)
      : friends.map(createMemberItem);
  const spotItems = spots.map((spot): MapMarkerItem => ({
    kind: 'spot',
    spot,
    coordinates: spot,
    footprints: computeMarkerFootprints(1),
  }));
  return [...friendItems, ...spotItems];
}
