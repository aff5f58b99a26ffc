import type { AppErrorCode } from '@/lib/appError';
import type { Invitation } from '@/packages/shared';

/** Why the invitation on screen is the saved copy and not the server's answer. */
export type SavedReason = 'offline' | 'load-failed';

export type InviteState =
  | { kind: 'loading' }
  | { kind: 'offline' }
  | { kind: 'failed'; errorCode: AppErrorCode }
  | { kind: 'active'; link: string; expiresAtMs: number; savedReason: SavedReason | null }
  | { kind: 'expired' | 'stopped'; isOffline: boolean };

interface InviteInputs {
  invitation: Invitation | null;
  isPastExpiry: boolean;
  isOffline: boolean;
  loadErrorCode: AppErrorCode | null;
  buildLink(token: string): string;
}

export function getInviteState({
  invitation,
  isPastExpiry,
  isOffline,
  loadErrorCode,
  buildLink,
}: InviteInputs): InviteState {
  if (!invitation) {
    if (isOffline) return { kind: 'offline' };
    return loadErrorCode ? { kind: 'failed', errorCode: loadErrorCode } : { kind: 'loading' };
  }
  if (invitation.state === 'stopped') return { kind: 'stopped', isOffline };
  if (invitation.state !== 'active' || isPastExpiry) return { kind: 'expired', isOffline };

  const failureReason = loadErrorCode ? 'load-failed' : null;
  return {
    kind: 'active',
    link: buildLink(invitation.token),
    expiresAtMs: invitation.expiresAtMs,
    savedReason: isOffline ? 'offline' : failureReason,
  };
}
