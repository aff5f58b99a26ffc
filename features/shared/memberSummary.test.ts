import { createSamplePosition, SAMPLE_CREW, SAMPLE_NOW_MS } from '@/dev/fixtures/sampleCrew';
import type { Arrival } from '@/lib/model';
import { createI18n } from '@/locales/createI18n';
import { MINUTE_MS } from '@/packages/shared';

import { describeActivity, type ActivityLabels, type MemberActivity } from './memberSummary';

const t = createI18n('en').getFixedT('en', ['common', 'map']);
const PIN_ARRIVAL = SAMPLE_CREW.arrivals.ines as Arrival;

function describeFriend(overrides: Partial<MemberActivity>, nowMs = SAMPLE_NOW_MS): ActivityLabels {
  const activity: MemberActivity = {
    isOwn: false,
    sharingState: 'sharing',
    position: createSamplePosition(0, 0, 0),
    statusUpdate: null,
    arrival: null,
    isArrivalPending: false,
    foundName: '',
    meetingPoint: SAMPLE_CREW.meetingPoint,
    ...overrides,
  };
  return describeActivity(activity, nowMs, t);
}

test.each<[string, Partial<MemberActivity>]>([
  ['sharing · now', {}],
  ['joined, no location yet', { position: null }],
  ['paused · stale 32 min', { sharingState: 'paused', position: createSamplePosition(0, 0, 32) }],
  ['arrived · now', { arrival: PIN_ARRIVAL }],
  ['sharing', { isOwn: true, position: null }],
])('builds the status line "%s"', (expectedLine, overrides) => {
  expect(describeFriend(overrides).statusLine).toBe(expectedLine);
});

test('says where and when a member arrived', () => {
  expect(describeFriend({ arrival: PIN_ARRIVAL }).arrival).toBe('reached the pin 4 min ago');
});

test('drops an arrival once its meeting point is gone', () => {
  expect(describeFriend({ arrival: PIN_ARRIVAL, meetingPoint: null }).arrival).toBeNull();
});

test('marks a pending arrival', () => {
  const arrival = { ...PIN_ARRIVAL, target: 'sam', atMs: SAMPLE_NOW_MS };

  const labels = describeFriend({ arrival, foundName: 'Sam', isArrivalPending: true });

  expect(labels.arrival).toBe('found Sam just now · not sent yet');
});

test.each([
  [29, 'On my way'],
  [30, null],
])('a status that is %d minutes old reads %s', (ageMinutes, expectedStatus) => {
  const statusUpdate = { status: 'on-my-way', statusAtMs: SAMPLE_NOW_MS } as const;

  const labels = describeFriend({ statusUpdate }, SAMPLE_NOW_MS + ageMinutes * MINUTE_MS);

  expect(labels.status).toBe(expectedStatus);
});

test.each([
  [21, 0, null],
  [20, 0, '20% battery'],
  [3, 45, 'last seen with 3% battery'],
])('a battery of %d percent, %d minutes ago, reads %s', (batteryPercent, ageMinutes, expected) => {
  const position = createSamplePosition(0, 0, ageMinutes, { batteryPercent });

  expect(describeFriend({ position }).lowBattery).toBe(expected);
});
