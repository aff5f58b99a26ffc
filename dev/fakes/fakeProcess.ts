import type { Clock, KeyValueStorage } from '@/adapters';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import type { FakeBackend } from './backend/createFakeBackend';
import type { FakeDevice } from './createFakeDevice';
import { createPendingPromise } from './promises';

interface FakeProcess {
  services: Services;
  backend: FakeBackend;
  /** A force-quit: unfinished work of these services can no longer reach storage or the network. */
  terminate(): void;
}

/** Does what `index.ts` does on a phone: builds the services and defines the background task. */
export function launchFakeProcess(device: FakeDevice, backend: FakeBackend): FakeProcess {
  let isRunning = true;

  function scopeStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      read: (key) => (isRunning ? storage.read(key) : createPendingPromise()),
      write: (key, value) => (isRunning ? storage.write(key, value) : createPendingPromise()),
      remove: (key) => (isRunning ? storage.remove(key) : createPendingPromise()),
    };
  }

  const clock: Clock = {
    getNowMs: device.clock.getNowMs,
    setTimer: (delayMs, callback) =>
      device.clock.setTimer(delayMs, () => {
        if (isRunning) callback();
      }),
  };

  const services = createServices({
    ...device,
    ...backend.adapters,
    clock,
    storage: scopeStorage(device.storage),
    secureStorage: scopeStorage(device.secureStorage),
  });
  const removeTask = device.location.defineBackgroundTask(services.handleBackgroundFixes);

  return {
    services,
    backend,
    terminate() {
      isRunning = false;
      backend.terminate();
      removeTask();
      services.stop();
    },
  };
}
