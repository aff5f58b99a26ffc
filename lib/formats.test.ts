import { base64urlnopad } from '@scure/base';
import { z } from 'zod';

import { decodeJson, decryptEnvelope } from './envelope';
import fixture from './fixtures/formatsV1.json';
import { parseInvitationLink } from './invitationLink';
import { deriveKey } from './keyDerivation';
import { decodePosition } from './positionCodec';
import { parsePositionLink } from './positionLink';

// Phones of different releases share a crew, so every release must read this fixture. Never edit
// it: add one for each new format. Its bytes come from libsodium and Node's HKDF, not from lib/.

const { crewId, uid, keySalt, token } = fixture;
const crewKey = base64urlnopad.decode(fixture.crewKey);

describe('version 1', () => {
  test('an envelope decrypts', () => {
    const envelope = base64urlnopad.decode(fixture.crewNameEnvelope);
    const context = { payloadType: 'crew-name', crewId, authorUid: null } as const;
    expect(decodeJson(decryptEnvelope(envelope, crewKey, context), z.string())).toBe(
      'Main Stage 🎪',
    );
  });

  test('a position record decodes', () => {
    expect(decodePosition(base64urlnopad.decode(fixture.positionRecord))).toEqual({
      lat: 37.7694,
      lon: -122.4686,
      accuracyM: 12,
      fixAtMs: Date.parse('2026-08-08T19:00:00Z'),
      batteryPercent: 17,
      status: 'come-find-me',
      statusAtMs: Date.parse('2026-08-08T18:59:00Z'),
    });
  });

  test('an invitation link parses', () => {
    expect(parseInvitationLink(fixture.invitationLink)).toEqual({ token, crewKey });
  });

  test('a position link decrypts with the derived key', () => {
    const envelope = parsePositionLink(fixture.positionLink)!;
    const key = deriveKey(crewKey, keySalt, 'texted-position');
    const context = { payloadType: 'texted-position', crewId, authorUid: uid } as const;
    expect(base64urlnopad.encode(decryptEnvelope(envelope, key, context))).toBe(
      fixture.positionRecord,
    );
  });

  test('the radar key derives to the same bytes', () => {
    expect(base64urlnopad.encode(deriveKey(crewKey, keySalt, 'radar'))).toBe(fixture.radarKey);
  });
});
