import { compareJoinOrder } from '@/features/shared/memberSummary';
import type { Coordinates, Spot } from '@/lib/model';
import type { CrewState } from '@/stores/crewStore';

import { clusterMarkers, type LayoutItem } from './markerLayout';
import { computeMarkerFootprints } from './markerMetrics';

/** More friends than this do not fit on a phone side by side, so neighbours share a marker. */
const MAX_UNCLUSTERED_FRIEND_COUNT = 12;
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

/** The markers that may be displaced, in order of priority: friends as they joined, then spots. */
export function listMapMarkers(
  { members, positions }: Pick<CrewState, 'members' | 'positions'>,
  spots: readonly Spot[],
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
    friends.length > MAX_UNCLUSTERED_FRIEND_COUNT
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
