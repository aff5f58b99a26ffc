/**
 * @jest-environment ./tests/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/London"}
 */
import type { SharingDuration } from './model';
import { computeSharingEndMs } from './sharingTimer';

// In 2026, London changes to +01:00 on 29 March and back to +00:00 on 25 October.

test.each<[SharingDuration, string, string, string]>([
  ['two-hours', 'across midnight', '2026-06-26T23:30+01:00', '2026-06-27T01:30+01:00'],
  ['two-hours', 'as clocks go forward', '2026-03-29T00:30+00:00', '2026-03-29T03:30+01:00'],
  ['until-6am', 'before midnight', '2026-06-30T23:59:30+01:00', '2026-07-01T06:00+01:00'],
  ['until-6am', 'after midnight', '2026-06-27T00:01+01:00', '2026-06-27T06:00+01:00'],
  ['until-6am', 'just before 6:00', '2026-06-27T05:59:59+01:00', '2026-06-27T06:00+01:00'],
  ['until-6am', 'at 6:00', '2026-06-27T06:00+01:00', '2026-06-28T06:00+01:00'],
  ['until-6am', 'as clocks go forward', '2026-03-28T23:30+00:00', '2026-03-29T06:00+01:00'],
  ['until-6am', 'as clocks go back', '2026-10-24T22:00+01:00', '2026-10-25T06:00+00:00'],
  ['until-6am', 'in the repeated hour', '2026-10-25T01:30+01:00', '2026-10-25T06:00+00:00'],
  ['three-days', 'over a weekend', '2026-06-26T14:00+01:00', '2026-06-29T14:00+01:00'],
  ['three-days', 'as clocks go back', '2026-10-23T14:00+01:00', '2026-10-26T14:00+00:00'],
])('%s, %s', (duration, _name, startTime, expectedEndTime) => {
  expect(computeSharingEndMs(duration, Date.parse(startTime))).toBe(Date.parse(expectedEndTime));
});

test('until-paused has no end', () => {
  expect(computeSharingEndMs('until-paused', Date.parse('2026-06-26T12:00Z'))).toBeNull();
});
