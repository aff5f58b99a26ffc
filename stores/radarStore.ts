import type { BluetoothPower, PermissionStatus, UwbMeasurement } from '@/adapters';

export const SIGNAL_LEVEL_BY_BAND = { 'very-close': 3, near: 2, 'in-range': 1 } as const;
export type ProximityBand = keyof typeof SIGNAL_LEVEL_BY_BAND;

export interface NearbyMember {
  uid: string;
  band: ProximityBand;
}

/** Why precision finding gives no distance. Bluetooth strength is the fallback for each. */
export type PrecisionFailure =
  'offline' | 'permission-denied' | 'incompatible' | 'no-answer' | 'signal-lost' | 'failed';

export type PrecisionState =
  { status: 'idle' | 'connecting' | PrecisionFailure } | ({ status: 'measuring' } & UwbMeasurement);

export interface RadarState {
  bluetoothPermission: PermissionStatus;
  /** `unknown` unless the radios may run and the permission is granted. */
  bluetoothPower: BluetoothPower;
  hasAdvertisingFailed: boolean;
  isRadarOpen: boolean;
  /** `searching` becomes `settled` once an empty list means that nobody is nearby. */
  scanStatus: 'searching' | 'settled' | 'failed';
  /** Strongest first. Empty unless Radar is open. */
  nearbyMembers: NearbyMember[];
  /** The Direct target, or the member chosen from the list. Null unless Radar is open. */
  targetUid: string | null;

  isUwbSupported: boolean;
  uwbPermission: PermissionStatus;
  /** Precision finding with `targetUid`. */
  precision: PrecisionState;
  /** The member who is looking for this phone, until they stop or the banner is dismissed. */
  seekerUid: string | null;
}

export const INITIAL_RADAR_STATE: RadarState = {
  bluetoothPermission: 'undetermined',
  bluetoothPower: 'unknown',
  hasAdvertisingFailed: false,
  isRadarOpen: false,
  scanStatus: 'searching',
  nearbyMembers: [],
  targetUid: null,
  isUwbSupported: false,
  uwbPermission: 'undetermined',
  precision: { status: 'idle' },
  seekerUid: null,
};

/** The target's band, or null while the target is not heard. */
export function selectTargetBand({ nearbyMembers, targetUid }: RadarState): ProximityBand | null {
  return nearbyMembers.find((member) => member.uid === targetUid)?.band ?? null;
}
