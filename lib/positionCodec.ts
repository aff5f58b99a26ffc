import { SECOND_MS } from '@/packages/shared';

import { type MemberStatus, type Position, positionSchema } from './model';

// A big-endian record of fixed length, so that a ciphertext's size reveals nothing. A change to the
// layout needs a new envelope version.

export const POSITION_RECORD_BYTES = 20;

const FIELD_OFFSETS = {
  lat: 0, // int32, in 1e-7 degrees
  lon: 4, // int32, in 1e-7 degrees
  accuracy: 8, // uint16, in metres, rounded up
  fixAt: 10, // uint32, in epoch seconds
  battery: 14, // uint8, in percent
  status: 15, // uint8, an index into STATUS_BY_CODE
  statusAt: 16, // uint32, in epoch seconds
};

const UNITS_PER_DEGREE = 1e7;
const UNKNOWN_ACCURACY = 0xffff;
const UNKNOWN_BATTERY = 0xff;
const MAX_EPOCH_SECONDS = 0xffff_ffff;
const STATUS_BY_CODE: (MemberStatus | null)[] = [null, 'staying-here', 'on-my-way', 'come-find-me'];

function encodeTime(timeMs: number): number {
  return Math.min(Math.max(Math.floor(timeMs / SECOND_MS), 0), MAX_EPOCH_SECONDS);
}

function encodeAccuracy(accuracyM: number | null): number {
  if (accuracyM === null) return UNKNOWN_ACCURACY;
  return Math.min(Math.ceil(accuracyM), UNKNOWN_ACCURACY - 1);
}

export function encodePosition(position: Position): Uint8Array {
  const view = new DataView(new ArrayBuffer(POSITION_RECORD_BYTES));
  view.setInt32(FIELD_OFFSETS.lat, Math.round(position.lat * UNITS_PER_DEGREE));
  view.setInt32(FIELD_OFFSETS.lon, Math.round(position.lon * UNITS_PER_DEGREE));
  view.setUint16(FIELD_OFFSETS.accuracy, encodeAccuracy(position.accuracyM));
  view.setUint32(FIELD_OFFSETS.fixAt, encodeTime(position.fixAtMs));
  view.setUint8(FIELD_OFFSETS.battery, Math.round(position.batteryPercent ?? UNKNOWN_BATTERY));
  view.setUint8(FIELD_OFFSETS.status, STATUS_BY_CODE.indexOf(position.status));
  view.setUint32(FIELD_OFFSETS.statusAt, encodeTime(position.statusAtMs));
  return new Uint8Array(view.buffer);
}

/**
 * Throws if the length or a value is out of range. An unknown status code decodes as no status, so
 * that a status added by a later release does not hide the member's position.
 */
export function decodePosition(bytes: Uint8Array): Position {
  if (bytes.length !== POSITION_RECORD_BYTES) {
    throw new RangeError(
      `Position record has ${bytes.length} bytes; expected ${POSITION_RECORD_BYTES}`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const accuracyM = view.getUint16(FIELD_OFFSETS.accuracy);
  const batteryPercent = view.getUint8(FIELD_OFFSETS.battery);
  return positionSchema.parse({
    lat: view.getInt32(FIELD_OFFSETS.lat) / UNITS_PER_DEGREE,
    lon: view.getInt32(FIELD_OFFSETS.lon) / UNITS_PER_DEGREE,
    accuracyM: accuracyM === UNKNOWN_ACCURACY ? null : accuracyM,
    fixAtMs: view.getUint32(FIELD_OFFSETS.fixAt) * SECOND_MS,
    batteryPercent: batteryPercent === UNKNOWN_BATTERY ? null : batteryPercent,
    status: STATUS_BY_CODE[view.getUint8(FIELD_OFFSETS.status)] ?? null,
    statusAtMs: view.getUint32(FIELD_OFFSETS.statusAt) * SECOND_MS,
  });
}
