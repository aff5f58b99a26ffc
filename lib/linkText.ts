import { base64urlnopad } from '@scure/base';

import { MAX_PASTED_TEXT_LENGTH } from '@/packages/shared';

import { normalizeText } from './textInput';

// What the invitation link and the position link have in common. The path identifies the format,
// so an incompatible format takes a new path.

export const INVITATION_LINK_PATH = 'join';
export const POSITION_LINK_PATH = 'p';

/** Messengers add tracking parameters. The bound keeps matching linear in the text's length. */
const OPTIONAL_QUERY_PATTERN = '(?:\\?[^\\s#]{0,500})?';

/** Removes invisible characters and decodes percent-encoded ASCII, both added by messengers. */
export function normalizeLinkText(text: string): string {
  return normalizeText(text).replace(/%[0-7][\da-f]/gi, decodeURIComponent);
}

/** Returns a regular expression group that captures `byteCount` bytes in unpadded base64url. */
export function buildBase64UrlPattern(byteCount: number): string {
  return `([\\w-]{${Math.ceil((byteCount * 4) / 3)}})`;
}

/**
 * Finds the first link in `text` with that path and fragment, and returns the groups that
 * `fragmentPattern` captures, or none. The origin is ignored, because the app never contacts it.
 */
export function matchLinkFragment(text: string, path: string, fragmentPattern: string): string[] {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return [];
  const linkPattern = `/${path}/?${OPTIONAL_QUERY_PATTERN}#${fragmentPattern}(?![a-z\\d])`;
  return new RegExp(linkPattern, 'i').exec(normalizeLinkText(text))?.slice(1) ?? [];
}

/** Returns null unless `text` is canonical unpadded base64url. */
export function decodeBase64Url(text: string): Uint8Array | null {
  try {
    return base64urlnopad.decode(text);
  } catch {
    return null;
  }
}
