import type { SharingDuration } from '@/lib/model';
import { computeSharingEndMs } from '@/lib/sharingTimer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/packages/shared';

/** The label clock ticks after the timer is set, so a new timer can seem this much longer. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** The profile saves only the end time, so this returns the option that best describes it. */
export function inferSharingDuration(endsAtMs: number | null, nowMs: number): SharingDuration {
  if (endsAtMs === null) return 'until-paused';
  if (endsAtMs === computeSharingEndMs('until-6am', nowMs)) return 'until-6am';
  return endsAtMs - nowMs <= 2 * HOUR_MS + CLOCK_TOLERANCE_MS ? 'two-hours' : 'three-days';
}

/** The local time of day, after the weekday when the end is more than a day away. */
export function formatEndTime(endsAtMs: number, nowMs: number, languageTag: string): string {
  return new Intl.DateTimeFormat(languageTag, {
    weekday: endsAtMs - nowMs > DAY_MS ? 'short' : undefined,
    hour: 'numeric',
    minute: '2-digit',
  }).format(endsAtMs);
}
