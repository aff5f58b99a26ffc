import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothPower, Clock, PermissionStatus } from '@/adapters';
import type { Coordinates } from '@/lib/model';

import type { RadioMedium } from './radioMedium';
import type { NoiseSource } from './signalModel';

export interface FakeRadioSettings {
  platform: 'ios' | 'android';
  bluetoothPermission: PermissionStatus;
  bluetoothPower: BluetoothPower;
  canAdvertise: boolean;
  uwbSupport: 'none' | 'distance' | 'direction';
  uwbPermission: PermissionStatus;
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionStatus;
}

/** What the radios are doing and have done. */
export interface FakeRadioActivity {
  advertisedUuid: string | null;
  isScanning: boolean;
  scanStartCount: number;
  openUwbSessionCount: number;
  promptCount: number;
}

export interface FakeRadioOptions {
  medium: RadioMedium;
  clock: Clock;
  /** Unique on the medium. It also seeds the noise. */
  radioId: string;
  /** The true position. A phone without one neither hears nor is heard. */
  getPosition(): Coordinates | null;
  getHeadingDeg(): number | null;
}

export interface FakeRadioContext extends FakeRadioOptions {
  settings: StoreApi<FakeRadioSettings>;
  activity: FakeRadioActivity;
  sampleNoise: NoiseSource;
}

/** Shows the simulated prompt if the system would, and returns the resulting permission. */
export function promptForPermission(
  { settings, activity }: FakeRadioContext,
  name: 'bluetoothPermission' | 'uwbPermission',
): PermissionStatus {
  const { [name]: permission, promptAnswer } = settings.getState();
  if (permission === 'granted' || permission === 'blocked') return permission;
  activity.promptCount += 1;
  settings.setState({ [name]: promptAnswer });
  return promptAnswer;
}
