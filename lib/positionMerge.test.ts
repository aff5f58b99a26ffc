import { MINUTE_MS, SECOND_MS } from '@/packages/shared';

import { describeAge } from './lastSeen';
import type { Position } from './model';
import { mergePosition } from './positionMerge';

const NOON_MS = Date.UTC(2026, 7, 8, 12);
const LATER_MS = NOON_MS + 5 * MINUTE_MS;

function createPosition(changes: Partial<Position> = {}): Position {
  return {
    lat: 51.15,
    lon: -2.58,
    accuracyM: 8,
    fixAtMs: NOON_MS,
    batteryPercent: 50,
    status: null,
    statusAtMs: 0,
    ...changes,
  };
}

test('field case 1: a 35-minute-old fix that is published now is stale', () => {
  const nowMs = NOON_MS + 35 * MINUTE_MS;
  const { fixAtMs } = mergePosition(undefined, createPosition(), nowMs);
  expect(describeAge(nowMs - fixAtMs)).toEqual({ tone: 'stale', unit: 'minute', count: 35 });
});

test('field case 2: a fix from 12:00 does not replace one from 12:05', () => {
  const current = createPosition({ lat: 51.16, fixAtMs: LATER_MS, batteryPercent: 49 });
  expect(mergePosition(current, createPosition(), LATER_MS)).toBe(current);
});

test('field case 3: a fix dated 90 min ahead does not block a correct one 15 s later', () => {
  const futureDated = createPosition({ fixAtMs: NOON_MS + 90 * MINUTE_MS });
  const correct = createPosition({ lat: 51.16, fixAtMs: NOON_MS + 15 * SECOND_MS });
  const current = mergePosition(undefined, futureDated, NOON_MS);
  expect(mergePosition(current, correct, correct.fixAtMs)).toEqual(correct);
});

test('both times are clamped to the time of receipt', () => {
  const incoming = createPosition({ fixAtMs: LATER_MS, statusAtMs: LATER_MS });
  expect(mergePosition(undefined, incoming, NOON_MS)).toMatchObject({
    fixAtMs: NOON_MS,
    statusAtMs: NOON_MS,
  });
});

test('a newer status is taken from a position with older coordinates', () => {
  const current = createPosition({ lat: 51.16, fixAtMs: LATER_MS });
  const statusUpdate = { status: 'come-find-me', statusAtMs: LATER_MS } as const;
  expect(mergePosition(current, createPosition(statusUpdate), LATER_MS)).toEqual({
    ...current,
    ...statusUpdate,
  });
});

test('newer coordinates do not restore a status that was cleared later', () => {
  const current = createPosition({ status: null, statusAtMs: NOON_MS });
  const incoming = createPosition({ fixAtMs: LATER_MS, status: 'on-my-way', statusAtMs: 1000 });
  expect(mergePosition(current, incoming, LATER_MS)).toMatchObject({
    fixAtMs: LATER_MS,
    status: null,
  });
});

test('a tie goes to the incoming position', () => {
  const current = createPosition({ status: 'on-my-way', statusAtMs: NOON_MS });
  const incoming = createPosition({ batteryPercent: 3, status: null, statusAtMs: NOON_MS });
  expect(mergePosition(current, incoming, LATER_MS)).toEqual(incoming);
});

test('a repeated position returns the current object', () => {
  const current = createPosition();
  expect(mergePosition(current, createPosition(), LATER_MS)).toBe(current);
});
