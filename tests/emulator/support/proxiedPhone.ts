import type { Clock } from '@/adapters';
import { systemClock } from '@/adapters/device/clock';
import { createEmulatorBackend, type EmulatorBackend } from '@/dev/emulators';
import { createFakeDevice, type FakeDevice } from '@/dev/fakes/createFakeDevice';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import { generateId } from './generateId';
import { type ProxiedLink, startProxiedLink } from './proxiedLink';

/** The real services and Firebase adapters on a fake device, behind its own proxies. */
export interface ProxiedPhone {
  device: FakeDevice;
  link: ProxiedLink;
  services: Services;
  backend: EmulatorBackend;
  /** Force-quits and launches again, on the same storage and account. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

interface AppProcess {
  services: Services;
  backend: EmulatorBackend;
  terminate(): Promise<void>;
}

async function launchProcess(device: FakeDevice, backend: EmulatorBackend): Promise<AppProcess> {
  const services = createServices({ ...device, ...backend });
  const removeTask = device.location.defineBackgroundTask(services.handleBackgroundFixes);
  await services.start();
  return {
    services,
    backend,
    terminate() {
      removeTask();
      services.stop();
      return backend.dispose();
    },
  };
}

/** Starts a phone in the foreground, with every permission and no crew. */
export async function startProxiedPhone(clock: Clock = systemClock): Promise<ProxiedPhone> {
  const link = await startProxiedLink();
  const backendOptions = { appName: generateId(), ports: link.ports };
  const device = createFakeDevice({
    clock,
    location: { foreground: 'granted', background: 'granted' },
  });
  device.localNotifications.setPermission('granted');
  let appProcess = await launchProcess(device, createEmulatorBackend(backendOptions));

  return {
    device,
    link,
    get services() {
      return appProcess.services;
    },
    get backend() {
      return appProcess.backend;
    },
    async restart() {
      await appProcess.terminate();
      appProcess = await launchProcess(device, createEmulatorBackend(backendOptions));
    },
    async close() {
      await appProcess.terminate();
      link.close();
    },
  };
}
