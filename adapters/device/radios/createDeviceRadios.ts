import type { RadioAdapters } from '@/adapters';

import { createBluetoothRadio } from './bluetoothRadio';
import { createUwbRadio } from './uwbRadio';

/** Touches no radio and shows no prompt until a method is called. */
export function createDeviceRadios(): RadioAdapters {
  return { bluetooth: createBluetoothRadio(), uwb: createUwbRadio() };
}
