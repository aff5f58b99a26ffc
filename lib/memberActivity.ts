import { MEETING_TARGET, MINUTE_MS } from '@/packages/shared';

import type { Arrival, MeetingPoint, Member, MemberStatus, StatusUpdate } from './model';

const STATUS_LIFETIME_MS = 30 * MINUTE_MS;
const ARRIVAL_LIFETIME_MS = 30 * MINUTE_MS;
const LOW_BATTERY_PERCENT = 20;

/** Returns the status until 30 minutes after `statusAtMs`, and null from then on. */
export function getActiveStatus(statusUpdate: StatusUpdate, nowMs: number): MemberStatus | null {
  return nowMs - statusUpdate.statusAtMs < STATUS_LIFETIME_MS ? statusUpdate.status : null;
}

/** True if `arrival` is at this meeting point, and not at one that was since moved or cleared. */
export function isArrivalAtMeetingPoint(
  arrival: Pick<Arrival, 'target' | 'meetingPointSetAtMs'>,
  meetingPoint: Pick<MeetingPoint, 'setAtMs'> | null,
): boolean {
  return arrival.target === MEETING_TARGET && arrival.meetingPointSetAtMs === meetingPoint?.setAtMs;
}

/** True while `arrival` is the member's status: for 30 minutes, unless its meeting point changed. */
export function isArrivalCurrent(
  arrival: Arrival,
  meetingPoint: MeetingPoint | null,
  nowMs: number,
): boolean {
  if (nowMs - arrival.atMs >= ARRIVAL_LIFETIME_MS) return false;
  return arrival.target !== MEETING_TARGET || isArrivalAtMeetingPoint(arrival, meetingPoint);
}

export function isBatteryLow(percent: number | null): boolean {
  return percent !== null && percent <= LOW_BATTERY_PERCENT;
}

/** Returns the longest-joined member other than the organizer; a tie goes to the lower uid. */
export function findSuccessor<Candidate extends Pick<Member, 'uid' | 'joinedAtMs'>>(
  members: readonly Candidate[],
  organizerUid: string,
): Candidate | null {
  const candidates = members
    .filter((member) => member.uid !== organizerUid)
    .sort((left, right) => left.joinedAtMs - right.joinedAtMs || (left.uid < right.uid ? -1 : 1));
  return candidates[0] ?? null;
}
