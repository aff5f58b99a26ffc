import type { PermissionStatus } from './system';

export interface BluetoothRadio {
  getPermission(): Promise<PermissionStatus>;
}

export interface RadioAdapters {
  bluetooth: BluetoothRadio;
}
