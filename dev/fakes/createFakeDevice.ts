import type { AppInfo, Clock, DeviceAdapters, RadioAdapters, RandomSource } from '@/adapters';

import { createFakeLocation, type FakeLocation, type FakeLocationState } from './fakeLocation';
import { type BackingStore, createFakeStorage, type FakeStorage } from './fakeStorage';
import {
  createFakeBattery,
  createFakeLifecycle,
  createFakeLinks,
  createFakeLocalNotifications,
  createFakeNetwork,
  type FakeBattery,
  type FakeLifecycle,
  type FakeLinks,
  type FakeLocalNotifications,
  type FakeNetwork,
} from './fakeSystem';
import { createPhoneClock, type PhoneClock } from './phoneClock';
import { createFakeRadios, type FakeRadios } from './radios/createFakeRadios';
import { createRadioMedium, type RadioMedium } from './radios/radioMedium';
import { createRecordingFakes, type RecordingFakes } from './recordingFakes';
import { createSeededRandom } from './seededRandom';

const DEFAULT_APP_INFO: AppInfo = {
  platform: 'ios',
  version: '1.0.0',
  languageTag: 'en-US',
  linkOrigin: 'https://thataway.example',
};

export interface FakeDeviceOptions {
  /** The true time. The device sees it through its own `PhoneClock`. */
  clock: Clock;
  /** Seeds the random bytes and identifies the radios, so it must differ between devices. */
  seed?: string;
  appInfo?: Partial<AppInfo>;
  location?: Partial<FakeLocationState>;
  backingStore?: BackingStore;
  secureBackingStore?: BackingStore;
  /** Devices on the same medium hear each other. */
  radioMedium?: RadioMedium;
}

/** `DeviceAdapters`, each with the controls and records of its fake. */
export interface FakeDevice extends RecordingFakes, RadioAdapters {
  appInfo: AppInfo;
  battery: FakeBattery;
  clock: PhoneClock;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  localNotifications: FakeLocalNotifications;
  location: FakeLocation;
  network: FakeNetwork;
  radios: FakeRadios;
  random: RandomSource;
  secureStorage: FakeStorage;
  storage: FakeStorage;
}

/** A fresh install in the foreground, online, with no permission asked yet. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { seed = String(Math.random()), radioMedium = createRadioMedium() } = options;
  const appInfo = { ...DEFAULT_APP_INFO, ...options.appInfo };
  const clock = createPhoneClock(options.clock);
  const lifecycle = createFakeLifecycle();
  const location = createFakeLocation(clock, lifecycle, options.location);
  const radios = createFakeRadios({
    medium: radioMedium,
    clock,
    radioId: seed,
    getPosition: () => location.getState().position,
    getHeadingDeg: () => location.getState().headingDeg,
  });
  radios.configure({ platform: appInfo.platform });

  const device = {
    ...createRecordingFakes(),
    ...radios.adapters,
    appInfo,
    battery: createFakeBattery(),
    clock,
    lifecycle,
    links: createFakeLinks(),
    localNotifications: createFakeLocalNotifications(),
    location,
    network: createFakeNetwork(),
    radios,
    random: createSeededRandom(seed),
    secureStorage: createFakeStorage(options.secureBackingStore),
    storage: createFakeStorage(options.backingStore),
  };
  return device satisfies DeviceAdapters;
}
