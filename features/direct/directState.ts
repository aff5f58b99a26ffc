import type { LocationBlocker } from '@/features/shared/useLocationBlocker';
import type { MemberSummary } from '@/features/shared/useMemberSummary';
import type { Guidance, MeasuredCoordinates } from '@/lib/guidance';

export type DirectTarget = {
  name: string;
  /** Null for a member who has not shared a location yet. */
  position: MeasuredCoordinates | null;
} & (
  | { kind: 'member'; uid: string; summary: MemberSummary }
  | { kind: 'meeting-point' }
  | { kind: 'spot' }
);

/** Why there is no distance to show. */
export type BlockingReason = 'no-target-position' | LocationBlocker | 'no-own-fix';

export type DirectState =
  { kind: 'blocked'; reason: BlockingReason } | { kind: 'guiding'; guidance: Guidance };

/** True if the target may have moved far from its position. */
export function isTargetOutdated(target: DirectTarget): boolean {
  if (target.kind !== 'member') return false;
  return target.summary.tone !== 'fresh' || target.summary.state === 'paused';
}

export function isWithinRadarRange(state: DirectState): boolean {
  return state.kind === 'guiding' && ['close', 'nearby'].includes(state.guidance.proximity);
}
