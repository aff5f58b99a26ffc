import { createStore } from 'zustand/vanilla';

import type { RadioAdapters } from '@/adapters';

import { createFakeBluetoothRadio } from './fakeBluetoothRadio';
import type { FakeRadioActivity, FakeRadioOptions, FakeRadioSettings } from './fakeRadioContext';
import { createFakeUwbRadio } from './fakeUwbRadio';
import { createNoiseSource } from './signalModel';

export interface FakeRadios {
  adapters: RadioAdapters;
  activity: Readonly<FakeRadioActivity>;
  /** As on a phone, the app notices a changed permission when it returns to the foreground. */
  configure(changes: Partial<FakeRadioSettings>): void;
}

const DEFAULT_SETTINGS: FakeRadioSettings = {
  platform: 'ios',
  bluetoothPermission: 'undetermined',
  bluetoothPower: 'on',
  canAdvertise: true,
  uwbSupport: 'direction',
  uwbPermission: 'undetermined',
  promptAnswer: 'granted',
};

/** The Bluetooth and Ultra-Wideband radios of one simulated phone. */
export function createFakeRadios(options: FakeRadioOptions): FakeRadios {
  const context = {
    ...options,
    settings: createStore(() => DEFAULT_SETTINGS),
    activity: {
      advertisedUuid: null,
      isScanning: false,
      scanStartCount: 0,
      openUwbSessionCount: 0,
      promptCount: 0,
    },
    sampleNoise: createNoiseSource(options.radioId),
  };
  return {
    adapters: { bluetooth: createFakeBluetoothRadio(context), uwb: createFakeUwbRadio(context) },
    activity: context.activity,
    configure: (changes) => context.settings.setState(changes),
  };
}
