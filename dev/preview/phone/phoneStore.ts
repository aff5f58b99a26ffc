import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification, PermissionStatus } from '@/adapters';
import type { FakeRadioSettings } from '@/dev/fakes/radios/fakeRadioContext';
import type { Coordinates } from '@/lib/model';

import type { ViewState } from '../frame/createPreviewViews';

const STORAGE_KEY = 'preview.phone';

export type NetworkMode = 'online' | 'flight-mode' | 'jammed';

/** The simulated hardware and system. It is shared by the panel and the app's frame. */
export interface PhoneState extends ViewState {
  appState: 'foreground' | 'background' | 'quit';
  network: NetworkMode;
  clockSkewMinutes: number;
  batteryPercent: number;
  isCharging: boolean;
  isSmallScreen: boolean;

  position: Coordinates;
  accuracyM: number;
  headingDeg: number;
  hasGpsSignal: boolean;
  hasCompass: boolean;
  isLocationPrecise: boolean;
  areLocationServicesOn: boolean;
  isBluetoothOn: boolean;
  uwbSupport: FakeRadioSettings['uwbSupport'];

  locationPermission: PermissionStatus;
  backgroundPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  bluetoothPermission: PermissionStatus;
  promptAnswer: 'granted' | 'blocked';

  /** What the user opened from outside the app, until the app receives it. */
  pendingLink: string | null;
  pendingNotificationTap: LocalNotification | null;
  notifications: LocalNotification[];
  lastSharedText: string | null;
  /** The system settings page that the app last opened. */
  openedSettingsPage: string | null;
}

export type PhoneStore = StoreApi<PhoneState>;

declare global {
  interface Window {
    /** Set on the top window, where it outlives the app's frame. */
    phoneStore?: PhoneStore;
  }
}

/** A fresh install at Sharon Meadow, Golden Gate Park. */
const NEW_PHONE_STATE: PhoneState = {
  appState: 'foreground',
  network: 'online',
  clockSkewMinutes: 0,
  batteryPercent: 80,
  isCharging: false,
  isSmallScreen: false,
  position: { lat: 37.7682, lon: -122.4583 },
  accuracyM: 5,
  headingDeg: 0,
  hasGpsSignal: true,
  hasCompass: true,
  isLocationPrecise: true,
  areLocationServicesOn: true,
  isBluetoothOn: true,
  uwbSupport: 'direction',
  locationPermission: 'undetermined',
  backgroundPermission: 'undetermined',
  notificationPermission: 'undetermined',
  bluetoothPermission: 'undetermined',
  cameraPermission: 'undetermined',
  promptAnswer: 'granted',
  hasMapTiles: true,
  visibleQrText: null,
  pendingLink: null,
  pendingNotificationTap: null,
  notifications: [],
  lastSharedText: null,
  openedSettingsPage: null,
};

/** Saves to `sessionStorage`, which belongs to one tab and survives its reload. */
export function createPhoneStore(): PhoneStore {
  const savedState: Partial<PhoneState> = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  const store = createStore<PhoneState>(() => ({
    ...NEW_PHONE_STATE,
    ...savedState,
    appState: 'foreground',
  }));
  store.subscribe((state) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return store;
}
