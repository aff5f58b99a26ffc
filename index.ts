// Installs Expo's runtime (URL, TextDecoder, ...) before any library loads.
import 'expo';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createFirebaseAdapters } from '@/adapters/firebase/createFirebaseAdapters';
import { appSettingsSchema, parseSettings } from '@/config/appSettings';
import { startPhoneApp } from '@/startPhoneApp';

// Expo inlines a variable only where its whole name is written out.
const settings = parseSettings(appSettingsSchema, {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
});

startPhoneApp({
  linkOrigin: settings.EXPO_PUBLIC_LINK_ORIGIN,
  mapboxAccessToken: settings.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  createBackend(persistence) {
    const app = initializeApp({
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    });
    return createFirebaseAdapters({ app, auth: initializeAuth(app, { persistence }) });
  },
});
