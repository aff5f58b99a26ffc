// Installs Expo's runtime (URL, TextDecoder, ...) before any library loads.
import 'expo';

import { createEmulatorBackend } from '@/dev/emulators';
import { startPhoneApp } from '@/startPhoneApp';

startPhoneApp({
  linkOrigin: 'https://thataway.example',
  // Mapbox refuses the demo token, so the map shows its grid.
  mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || 'pk.demo',
  createBackend: (persistence) =>
    createEmulatorBackend({
      appName: 'phone',
      host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
      persistence,
    }),
});
