import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { CREW_KEY_BYTES } from '@/packages/shared';

/**
 * Derives by HKDF-SHA256 the key for data that does not pass through the Firestore rules. A removed
 * member still holds `crewKey`, but not the `keySalt` that replaced theirs.
 */
export function deriveKey(
  crewKey: Uint8Array,
  keySalt: string,
  purpose: 'radar' | 'texted-position',
): Uint8Array {
  const info = utf8ToBytes(`thataway/v1/${purpose}`);
  return hkdf(sha256, crewKey, utf8ToBytes(keySalt), info, CREW_KEY_BYTES);
}
