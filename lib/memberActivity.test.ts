import { MEETING_TARGET, MINUTE_MS } from '@/packages/shared';

import {
  findSuccessor,
  getActiveStatus,
  isArrivalAtMeetingPoint,
  isArrivalCurrent,
  isBatteryLow,
} from './memberActivity';

const NOON_MS = Date.UTC(2026, 7, 8, 12);
const EXPIRY_MS = NOON_MS + 30 * MINUTE_MS;
const MEETING_POINT = { lat: 51.15, lon: -2.58, label: '', setAtMs: NOON_MS - MINUTE_MS };
const PIN_ARRIVAL = {
  arrivalId: 'a1',
  target: MEETING_TARGET,
  meetingPointSetAtMs: MEETING_POINT.setAtMs,
  atMs: NOON_MS,
};
const FRIEND_ARRIVAL = { ...PIN_ARRIVAL, target: 'sam', meetingPointSetAtMs: null };

test('a status clears 30 minutes after it was set', () => {
  const statusUpdate = { status: 'on-my-way', statusAtMs: NOON_MS } as const;
  expect(getActiveStatus(statusUpdate, EXPIRY_MS - 1)).toBe('on-my-way');
  expect(getActiveStatus(statusUpdate, EXPIRY_MS)).toBeNull();
});

describe('arrivals', () => {
  test('an arrival is current for 30 minutes', () => {
    expect(isArrivalCurrent(PIN_ARRIVAL, MEETING_POINT, EXPIRY_MS - 1)).toBe(true);
    expect(isArrivalCurrent(PIN_ARRIVAL, MEETING_POINT, EXPIRY_MS)).toBe(false);
  });

  test.each([
    ['moved', { ...MEETING_POINT, setAtMs: NOON_MS + 1 }],
    ['cleared', null],
  ])('an arrival at the meeting point ends when that is %s', (_name, meetingPoint) => {
    expect(isArrivalCurrent(PIN_ARRIVAL, meetingPoint, NOON_MS + MINUTE_MS)).toBe(false);
  });

  test('finding a friend is current without a meeting point', () => {
    expect(isArrivalCurrent(FRIEND_ARRIVAL, null, NOON_MS)).toBe(true);
  });

  test('finding a friend is not an arrival at the meeting point', () => {
    expect(isArrivalAtMeetingPoint(FRIEND_ARRIVAL, MEETING_POINT)).toBe(false);
  });
});

test.each([
  [0, true],
  [20, true],
  [21, false],
  [null, false],
])('isBatteryLow(%s) is %s', (percent, expected) => {
  expect(isBatteryLow(percent)).toBe(expected);
});

describe('findSuccessor', () => {
  const organizer = { uid: 'organizer', joinedAtMs: 1 };

  test('returns the longest-joined other member', () => {
    const members = [organizer, { uid: 'a', joinedAtMs: 3 }, { uid: 'b', joinedAtMs: 2 }];
    expect(findSuccessor(members, organizer.uid)?.uid).toBe('b');
  });

  test('resolves a tie by uid', () => {
    const members = [organizer, { uid: 'b', joinedAtMs: 2 }, { uid: 'a', joinedAtMs: 2 }];
    expect(findSuccessor(members, organizer.uid)?.uid).toBe('a');
  });

  test('returns null when the organizer is alone', () => {
    expect(findSuccessor([organizer], organizer.uid)).toBeNull();
  });
});
