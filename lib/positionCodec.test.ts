import fc from 'fast-check';

import { MAX_POSITION_ENVELOPE_BYTES } from '@/packages/shared';
import { createCoordinatesArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { ENVELOPE_OVERHEAD_BYTES } from './envelope';
import { memberStatusSchema, type Position } from './model';
import { decodePosition, encodePosition } from './positionCodec';

const POSITION: Position = {
  lat: 51.1537,
  lon: -2.5872,
  accuracyM: 8,
  fixAtMs: 1_786_215_600_000,
  batteryPercent: 64,
  status: null,
  statusAtMs: 0,
};

const wholeSecondMs = fc.integer({ min: 0, max: 2 ** 32 - 1 }).map((seconds) => seconds * 1000);
const positions = fc
  .tuple(
    createCoordinatesArbitrary(),
    fc.record({
      accuracyM: fc.option(fc.nat(65_534)),
      fixAtMs: wholeSecondMs,
      batteryPercent: fc.option(fc.nat(100)),
      status: fc.constantFrom(null, ...memberStatusSchema.options),
      statusAtMs: wholeSecondMs,
    }),
  )
  .map(([coordinates, fields]) => ({ ...coordinates, ...fields }));

test('a position round-trips', () => {
  fc.assert(
    fc.property(positions, (position) => {
      expect(decodePosition(encodePosition(position))).toEqual(position);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every record has the same length, which fits the envelope limit', () => {
  const lengths = fc.sample(positions, PROPERTY_OPTIONS).map((each) => encodePosition(each).length);
  expect(new Set(lengths).size).toBe(1);
  expect(lengths[0] + ENVELOPE_OVERHEAD_BYTES).toBeLessThanOrEqual(MAX_POSITION_ENVELOPE_BYTES);
});

test.each<[string, Partial<Position>, Partial<Position>]>([
  ['floors times', { fixAtMs: 5999, statusAtMs: 1999 }, { fixAtMs: 5000, statusAtMs: 1000 }],
  ['clamps a time before 1970', { fixAtMs: -5000 }, { fixAtMs: 0 }],
  ['rounds accuracy up', { accuracyM: 100.1 }, { accuracyM: 101 }],
  ['caps accuracy', { accuracyM: 149_000 }, { accuracyM: 65_534 }],
  ['rounds the battery level', { batteryPercent: 19.6 }, { batteryPercent: 20 }],
])('encoding %s', (_name, changes, expectedFields) => {
  const decoded = decodePosition(encodePosition({ ...POSITION, ...changes }));
  expect(decoded).toMatchObject(expectedFields);
});

test('a record decodes from the middle of a larger buffer', () => {
  const buffer = Uint8Array.of(9, 9, ...encodePosition(POSITION), 9);
  expect(decodePosition(buffer.subarray(2, -1))).toEqual(POSITION);
});

test('an unknown status code keeps the position', () => {
  const record = encodePosition(POSITION).fill(200, 15, 16);
  expect(decodePosition(record)).toEqual(POSITION);
});

test.each([
  ['a short record', encodePosition(POSITION).slice(1)],
  ['a long record', Uint8Array.of(...encodePosition(POSITION), 0)],
  ['a latitude of 91', encodePosition({ ...POSITION, lat: 91 })],
  ['a longitude of -181', encodePosition({ ...POSITION, lon: -181 })],
  ['a battery level of 101', encodePosition({ ...POSITION, batteryPercent: 101 })],
])('decoding rejects %s', (_name, record) => {
  expect(() => decodePosition(record)).toThrow();
});
