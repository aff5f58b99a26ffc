import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { BackendAdapters } from '@/adapters';
import { defineBackgroundTask } from '@/adapters/device/backgroundTask';
import { createDeviceAdapters } from '@/adapters/device/createDeviceAdapters';
import { createNativeViews } from '@/adapters/device/createNativeViews';
import { wrapFetch } from '@/adapters/firebase/wrapFetch';
import notificationTexts from '@/locales/en/notifications.json';
import { registerApp } from '@/registerApp';
import { createServices } from '@/services/createServices';

interface PhoneAppOptions {
  linkOrigin: string;
  mapboxAccessToken: string;
  createBackend(authPersistence: Persistence): BackendAdapters;
}

/**
 * Runs the app on the phone's real adapters. Call it at the top level of an entry file: the system
 * also loads that file without a UI, only to run the background task.
 */
export function startPhoneApp(options: PhoneAppOptions): void {
  globalThis.fetch = wrapFetch(globalThis.fetch);

  const services = createServices({
    ...createDeviceAdapters({
      linkOrigin: options.linkOrigin,
      notificationChannelName: notificationTexts.defaultTitle,
    }),
    ...options.createBackend(getReactNativePersistence(AsyncStorage)),
  });

  defineBackgroundTask(services.handleBackgroundFixes);
  registerApp({ services, views: createNativeViews(options.mapboxAccessToken) });
}
