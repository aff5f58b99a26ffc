import { base64urlnopad } from '@scure/base';

import { CREW_KEY_BYTES, INVITATION_TOKEN_BYTES } from '@/packages/shared';

import {
  buildBase64UrlPattern,
  decodeBase64Url,
  INVITATION_LINK_PATH,
  matchLinkFragment,
} from './linkText';
import type { InvitationSecret } from './model';

const TOKEN_PATTERN = buildBase64UrlPattern(INVITATION_TOKEN_BYTES);
const CREW_KEY_PATTERN = buildBase64UrlPattern(CREW_KEY_BYTES);
const FRAGMENT_PATTERN = `${TOKEN_PATTERN}\\.${CREW_KEY_PATTERN}`;

/** The secret is in the fragment, which a browser never sends to `origin`. */
export function buildInvitationLink(origin: string, { token, crewKey }: InvitationSecret): string {
  return `${origin}/${INVITATION_LINK_PATH}#${token}.${base64urlnopad.encode(crewKey)}`;
}

/** Reads the first complete invitation link anywhere in `text`, or returns null. */
export function parseInvitationLink(text: string): InvitationSecret | null {
  const [token, encodedKey] = matchLinkFragment(text, INVITATION_LINK_PATH, FRAGMENT_PATTERN);
  if (token === undefined || encodedKey === undefined) return null;
  const crewKey = decodeBase64Url(encodedKey);
  return crewKey === null ? null : { token, crewKey };
}
