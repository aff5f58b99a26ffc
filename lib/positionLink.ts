import { base64urlnopad } from '@scure/base';

import { ENVELOPE_OVERHEAD_BYTES } from './envelope';
import {
  buildBase64UrlPattern,
  decodeBase64Url,
  matchLinkFragment,
  POSITION_LINK_PATH,
} from './linkText';
import { POSITION_RECORD_BYTES } from './positionCodec';

const FRAGMENT_PATTERN = buildBase64UrlPattern(POSITION_RECORD_BYTES + ENVELOPE_OVERHEAD_BYTES);

/** `envelope` is an encrypted position record. The link is 85 characters longer than `origin`. */
export function buildPositionLink(origin: string, envelope: Uint8Array): string {
  return `${origin}/${POSITION_LINK_PATH}#${base64urlnopad.encode(envelope)}`;
}

/** Returns the envelope of the first complete position link anywhere in `text`, or null. */
export function parsePositionLink(text: string): Uint8Array | null {
  const [encodedEnvelope] = matchLinkFragment(text, POSITION_LINK_PATH, FRAGMENT_PATTERN);
  return encodedEnvelope === undefined ? null : decodeBase64Url(encodedEnvelope);
}
