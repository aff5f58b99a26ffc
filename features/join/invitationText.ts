import { parseInvitationLink } from '@/lib/invitationLink';
import { getLinkKind } from '@/lib/linkKind';
import { MAX_PASTED_TEXT_LENGTH } from '@/packages/shared';

/** True for a damaged invitation link too, so that Join can name what is wrong with it. */
export function hasInvitationLink(text: string): boolean {
  if (parseInvitationLink(text) !== null) return true;
  const words = text.slice(0, MAX_PASTED_TEXT_LENGTH).split(/\s+/);
  return words.some((word) => getLinkKind(word) === 'invitation');
}
