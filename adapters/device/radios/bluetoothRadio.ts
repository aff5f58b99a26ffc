import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';

import type { Advertisement, BluetoothRadio } from '@/adapters';
import { BleAdvertiser } from '@/modules/ble-advertiser';

import { ignoreError } from '../ignoreError';
import { toPermissionStatus } from '../permissionStatus';

// No UUID filter is passed: a crew of 50 has 294 identifiers, far more than Android's filter slots.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** Leaves out `overflowServiceUUIDs`, where iOS moves the UUIDs of an app in the background. */
function listAdvertisements({ rssi, serviceUUIDs }: Device): Advertisement[] {
  if (rssi === null || serviceUUIDs === null) return [];
  return serviceUUIDs.map((uuid) => ({ serviceUuid: uuid.toLowerCase(), rssiDbm: rssi }));
}

export function createBluetoothRadio(): BluetoothRadio {
  return {
    getPermission: async () => toPermissionStatus(await BleAdvertiser.getPermission()),
    requestPermission: async () => toPermissionStatus(await BleAdvertiser.requestPermission()),

    // A `BleManager` could report this too, but on iOS it shows an alert whenever Bluetooth is off.
    watchPower(listener) {
      let needsInitialPower = true;
      const subscription = BleAdvertiser.addListener('onPowerChange', ({ power }) => {
        needsInitialPower = false;
        listener(power);
      });
      void BleAdvertiser.getPower().then((power) => {
        if (needsInitialPower) listener(power);
      });
      return () => {
        needsInitialPower = false;
        subscription.remove();
      };
    },

    advertise(serviceUuid, onError) {
      BleAdvertiser.startAdvertising(serviceUuid).catch(onError);
      return () => void BleAdvertiser.stopAdvertising().catch(ignoreError);
    },

    scan(onAdvertisement, onError) {
      // The constructor returns the library's shared instance. A new one is not yet powered on.
      const manager = new BleManager();
      const stateSubscription = manager.onStateChange((state) => {
        if (state !== State.PoweredOn) return;
        stateSubscription.remove();
        manager
          .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
            if (error) onError(error);
            if (device) listAdvertisements(device).forEach((packet) => onAdvertisement(packet));
          })
          .catch(onError);
      }, true);
      return () => {
        stateSubscription.remove();
        manager.stopDeviceScan().catch(ignoreError);
      };
    },
  };
}
