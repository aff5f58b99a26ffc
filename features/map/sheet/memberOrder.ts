import { compareJoinOrder } from '@/features/shared/memberSummary';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';
import type { CrewState } from '@/stores/crewStore';

/** Distances within one step rank equally, so GPS jitter seldom swaps rows under a thumb. */
const DISTANCE_STEP_M = 10;

/**
 * The friends' uids, nearest first, then those without a position. Ties, and every friend with a
 * position while `ownCoordinates` is null, keep the order in which they joined.
 */
export function sortFriendUids(
  { members, positions }: Pick<CrewState, 'members' | 'positions'>,
  ownUid: string | null,
  ownCoordinates: Coordinates | null,
): string[] {
  function computeRank(uid: string): number {
    const position = positions[uid];
    if (!position) return Number.MAX_SAFE_INTEGER;
    if (!ownCoordinates) return 0;
    return Math.round(computeDistanceM(ownCoordinates, position) / DISTANCE_STEP_M);
  }

  return Object.values(members)
    .filter((member) => member.uid !== ownUid)
    .map((member) => ({ member, rank: computeRank(member.uid) }))
    .sort(
      (first, second) => first.rank - second.rank || compareJoinOrder(first.member, second.member),
    )
    .map(({ member }) => member.uid);
}
