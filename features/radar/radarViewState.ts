import type { RadarState } from '@/stores/radarStore';

export type BlockedReason =
  | 'paused'
  | 'permission-needed'
  | 'permission-denied'
  | 'permission-blocked'
  | 'bluetooth-off'
  | 'scan-failed'
  | 'unsupported';

/** `uid` is the member whom the dial shows: the target, or else the strongest signal. */
export type RadarViewState =
  | { kind: 'blocked'; reason: BlockedReason }
  | { kind: 'searching' | 'nobody-nearby'; uid: string | null }
  | { kind: 'found'; uid: string };

const REASON_BY_PERMISSION = {
  undetermined: 'permission-needed',
  denied: 'permission-denied',
  blocked: 'permission-blocked',
} as const;

function findBlockedReason(radar: RadarState, isPaused: boolean): BlockedReason | null {
  const { bluetoothPermission, bluetoothPower } = radar;
  if (isPaused) return 'paused';
  if (bluetoothPermission !== 'granted') return REASON_BY_PERMISSION[bluetoothPermission];
  if (bluetoothPower === 'off') return 'bluetooth-off';
  if (bluetoothPower === 'unsupported') return 'unsupported';
  return radar.scanStatus === 'failed' ? 'scan-failed' : null;
}

export function deriveViewState(radar: RadarState, isPaused: boolean): RadarViewState {
  const reason = findBlockedReason(radar, isPaused);
  if (reason) return { kind: 'blocked', reason };

  const uid = radar.targetUid ?? radar.nearbyMembers[0]?.uid ?? null;
  const isHeard = radar.nearbyMembers.some((member) => member.uid === uid);
  if (uid !== null && (isHeard || radar.precision.status === 'measuring')) {
    return { kind: 'found', uid };
  }
  return { kind: radar.scanStatus === 'searching' ? 'searching' : 'nobody-nearby', uid };
}
