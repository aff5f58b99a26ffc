import { INVITATION_LINK_PATH, normalizeLinkText, POSITION_LINK_PATH } from './linkText';

/** Captures the only path segment of an http(s) URL or of a URL in the app's own scheme. */
const PATH_PATTERN = /^(?:https?:\/\/[^/?#]+|thataway:\/{1,2})\/(\w+)\/?(?:[?#]|$)/i;

/** Classifies `url` by its path alone, so that a damaged link gets the error of its own kind. */
export function getLinkKind(url: string): 'invitation' | 'position' | null {
  const path = PATH_PATTERN.exec(normalizeLinkText(url))?.[1]?.toLowerCase();
  if (path === INVITATION_LINK_PATH) return 'invitation';
  return path === POSITION_LINK_PATH ? 'position' : null;
}
