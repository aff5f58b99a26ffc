import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { z } from 'zod';

import { createBytesArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import {
  decodeJson,
  decryptEnvelope,
  encodeJson,
  encryptEnvelope,
  type EnvelopeContext,
  NONCE_BYTES,
} from './envelope';

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(NONCE_BYTES).fill(2);
const CONTEXT: EnvelopeContext = { payloadType: 'position', crewId: 'crew-a', authorUid: 'sam' };
const ASSOCIATED_DATA = '[1,"position","crew-a","sam"]';
const ENVELOPE = encryptEnvelope(encodeJson('secret'), KEY, CONTEXT, NONCE);

describe('compatibility with libsodium', () => {
  const inputs = fc.record({
    plaintext: fc.uint8Array({ maxLength: 300, size: 'max' }),
    key: createBytesArbitrary(32),
    nonce: createBytesArbitrary(NONCE_BYTES),
  });

  beforeAll(() => sodium.ready);

  test('libsodium decrypts our ciphertext', () => {
    fc.assert(
      fc.property(inputs, ({ plaintext, key, nonce }) => {
        const envelope = encryptEnvelope(plaintext, key, CONTEXT, nonce);
        const decrypted = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
          null,
          envelope.slice(1 + NONCE_BYTES),
          ASSOCIATED_DATA,
          envelope.slice(1, 1 + NONCE_BYTES),
          key,
        );
        expect(decrypted).toEqual(plaintext);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("we decrypt libsodium's ciphertext", () => {
    fc.assert(
      fc.property(inputs, ({ plaintext, key, nonce }) => {
        const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
          plaintext,
          ASSOCIATED_DATA,
          null,
          nonce,
          key,
        );
        const envelope = Uint8Array.of(1, ...nonce, ...ciphertext);
        expect(decryptEnvelope(envelope, key, CONTEXT)).toEqual(plaintext);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('decryptEnvelope', () => {
  test.each<[string, Partial<EnvelopeContext>]>([
    ['another member', { authorUid: 'alex' }],
    ['no author', { authorUid: null }],
    ['another field', { payloadType: 'display-name' }],
    ['another crew', { crewId: 'crew-b' }],
  ])('rejects a ciphertext moved to %s', (_name, changes) => {
    expect(() => decryptEnvelope(ENVELOPE, KEY, { ...CONTEXT, ...changes })).toThrow('invalid tag');
  });

  test('rejects another key', () => {
    expect(() => decryptEnvelope(ENVELOPE, new Uint8Array(32), CONTEXT)).toThrow('invalid tag');
  });

  test('rejects a change to any byte', () => {
    for (const index of ENVELOPE.keys()) {
      const altered = ENVELOPE.slice();
      altered[index] ^= 1;
      expect(() => decryptEnvelope(altered, KEY, CONTEXT)).toThrow();
    }
  });

  test('rejects every truncation', () => {
    for (const length of ENVELOPE.keys()) {
      expect(() => decryptEnvelope(ENVELOPE.slice(0, length), KEY, CONTEXT)).toThrow();
    }
  });

  test('names an unknown version', () => {
    const envelope = Uint8Array.of(2, ...ENVELOPE.slice(1));
    expect(() => decryptEnvelope(envelope, KEY, CONTEXT)).toThrow('version is 2; expected 1');
  });
});

describe('JSON payloads', () => {
  test('any text round-trips', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(decodeJson(encodeJson(text), z.string())).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['a value outside the schema', encodeJson(42)],
    ['invalid JSON', Uint8Array.of(0x22)],
    ['invalid UTF-8', Uint8Array.of(0x22, 0xff, 0x22)],
  ])('%s is rejected', (_name, bytes) => {
    expect(() => decodeJson(bytes, z.string())).toThrow();
  });
});
