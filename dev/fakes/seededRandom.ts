import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/adapters';

/** The same `seed` gives the same sequence, so a failing test can be replayed. */
export function createSeededRandom(seed: string): RandomSource {
  let callCount = 0;
  return {
    getBytes(byteCount) {
      callCount += 1;
      return hkdf(sha256, utf8ToBytes(`${seed}:${callCount}`), undefined, undefined, byteCount);
    },
  };
}
