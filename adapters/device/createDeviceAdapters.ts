import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import type { DeviceAdapters } from '@/adapters';

import { battery } from './battery';
import { systemClock } from './clock';
import { createDisplay } from './display';
import { geocoder } from './geocoder';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { locationProvider } from './location';
import { mapTileCache } from './map/mapboxAccount';
import { createNetworkMonitor } from './network';
import { createDeviceRadios } from './radios/createDeviceRadios';
import { secureStorage, storage } from './storage';
import { systemSettings } from './systemSettings';

interface DeviceOptions {
  linkOrigin: string;
  notificationChannelName: string;
}

/** Starts no sensor and shows no prompt. */
export function createDeviceAdapters(options: DeviceOptions): DeviceAdapters {
  return {
    ...createDeviceRadios(),
    appInfo: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      version: Constants.expoConfig?.version ?? '',
      languageTag: getLocales()[0].languageTag,
      linkOrigin: options.linkOrigin,
    },
    battery,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    clock: systemClock,
    crashReporter: { report: (report) => console.error('Crash report', JSON.stringify(report)) },
    display: createDisplay(),
    geocoder,
    haptics,
    lifecycle,
    links,
    localNotifications: createLocalNotifications(options.notificationChannelName),
    location: locationProvider,
    mapTileCache,
    network: createNetworkMonitor(),
    // Not `getRandomBytes`, which can fall back to `Math.random` in development.
    random: { getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    secureStorage,
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    storage,
    systemSettings,
  };
}
