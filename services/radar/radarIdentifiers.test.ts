import { createHmac } from 'node:crypto';

import { deriveKey } from '@/lib/keyDerivation';

import { buildIdentifierTable, computeRadarIdentifier, getWindowIndex } from './radarIdentifiers';

const crewKey = new Uint8Array(32).fill(7);
const radarKey = deriveKey(crewKey, 'salt', 'radar');
const tableInput = { crewKey, keySalts: ['salt'], uids: ['sam'], windowIndex: 100 };

test('a window lasts 10 minutes', () => {
  expect([599_999, 600_000].map(getWindowIndex)).toEqual([0, 1]);
});

test('an identifier is the first 16 bytes of HMAC-SHA256 over the window index and the uid', () => {
  const message = Buffer.concat([Buffer.from([0, 0, 1, 2]), Buffer.from('sam')]);
  const expectedHex = createHmac('sha256', radarKey).update(message).digest('hex').slice(0, 32);
  expect(computeRadarIdentifier(radarKey, 258, 'sam').replaceAll('-', '')).toBe(expectedHex);
});

test('an identifier is a lower-case UUID', () => {
  expect(computeRadarIdentifier(radarKey, 1, 'sam')).toMatch(
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
  );
});

test.each([
  [98, undefined],
  [99, 'sam'],
  [100, 'sam'],
  [101, 'sam'],
  [102, undefined],
])('in window 100, an identifier of window %i matches %s', (windowIndex, expectedUid) => {
  const identifier = computeRadarIdentifier(radarKey, windowIndex, 'sam');
  expect(buildIdentifierTable(tableInput).get(identifier)).toBe(expectedUid);
});

test.each([2, 8, 50])('the table for %i members has 6 entries a member', (memberCount) => {
  const uids = Array.from({ length: memberCount }, (_, index) => `member-${index}`);
  const table = buildIdentifierTable({ ...tableInput, keySalts: ['new', 'old'], uids });
  expect(table.size).toBe(6 * memberCount);
});
