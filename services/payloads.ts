import { base64 } from '@scure/base';
import { z } from 'zod';

import type { RandomSource } from '@/adapters';
import {
  decodeJson,
  decryptEnvelope,
  encodeJson,
  encryptEnvelope,
  NONCE_BYTES,
  type EnvelopeContext,
} from '@/lib/envelope';
import { labeledCoordinatesSchema, type LabeledCoordinates, type Position } from '@/lib/model';
import { decodePosition, encodePosition } from '@/lib/positionCodec';

import type { TextCipher } from './storage/storedFormat';

/** `decrypt` throws if the envelope is damaged, foreign, or holds an invalid value. */
export interface PayloadCipher<Value> {
  encrypt(value: Value, random: RandomSource): Uint8Array;
  decrypt(envelope: Uint8Array): Value;
}

export interface CrewSecret {
  crewId: string;
  crewKey: Uint8Array;
}

interface Codec<Value> {
  encode(value: Value): Uint8Array;
  decode(bytes: Uint8Array): Value;
}

function createJsonCodec<Value>(schema: z.ZodType<Value>): Codec<Value> {
  return { encode: encodeJson, decode: (bytes) => decodeJson(bytes, schema) };
}

const NAME_CODEC = createJsonCodec(z.string());
const MEETING_POINT_CODEC = createJsonCodec(labeledCoordinatesSchema);
const POSITION_CODEC: Codec<Position> = { encode: encodePosition, decode: decodePosition };
const TEXT_CODEC: Codec<string> = {
  encode: (text) => new TextEncoder().encode(text),
  decode: (bytes) => new TextDecoder().decode(bytes),
};

function createCipher<Value>(
  codec: Codec<Value>,
  payloadType: EnvelopeContext['payloadType'],
  { crewId, crewKey }: CrewSecret,
  authorUid: string | null,
): PayloadCipher<Value> {
  const context = { payloadType, crewId, authorUid };
  return {
    encrypt: (value, random) =>
      encryptEnvelope(codec.encode(value), crewKey, context, random.getBytes(NONCE_BYTES)),
    decrypt: (envelope) => codec.decode(decryptEnvelope(envelope, crewKey, context)),
  };
}

export function createCrewNameCipher(secret: CrewSecret): PayloadCipher<string> {
  return createCipher(NAME_CODEC, 'crew-name', secret, null);
}

export function createDisplayNameCipher(secret: CrewSecret, uid: string): PayloadCipher<string> {
  return createCipher(NAME_CODEC, 'display-name', secret, uid);
}

export function createMeetingPointCipher(secret: CrewSecret): PayloadCipher<LabeledCoordinates> {
  return createCipher(MEETING_POINT_CODEC, 'meeting-point', secret, null);
}

export function createPositionCipher(
  payloadType: 'position' | 'texted-position',
  secret: CrewSecret,
  uid: string,
): PayloadCipher<Position> {
  return createCipher(POSITION_CODEC, payloadType, secret, uid);
}

export function createStorageCipher(
  payloadType: 'crew-cache' | 'personal-data',
  secret: CrewSecret,
  random: RandomSource,
): TextCipher {
  const cipher = createCipher(TEXT_CODEC, payloadType, secret, null);
  return {
    encrypt: (json) => base64.encode(cipher.encrypt(json, random)),
    decrypt: (storedText) => cipher.decrypt(base64.decode(storedText)),
  };
}
