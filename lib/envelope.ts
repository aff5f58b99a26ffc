import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import type { z } from 'zod';

// Layout: version (1 byte), nonce (24), XChaCha20-Poly1305 ciphertext, authentication tag (16).

const ENVELOPE_VERSION = 1;
const VERSION_BYTES = 1;
const TAG_BYTES = 16;

export const NONCE_BYTES = 24;
/** How much longer an envelope is than its plaintext. */
export const ENVELOPE_OVERHEAD_BYTES = VERSION_BYTES + NONCE_BYTES + TAG_BYTES;

/** Authenticated but not stored: an envelope decrypts only with the context that encrypted it. */
export type EnvelopeContext = {
  payloadType:
    | 'crew-name'
    | 'display-name'
    | 'position'
    | 'texted-position'
    | 'meeting-point'
    | 'ranging'
    | 'crew-cache'
    | 'personal-data';
  crewId: string;
  /** Null for a payload that outlives its author, such as the crew name or the meeting point. */
  authorUid: string | null;
};

function encodeAssociatedData({ payloadType, crewId, authorUid }: EnvelopeContext): Uint8Array {
  return encodeJson([ENVELOPE_VERSION, payloadType, crewId, authorUid]);
}

/** `nonce` must be `NONCE_BYTES` random bytes that no other envelope uses. */
export function encryptEnvelope(
  plaintext: Uint8Array,
  key: Uint8Array,
  context: EnvelopeContext,
  nonce: Uint8Array,
): Uint8Array {
  const cipher = xchacha20poly1305(key, nonce, encodeAssociatedData(context));
  return concatBytes(Uint8Array.of(ENVELOPE_VERSION), nonce, cipher.encrypt(plaintext));
}

/** Throws if the version is unknown, `envelope` was altered, or `key` or `context` differs. */
export function decryptEnvelope(
  envelope: Uint8Array,
  key: Uint8Array,
  context: EnvelopeContext,
): Uint8Array {
  const version = envelope[0];
  if (version !== ENVELOPE_VERSION) {
    throw new RangeError(`Envelope version is ${version}; expected ${ENVELOPE_VERSION}`);
  }
  const ciphertextOffset = VERSION_BYTES + NONCE_BYTES;
  const nonce = envelope.subarray(VERSION_BYTES, ciphertextOffset);
  const cipher = xchacha20poly1305(key, nonce, encodeAssociatedData(context));
  return cipher.decrypt(envelope.subarray(ciphertextOffset));
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Throws unless `bytes` is UTF-8 JSON that matches `schema`. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  // Hermes has `TextEncoder`, and Expo's runtime installs `TextDecoder`.
  return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
}
