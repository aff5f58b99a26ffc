import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { describeAge, describeTimeLeft } from './lastSeen';

describe('describeAge', () => {
  test.each([
    [-HOUR_MS, 'fresh', 0, 'now'],
    [MINUTE_MS - 1, 'fresh', 0, 'now'],
    [MINUTE_MS, 'fresh', 1, 'minute'],
    [10 * MINUTE_MS, 'fresh', 10, 'minute'],
    [10 * MINUTE_MS + 1, 'amber', 10, 'minute'],
    [30 * MINUTE_MS, 'amber', 30, 'minute'],
    [30 * MINUTE_MS + 1, 'stale', 30, 'minute'],
    [2 * HOUR_MS - 1, 'stale', 119, 'minute'],
    [2 * HOUR_MS, 'stale', 2, 'hour'],
    [2 * DAY_MS - 1, 'stale', 47, 'hour'],
    [2 * DAY_MS, 'stale', 2, 'day'],
    [400 * DAY_MS, 'stale', 400, 'day'],
  ])('%d ms is %s, %d %s', (ageMs, tone, count, unit) => {
    expect(describeAge(ageMs)).toEqual({ tone, unit, count });
  });
});

describe('describeTimeLeft', () => {
  test.each([
    [DAY_MS + SECOND_MS, 24, 'hour'],
    [DAY_MS - SECOND_MS, 24, 'hour'],
    [80 * MINUTE_MS, 1, 'hour'],
    [HOUR_MS - SECOND_MS, 1, 'hour'],
    [59 * MINUTE_MS, 59, 'minute'],
    [1, 1, 'minute'],
    [0, 0, 'expired'],
    [-HOUR_MS, 0, 'expired'],
  ])('%d ms is %d %s', (timeLeftMs, count, unit) => {
    expect(describeTimeLeft(timeLeftMs)).toEqual({ unit, count });
  });
});
