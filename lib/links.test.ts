import { base64urlnopad } from '@scure/base';
import fc from 'fast-check';

import { MAX_PASTED_TEXT_LENGTH } from '@/packages/shared';
import { createBytesArbitrary, PROPERTY_OPTIONS } from '@/tests/support/arbitraries';

import { buildInvitationLink, parseInvitationLink } from './invitationLink';
import { getLinkKind } from './linkKind';
import { buildPositionLink, parsePositionLink } from './positionLink';

const ORIGIN = 'https://thataway.example';
const POSITION_ENVELOPE_BYTES = 61;
const SECRET = { token: 'AbCdEfGhIjKlMnOpQr-_sw', crewKey: new Uint8Array(32).fill(251) };
const ENVELOPE = new Uint8Array(POSITION_ENVELOPE_BYTES).fill(251);
const INVITATION_LINK = buildInvitationLink(ORIGIN, SECRET);
const POSITION_LINK = buildPositionLink(ORIGIN, ENVELOPE);

const PASTED_FORMS: [string, (link: string) => string][] = [
  ['inside a chat message', (link) => `[18:02] Sam: come along 🎪\r\n${link} see you!`],
  ['with # as %23', (link) => link.replace('#', '%23')],
  ['in the custom scheme', (link) => link.replace(`${ORIGIN}/`, 'thataway://')],
  ['without a scheme', (link) => link.replace('https://', '')],
  ['before a full stop', (link) => `${link}.`],
  ['in brackets and quotes', (link) => `(“<${link}>”),`],
  ['in Markdown emphasis', (link) => `_${link}_`],
  ['between words without spaces', (link) => `ここ${link}です`],
  ['with a tracking parameter', (link) => link.replace('#', '/?fbclid=a1-b2#')],
  ['with a parameter after the fragment', (link) => `${link}?utm_source=chat`],
  ['inside a redirect', (link) => `https://l.example/?u=${encodeURIComponent(link)}&h=1`],
  ['with zero-width line break hints', (link) => link.replace(/.{20}/g, '$&\u200B')],
  ['with an upper-case path', (link) => link.replace(/^[^#]+/, (url) => url.toUpperCase())],
  ['after a cut copy of itself', (link) => `${link.slice(0, -9)}… ${link}`],
  ['beside a stray percent sign', (link) => `100% %zz %E0 ${link}`],
];

describe.each([
  { kind: 'invitation', link: INVITATION_LINK, parseLink: parseInvitationLink, expected: SECRET },
  { kind: 'position', link: POSITION_LINK, parseLink: parsePositionLink, expected: ENVELOPE },
])('$kind link', ({ kind, link, parseLink, expected }) => {
  test.each(PASTED_FORMS)('field case 11: parses %s', (_name, formatText) => {
    expect(parseLink(formatText(link))).toEqual(expected);
  });

  test('field case 12: is null when cut short at any length', () => {
    for (let length = 0; length < link.length; length += 1) {
      expect(parseLink(`${link.slice(0, length)} see you there`)).toBeNull();
    }
  });

  test('is null with an extra character', () => {
    expect(parseLink(`${link}A`)).toBeNull();
  });

  test('is null when the last character is not canonical base64url', () => {
    expect(parseLink(`${link.slice(0, -1)}B`)).toBeNull();
  });

  test('parses up to the pasted text limit and no further', () => {
    expect(parseLink(link.padStart(MAX_PASTED_TEXT_LENGTH))).toEqual(expected);
    expect(parseLink(link.padStart(MAX_PASTED_TEXT_LENGTH + 1))).toBeNull();
  });

  test('parses amid arbitrary text', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, text, (prefix, suffix) => {
        expect(parseLink(`${prefix}${link} ${suffix}`)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is null for any other URL', () => {
    fc.assert(
      fc.property(fc.webUrl({ withFragments: true, withQueryParameters: true }), (url) => {
        expect(parseLink(url)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps its kind when damaged', () => {
    expect(getLinkKind(link.slice(0, -10))).toBe(kind);
  });
});

test('any invitation round-trips', () => {
  const secrets = fc.record({
    token: createBytesArbitrary(16).map(base64urlnopad.encode),
    crewKey: createBytesArbitrary(32),
  });
  fc.assert(
    fc.property(secrets, (secret) => {
      expect(parseInvitationLink(buildInvitationLink(ORIGIN, secret))).toEqual(secret);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any position envelope round-trips', () => {
  fc.assert(
    fc.property(createBytesArbitrary(POSITION_ENVELOPE_BYTES), (envelope) => {
      expect(parsePositionLink(buildPositionLink(ORIGIN, envelope))).toEqual(envelope);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an invitation has its secret only in the fragment', () => {
  expect(INVITATION_LINK.split('#')[0]).toBe(`${ORIGIN}/join`);
});

test('a position link fits one text message with an origin of 75 characters', () => {
  expect(buildPositionLink('https://'.padEnd(75, 'a'), ENVELOPE)).toHaveLength(160);
});

test("neither parser reads the other kind's link", () => {
  expect(parseInvitationLink(POSITION_LINK)).toBeNull();
  expect(parsePositionLink(INVITATION_LINK)).toBeNull();
});

test.each([
  ['https://thataway.example/join', 'invitation'],
  ['https://thataway.example/join/?fbclid=1', 'invitation'],
  ['https://thataway.example/join%23abc', 'invitation'],
  ['thataway://join#abc', 'invitation'],
  ['thataway:///join', 'invitation'],
  ['thataway://p#abc', 'position'],
  ['http://localhost:8081/p#abc', 'position'],
  ['https://thataway.example/privacy', null],
  ['https://thataway.example/settings/join', null],
  ['https://thataway.example/#/join', null],
  ['https://join', null],
  ['thataway://', null],
])('the kind of %s is %s', (url, expectedKind) => {
  expect(getLinkKind(url)).toBe(expectedKind);
});
