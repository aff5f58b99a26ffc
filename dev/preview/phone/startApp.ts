import { browserSessionPersistence } from 'firebase/auth';

import { createEmulatorBackend } from '@/dev/emulators';
import { registerApp } from '@/registerApp';
import { createServices } from '@/services/createServices';

import { createPreviewViews } from '../frame/createPreviewViews';
import { decorateScreen } from '../frame/decorateScreen';
import { fetchStreetMap } from '../map/streetMap';
import { createPreviewDevice } from './createPreviewDevice';
import { gateFetch } from './gateFetch';
import type { PhoneStore } from './phoneStore';

/** The preview's counterpart of the root `index.ts`. It runs inside the phone's frame. */
export async function startApp(store: PhoneStore): Promise<void> {
  const streetMap = await fetchStreetMap();
  window.fetch = gateFetch(fetch.bind(window), store);

  const { device, adapters } = createPreviewDevice(store);
  const services = createServices({
    ...adapters,
    ...createEmulatorBackend({ appName: 'preview', persistence: browserSessionPersistence }),
    crashReporter: { report: (report) => console.warn('Crash report', report) },
  });
  device.location.defineBackgroundTask(services.handleBackgroundFixes);

  const views = createPreviewViews({
    streetMap,
    viewStore: store,
    requestCameraPermission: async () =>
      store.setState(({ promptAnswer }) => ({ cameraPermission: promptAnswer })),
  });

  const { showTime } = decorateScreen();
  showTime(device.clock.getNowMs());
  services.stores.time.subscribe(() => showTime(device.clock.getNowMs()));
  registerApp({ services, views });
}
