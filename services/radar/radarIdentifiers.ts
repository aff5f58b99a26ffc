import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveKey } from '@/lib/keyDerivation';
import { MINUTE_MS } from '@/packages/shared';

const WINDOW_MS = 10 * MINUTE_MS;
/** The adjacent windows absorb up to `WINDOW_MS` of clock skew between two phones. */
const ACCEPTED_WINDOW_OFFSETS = [-1, 0, 1];
const WINDOW_INDEX_BYTES = 4;
const UUID_BYTES = 16;

export function getWindowIndex(nowMs: number): number {
  return Math.floor(nowMs / WINDOW_MS);
}

/** `HMAC-SHA256(radarKey, windowIndex ‖ uid)`, cut to 16 bytes and written as a service UUID. */
export function computeRadarIdentifier(
  radarKey: Uint8Array,
  windowIndex: number,
  uid: string,
): string {
  const windowBytes = new Uint8Array(WINDOW_INDEX_BYTES);
  new DataView(windowBytes.buffer).setUint32(0, windowIndex);
  const digest = hmac(sha256, radarKey, concatBytes(windowBytes, utf8ToBytes(uid)));
  const hexDigits = bytesToHex(digest.subarray(0, UUID_BYTES));
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');
}

interface IdentifierTableInput {
  crewKey: Uint8Array;
  keySalts: string[];
  uids: string[];
  windowIndex: number;
}

/** Maps each acceptable identifier to its member's uid, so that a packet costs one look-up. */
export function buildIdentifierTable(input: IdentifierTableInput): Map<string, string> {
  const uidByIdentifier = new Map<string, string>();
  for (const keySalt of input.keySalts) {
    const radarKey = deriveKey(input.crewKey, keySalt, 'radar');
    for (const offset of ACCEPTED_WINDOW_OFFSETS) {
      for (const uid of input.uids) {
        uidByIdentifier.set(computeRadarIdentifier(radarKey, input.windowIndex + offset, uid), uid);
      }
    }
  }
  return uidByIdentifier;
}
