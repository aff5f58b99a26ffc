import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

import { HOUR_MS, MINUTE_MS } from '@/packages/shared';

dayjs.extend(durationPlugin);

const AMBER_AFTER_MS = 10 * MINUTE_MS;
const STALE_AFTER_MS = 30 * MINUTE_MS;
const HOUR_UNIT_FROM_MS = 2 * HOUR_MS;
const DAY_UNIT_FROM_MS = 48 * HOUR_MS;

type AgeDescription =
  | { tone: 'fresh'; unit: 'now'; count: 0 }
  | { tone: 'fresh' | 'amber'; unit: 'minute'; count: number }
  | { tone: 'stale'; unit: 'minute' | 'hour' | 'day'; count: number };

export type AgeTone = AgeDescription['tone'];

type TimeLeftDescription =
  { unit: 'expired'; count: 0 } | { unit: 'minute' | 'hour'; count: number };

/** Classifies a position's age for its last-seen label. A negative `ageMs` counts as "now". */
export function describeAge(ageMs: number): AgeDescription {
  if (ageMs < MINUTE_MS) return { tone: 'fresh', unit: 'now', count: 0 };

  const countWholeUnits = (unit: 'minute' | 'hour' | 'day'): number =>
    Math.floor(dayjs.duration(ageMs).as(unit));

  if (ageMs <= STALE_AFTER_MS) {
    const tone = ageMs > AMBER_AFTER_MS ? 'amber' : 'fresh';
    return { tone, unit: 'minute', count: countWholeUnits('minute') };
  }
  const unit = selectStaleUnit(ageMs);
  return { tone: 'stale', unit, count: countWholeUnits(unit) };
}

function selectStaleUnit(ageMs: number): 'minute' | 'hour' | 'day' {
  if (ageMs >= DAY_UNIT_FROM_MS) return 'day';
  return ageMs >= HOUR_UNIT_FROM_MS ? 'hour' : 'minute';
}

/** Rounds to the nearest hour, so that a new invitation reads "24 h"; the last hour is in minutes. */
export function describeTimeLeft(timeLeftMs: number): TimeLeftDescription {
  if (timeLeftMs <= 0) return { unit: 'expired', count: 0 };

  const timeLeft = dayjs.duration(timeLeftMs);
  const minuteCount = Math.ceil(timeLeft.asMinutes());
  return minuteCount < 60
    ? { unit: 'minute', count: minuteCount }
    : { unit: 'hour', count: Math.round(timeLeft.asHours()) };
}
