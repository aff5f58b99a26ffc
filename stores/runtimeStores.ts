import type { BatteryState, LocationPermission, PermissionStatus } from '@/adapters';
import type { AppErrorCode } from '@/lib/appError';
import type { Fix, InvitationSecret } from '@/lib/model';

// State that is rebuilt at each launch and never saved.

export interface SessionState {
  /**
   * `storage-error`: the profile or the keychain could not be read, so nothing runs.
   * `rejoin-required`: a crew is saved, but its key is gone or the guest account changed.
   */
  status: 'loading' | 'storage-error' | 'no-crew' | 'in-crew' | 'rejoin-required';
}

export interface DeviceState {
  isForeground: boolean;
  locationPermission: LocationPermission;
  notificationPermission: PermissionStatus;
  battery: BatteryState;
  /** Null before the first fix, while paused, and without permission. */
  ownFix: Fix | null;
}

/** Changes up to 30 times a second: subscribe outside React's render cycle. */
export interface HeadingState {
  /** Clockwise from north in [0, 360); null without a compass reading. */
  headingDeg: number | null;
}

/** What may run now. The collection service derives it; nothing else writes it. */
export interface CollectionState {
  shouldWatchLocation: boolean;
  shouldRunBackgroundTask: boolean;
  mayUseRadios: boolean;
}

export interface ConnectionState {
  isRadioConnected: boolean;
  /** True while the radio is off, the latest request got no reply, or a position cannot be sent. */
  isOffline: boolean;
  /** Increases on a connectivity event, and on the first reply after a failure. */
  recoveryCount: number;
  /** Null until this process has signed in. */
  signedInUid: string | null;
}

export interface TimeState {
  /** The "now" of every age label. It ticks every few seconds in the foreground. */
  labelNowMs: number;
  /** Server-corrected time at the same tick, for expiries and the sharing timer. */
  correctedNowMs: number;
}

/** Something from outside the UI that it must navigate to, then clear. */
export type NavigationRequest =
  | { kind: 'join' }
  | { kind: 'direct'; uid: string }
  | { kind: 'position-link-error'; code: AppErrorCode };

export interface InboxState {
  /** The invitation that Join shows. It stays out of route parameters, which get logged. */
  invitation: InvitationSecret | 'malformed' | null;
  navigationRequest: NavigationRequest | null;
  /** Oldest first; the UI shows the first, then dismisses it. */
  toasts: { id: string; text: string }[];
  /** The member who last sent "Come find me", until the banner is dismissed. */
  findRequestUid: string | null;
}
