import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/adapters';
import { SECOND_MS } from '@/packages/shared';
import type { DeviceState } from '@/stores/runtimeStores';

import type { ServiceContext } from '../context';
import { combineSubscriptions, repeatEvery, runWhile } from '../runWhile';
import type { PermissionService } from '../types';

/** Neither platform reports a change that the user makes from the quick settings. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the app state, the permissions and the battery in the device store current. */
export interface DeviceMonitor extends PermissionService {
  /** The first read. Rejects in the background, where "not asked" would end the location task. */
  load(): Promise<void>;
  /** Never rejects: a value that cannot be read keeps its last state. */
  refresh(): Promise<void>;
  start(): Unsubscribe;
}

export function createDeviceMonitor(context: ServiceContext): DeviceMonitor {
  const { battery, clock, lifecycle, localNotifications, location, systemSettings } =
    context.adapters;
  const deviceStore = context.stores.device;

  async function refreshField<Field extends keyof DeviceState>(
    field: Field,
    read: () => Promise<DeviceState[Field]>,
  ): Promise<void> {
    try {
      const value = await read();
      if (!shallow(deviceStore.getState()[field], value)) deviceStore.setState({ [field]: value });
    } catch (error) {
      context.reportError(`read-${field}`, error);
    }
  }

  async function refresh(): Promise<void> {
    await Promise.all([
      refreshField('locationPermission', () => location.getPermission()),
      refreshField('notificationPermission', () => localNotifications.getPermission()),
      refreshField('battery', () => battery.readState()),
    ]);
  }

  async function requestLocationPermission(): Promise<void> {
    const { foreground, isPrecise, areServicesEnabled } = await location.getPermission();
    if (!areServicesEnabled) await systemSettings.openLocationServicesSettings();
    else if (foreground === 'undetermined' || foreground === 'denied') {
      await location.requestForegroundPermission();
    } else if (foreground === 'blocked' || !isPrecise) await systemSettings.openAppSettings();
    await refresh();
  }

  return {
    async load() {
      if (!lifecycle.isForeground()) {
        deviceStore.setState({ locationPermission: await location.getPermission() });
      }
      await refresh();
    },

    refresh,
    requestLocationPermission,

    async requestBackgroundPermission() {
      // Neither platform grants background location ahead of foreground location.
      if ((await location.getPermission()).foreground !== 'granted') {
        await requestLocationPermission();
      }
      const { foreground, background } = await location.getPermission();
      if (foreground !== 'granted') return;
      if (background === 'blocked') await systemSettings.openAppSettings();
      else await location.requestBackgroundPermission();
      await refresh();
    },

    async requestNotificationPermission() {
      if ((await localNotifications.getPermission()) === 'blocked') {
        await systemSettings.openAppSettings();
      } else await localNotifications.requestPermission();
      await refresh();
    },

    start() {
      deviceStore.setState({ isForeground: lifecycle.isForeground() });
      return combineSubscriptions([
        lifecycle.subscribe((isForeground) => {
          deviceStore.setState({ isForeground });
          if (isForeground) void refresh();
        }),
        runWhile(
          [deviceStore],
          () => deviceStore.getState().isForeground,
          () => repeatEvery(clock, POLL_INTERVAL_MS, () => void refresh()),
        ),
      ]);
    },
  };
}
