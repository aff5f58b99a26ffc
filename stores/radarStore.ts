import type { PermissionStatus } from '@/adapters';

export interface RadarState {
  bluetoothPermission: PermissionStatus;
}

export const INITIAL_RADAR_STATE: RadarState = { bluetoothPermission: 'undetermined' };
