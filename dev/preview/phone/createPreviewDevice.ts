import type { DeviceAdapters } from '@/adapters';
import { systemClock } from '@/adapters/device/clock';
import { createFakeDevice, type FakeDevice } from '@/dev/fakes/createFakeDevice';
import { createRadioMedium, type RadioMedium } from '@/dev/fakes/radios/radioMedium';

import { applyPhoneState } from './applyPhoneState';
import type { PhoneState, PhoneStore } from './phoneStore';

const FIX_INTERVAL_MS = 2000;

/** Carries radio frames between all tabs of this browser. */
function createBroadcastMedium(): RadioMedium {
  const channel = new BroadcastChannel('preview.radios');
  return createRadioMedium({
    send: (frame) => channel.postMessage(frame),
    subscribe(listener) {
      channel.onmessage = (event) => listener(event.data);
      return () => channel.close();
    },
  });
}

/** Delivers the panel's changes to `device` until this frame unloads. */
function followPanel(device: FakeDevice, store: PhoneStore): void {
  function emitFix(): void {
    if (store.getState().hasGpsSignal) device.location.emitFix();
  }

  function handleState(state: PhoneState, previousState: PhoneState): void {
    applyPhoneState(device, state);
    if (state.position !== previousState.position) emitFix();
    if (state.network === 'online' && !state.hasMapTiles) store.setState({ hasMapTiles: true });

    const { pendingLink, pendingNotificationTap } = store.getState();
    if (!pendingLink && !pendingNotificationTap) return;
    store.setState({ pendingLink: null, pendingNotificationTap: null });
    if (pendingLink) device.links.openUrl(pendingLink);
    if (pendingNotificationTap) {
      device.localNotifications.tapNotification(pendingNotificationTap.targetUid);
    }
  }

  store.setState({ hasMapTiles: false });
  handleState(store.getState(), store.getState());
  addEventListener('pagehide', store.subscribe(handleState));
  setInterval(emitFix, FIX_INTERVAL_MS);
}

/** Returns the adapters whose effects the panel shows, or that it must remember. */
function reportToPanel(device: FakeDevice, store: PhoneStore): Partial<DeviceAdapters> {
  const { bluetooth, localNotifications } = device;
  const showSettingsPage = (openedSettingsPage: string) => async () =>
    store.setState({ openedSettingsPage });

  device.location.subscribeToState(({ foreground, background }) => {
    const { locationPermission, backgroundPermission } = store.getState();
    if (foreground === locationPermission && background === backgroundPermission) return;
    store.setState({ locationPermission: foreground, backgroundPermission: background });
  });
  localNotifications.subscribeToShown((notification) =>
    store.setState(({ notifications }) => ({ notifications: [...notifications, notification] })),
  );

  return {
    bluetooth: {
      ...bluetooth,
      async requestPermission() {
        const bluetoothPermission = await bluetooth.requestPermission();
        store.setState({ bluetoothPermission });
        return bluetoothPermission;
      },
    },
    clipboard: navigator.clipboard,
    shareSheet: { shareText: async (lastSharedText) => store.setState({ lastSharedText }) },
    localNotifications: {
      ...localNotifications,
      async requestPermission() {
        const notificationPermission = await localNotifications.requestPermission();
        store.setState({ notificationPermission });
        return notificationPermission;
      },
      dismissAll: async () => store.setState({ notifications: [] }),
    },
    systemSettings: {
      openAppSettings: showSettingsPage('app'),
      openLocationServicesSettings: showSettingsPage('location services'),
      openBatterySettings: showSettingsPage('battery'),
      openBluetoothSettings: showSettingsPage('Bluetooth'),
    },
  };
}

/** A fake device that the panel controls, with this tab's storage. */
export function createPreviewDevice(store: PhoneStore): {
  device: FakeDevice;
  adapters: DeviceAdapters;
} {
  const device = createFakeDevice({
    clock: systemClock,
    backingStore: sessionStorage,
    secureBackingStore: sessionStorage,
    radioMedium: createBroadcastMedium(),
  });
  followPanel(device, store);
  return { device, adapters: { ...device, ...reportToPanel(device, store) } };
}
