import type { TFunction } from 'i18next';

import type { Tone } from '@/components/ui';
import { describeAge, type AgeTone } from '@/lib/lastSeen';
import { getActiveStatus, isArrivalCurrent, isBatteryLow } from '@/lib/memberActivity';
import type { Arrival, MeetingPoint, Member, Position, StatusUpdate } from '@/lib/model';
import { MEETING_TARGET, type SharingState } from '@/packages/shared';

import { describeLastSeen, formatAge } from './memberText';

type Translate = TFunction<['common', 'map']>;

export type MemberState = 'no-location' | 'sharing' | 'paused' | 'arrived';

export interface MemberActivity {
  isOwn: boolean;
  sharingState: SharingState;
  /** Always null for the own member. */
  position: Position | null;
  statusUpdate: StatusUpdate | null;
  arrival: Arrival | null;
  isArrivalPending: boolean;
  /** How the arrival names the member who was found. */
  foundName: string;
  meetingPoint: MeetingPoint | null;
}

/** Every field is a primitive, so a shallow comparison detects a change of text. */
export interface ActivityLabels {
  state: MemberState;
  /** "sharing · now", "paused · stale 32 min" or "joined, no location yet". */
  statusLine: string;
  /** "now", "4 min ago" or "stale 32 min"; null without a position. */
  lastSeen: string | null;
  tone: AgeTone;
  /** The colour of `lastSeen` and `statusLine`. */
  textTone: Tone;
  /** "On my way". */
  status: string | null;
  /** "reached the pin 4 min ago" or "found Sam just now". */
  arrival: string | null;
  /** True if `arrival` ends with the age that `lastSeen` states. */
  isLastSeenInArrival: boolean;
  /** "12% battery" or "last seen with 3% battery". */
  lowBattery: string | null;
}

export function compareJoinOrder(first: Member, second: Member): number {
  return first.joinedAtMs - second.joinedAtMs || first.uid.localeCompare(second.uid);
}

/** "just now" or "32 min ago": the time of an event, for the end of a sentence. */
export function formatElapsedTime(t: Translate, elapsedMs: number): string {
  return describeAge(elapsedMs).unit === 'now' ? t('map:justNow') : formatAge(t, elapsedMs);
}

export function joinLabels(labels: (string | null)[]): string {
  return labels.filter((label) => label !== null).join(' · ');
}

function formatArrival(
  arrival: Arrival,
  { foundName, isArrivalPending }: MemberActivity,
  nowMs: number,
  t: Translate,
): string {
  const time = formatElapsedTime(t, nowMs - arrival.atMs);
  const text =
    arrival.target === MEETING_TARGET
      ? t('map:member.reachedMeetingPoint', { time })
      : t('map:member.foundFriend', { name: foundName, time });
  return joinLabels([text, isArrivalPending ? t('map:member.arrivalPending') : null]);
}

function formatLowBattery(percent: number | null, tone: AgeTone, t: Translate): string | null {
  if (!isBatteryLow(percent)) return null;
  return t(tone === 'fresh' ? 'map:member.lowBattery' : 'map:member.lastSeenLowBattery', {
    percent,
  });
}

function getMemberState(activity: MemberActivity, hasArrived: boolean): MemberState {
  if (activity.sharingState === 'paused') return 'paused';
  if (hasArrived) return 'arrived';
  const isLocated = activity.isOwn
    ? activity.sharingState === 'sharing'
    : activity.position !== null;
  return isLocated ? 'sharing' : 'no-location';
}

export function describeActivity(
  activity: MemberActivity,
  nowMs: number,
  t: Translate,
): ActivityLabels {
  const { position, statusUpdate, meetingPoint } = activity;
  const arrival =
    activity.arrival && isArrivalCurrent(activity.arrival, meetingPoint, nowMs)
      ? activity.arrival
      : null;
  const state = getMemberState(activity, arrival !== null);
  const status = statusUpdate && getActiveStatus(statusUpdate, nowMs);
  const age = position && describeLastSeen(t, nowMs - position.fixAtMs);
  const lastSeen = age?.label ?? null;
  const tone = age?.ageTone ?? 'fresh';

  return {
    state,
    statusLine: joinLabels([t(`map:member.state.${state}`), lastSeen]),
    lastSeen,
    tone,
    textTone: age?.textTone ?? 'secondary',
    status: status && t(`map:status.${status}`),
    arrival: arrival && formatArrival(arrival, activity, nowMs, t),
    isLastSeenInArrival: arrival !== null && formatAge(t, nowMs - arrival.atMs) === lastSeen,
    lowBattery: formatLowBattery(position?.batteryPercent ?? null, tone, t),
  };
}
