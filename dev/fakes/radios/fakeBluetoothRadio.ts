import type { BluetoothRadio } from '@/adapters';
import { computeDistanceM } from '@/lib/geo';
import { repeatEvery } from '@/services/runWhile';

import { promptForPermission, type FakeRadioContext } from './fakeRadioContext';
import { sampleRssiDbm } from './signalModel';

const ADVERTISING_INTERVAL_MS = 200;
const ANDROID_SCAN_START_LIMIT = 5;
const ANDROID_SCAN_START_WINDOW_MS = 30_000;

export function createFakeBluetoothRadio(context: FakeRadioContext): BluetoothRadio {
  const { activity, clock, getPosition, medium, radioId, sampleNoise, settings } = context;
  let scanStartTimesMs: number[] = [];

  /** iOS asks for the permission as soon as any Core Bluetooth manager exists. */
  function createManager(): void {
    if (settings.getState().platform === 'ios') promptForPermission(context, 'bluetoothPermission');
  }

  function isOperational(): boolean {
    const { bluetoothPermission, bluetoothPower } = settings.getState();
    return bluetoothPermission === 'granted' && bluetoothPower === 'on';
  }

  /** Returns false for a start that Android ignores without an error. */
  function registerScanStart(): boolean {
    const nowMs = clock.getNowMs();
    scanStartTimesMs = scanStartTimesMs.filter(
      (startMs) => nowMs - startMs < ANDROID_SCAN_START_WINDOW_MS,
    );
    scanStartTimesMs.push(nowMs);
    activity.scanStartCount += 1;
    const isAndroid = settings.getState().platform === 'android';
    return !isAndroid || scanStartTimesMs.length <= ANDROID_SCAN_START_LIMIT;
  }

  return {
    getPermission: async () => settings.getState().bluetoothPermission,
    requestPermission: async () => promptForPermission(context, 'bluetoothPermission'),

    watchPower(listener) {
      createManager();
      let isSubscribed = true;
      void Promise.resolve().then(() => {
        if (isSubscribed) listener(settings.getState().bluetoothPower);
      });
      const unsubscribe = settings.subscribe(({ bluetoothPower }) => listener(bluetoothPower));
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    advertise(serviceUuid, onError) {
      createManager();
      if (!settings.getState().canAdvertise) {
        return clock.setTimer(0, () => onError(new Error('canAdvertise is false')));
      }
      activity.advertisedUuid = serviceUuid;
      const unsubscribe = medium.subscribe((frame) => {
        if (frame.type !== 'scan-request' || frame.scannerId === radioId) return;
        const position = getPosition();
        if (!position || !isOperational()) return;
        medium.send({ type: 'scan-response', scannerId: frame.scannerId, serviceUuid, position });
      });
      return () => {
        activity.advertisedUuid = null;
        unsubscribe();
      };
    },

    scan(onAdvertisement) {
      createManager();
      const isAccepted = registerScanStart();
      activity.isScanning = true;
      const unsubscribe = medium.subscribe((frame) => {
        if (frame.type !== 'scan-response' || frame.scannerId !== radioId) return;
        const position = getPosition();
        if (!position) return;
        const rssiDbm = sampleRssiDbm(computeDistanceM(position, frame.position), sampleNoise);
        if (rssiDbm !== null) onAdvertisement({ serviceUuid: frame.serviceUuid, rssiDbm });
      });
      const stopPolling = repeatEvery(clock, ADVERTISING_INTERVAL_MS, () => {
        if (isAccepted && isOperational())
          medium.send({ type: 'scan-request', scannerId: radioId });
      });
      return () => {
        activity.isScanning = false;
        stopPolling();
        unsubscribe();
      };
    },
  };
}
