import type { Services } from '@/services/types';

import {
  createFakeBackend,
  type FakeBackend,
  type SavedAccount,
} from './backend/createFakeBackend';
import { createFakeServer, type FakeServer } from './backend/createFakeServer';
import { createNetworkLink, type NetworkLink } from './backend/networkLink';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './createFakeDevice';
import { launchFakeProcess } from './fakeProcess';
import type { ManualClock } from './manualClock';

interface FakePhoneOptions extends Omit<FakeDeviceOptions, 'clock'> {
  /** Phones that share a server also share its clock. */
  server?: FakeServer;
  /** The clock of a new server. Ignored when `server` is given. */
  clock?: ManualClock;
}

export interface FakePhone extends FakeDevice {
  /** The current process's services. They run once `services.start()` is called. */
  services: Services;
  backend: FakeBackend;
  server: FakeServer;
  link: NetworkLink;
  account: SavedAccount;
  /** Flight mode: sets the radio's state and the link's mode together. */
  setOnline(isOnline: boolean): void;
  /**
   * Force-quits, then replaces `services` with unstarted ones on the same storage, account and
   * system state. Returns the new services.
   */
  restart(): Services;
}

export function createFakePhone(options: FakePhoneOptions = {}): FakePhone {
  const server = options.server ?? createFakeServer(options.clock);
  const seed = options.seed ?? server.database.generateId();
  const device = createFakeDevice({ ...options, seed, clock: server.clock });
  const link = createNetworkLink(server.clock);
  const account: SavedAccount = { uid: null };
  let appProcess = launchFakeProcess(device, createFakeBackend(server, link, account));

  // Babel compiles an object spread to assignments, which would read each getter only once.
  const phone: Omit<FakePhone, keyof FakeDevice> = {
    get services() {
      return appProcess.services;
    },
    get backend() {
      return appProcess.backend;
    },
    server,
    link,
    account,
    setOnline(isOnline) {
      link.setMode(isOnline ? 'online' : 'failing');
      device.network.setConnected(isOnline);
    },
    restart() {
      appProcess.terminate();
      device.clock.resumeTimers();
      appProcess = launchFakeProcess(device, createFakeBackend(server, link, account));
      return appProcess.services;
    },
  };
  return Object.assign(phone, device);
}
