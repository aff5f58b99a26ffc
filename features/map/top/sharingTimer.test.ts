import type { SharingDuration } from '@/lib/model';
import { computeSharingEndMs } from '@/lib/sharingTimer';
import { SECOND_MS } from '@/packages/shared';

import { formatEndTime, inferSharingDuration } from './sharingTimer';

const SATURDAY_EVENING_MS = new Date(2026, 7, 8, 21, 41).getTime();

test.each<SharingDuration>(['two-hours', 'until-6am', 'three-days', 'until-paused'])(
  'infers %s from its end time, also before the next clock tick',
  (duration) => {
    const endsAtMs = computeSharingEndMs(duration, SATURDAY_EVENING_MS + 4 * SECOND_MS);

    expect(inferSharingDuration(endsAtMs, SATURDAY_EVENING_MS)).toBe(duration);
  },
);

test('formats an end within a day as a time of day', () => {
  const endsAtMs = new Date(2026, 7, 9, 6).getTime();

  expect(formatEndTime(endsAtMs, SATURDAY_EVENING_MS, 'en-GB')).toMatch(/^0?6:00$/);
});

test('adds the weekday to a later end', () => {
  const endsAtMs = new Date(2026, 7, 11, 21, 41).getTime();

  expect(formatEndTime(endsAtMs, SATURDAY_EVENING_MS, 'en-GB')).toBe('Tue 21:41');
});
