import type { Unsubscribe } from './subscription';
import type { PermissionStatus } from './system';

export type BluetoothPower = 'unknown' | 'on' | 'off' | 'unsupported';

export interface Advertisement {
  /** A 128-bit UUID in lower case. */
  serviceUuid: string;
  rssiDbm: number;
}

/** Call the last three only with the permission granted: on iOS they would show the prompt. */
export interface BluetoothRadio {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports the state after subscribing and on each change. */
  watchPower(listener: (power: BluetoothPower) => void): Unsubscribe;
  /** Advertises only `serviceUuid`, without a device name. One advertisement at a time. */
  advertise(serviceUuid: string, onError: (error: unknown) => void): Unsubscribe;
  /** Reports every packet of every device. The scan has ended once `onError` is called. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}

/** Android needs one phone of each role. iOS ignores the role. */
export type UwbRole = 'controller' | 'controlee';

export interface UwbMeasurement {
  distanceM: number;
  /** Clockwise from where the phone points. Null when the hardware gives no direction. */
  azimuthDeg: number | null;
}

export type UwbEndReason = 'peer-lost' | 'permission-denied' | 'failed';

export interface UwbObserver {
  onMeasurement(measurement: UwbMeasurement): void;
  /** The session cannot be restarted afterwards. Not called for `close`. */
  onEnd(reason: UwbEndReason): void;
}

export interface UwbSession {
  /** Opaque text that a phone of the same platform passes to its own `start`. */
  localParameters: string;
  start(peerParameters: string, observer: UwbObserver): Promise<void>;
  close(): void;
}

export interface UwbRadio {
  isSupported(): Promise<boolean>;
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Resolves with `undetermined` on iOS, which shows its prompt during `UwbSession.start`. */
  requestPermission(): Promise<PermissionStatus>;
  openSession(role: UwbRole): Promise<UwbSession>;
}

export interface RadioAdapters {
  bluetooth: BluetoothRadio;
  uwb: UwbRadio;
}
