import { BleManager } from 'react-native-ble-plx';

import { flushPromises } from '@/dev/fakes/promises';
import { BleAdvertiser } from '@/modules/ble-advertiser';
import { UwbRanging } from '@/modules/uwb-ranging';

import { createDeviceRadios } from './createDeviceRadios';

function mockNativeModule(functionNames: string[]) {
  const { EventEmitter } = jest.requireActual('expo');
  const functions = functionNames.map((name) => [name, jest.fn(async () => undefined)]);
  return Object.assign(new EventEmitter(), Object.fromEntries(functions));
}

jest.mock('@/modules/ble-advertiser', () => ({
  BleAdvertiser: mockNativeModule([
    'getPermission',
    'requestPermission',
    'getPower',
    'startAdvertising',
    'stopAdvertising',
  ]),
}));
jest.mock('@/modules/uwb-ranging', () => ({
  UwbRanging: mockNativeModule(['openSession', 'startSession', 'closeSession']),
}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('the Bluetooth permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('%j is %s', async (response, expectedStatus) => {
    jest.mocked(BleAdvertiser.getPermission).mockResolvedValue(response);
    expect(await createDeviceRadios().bluetooth.getPermission()).toBe(expectedStatus);
  });

  test('reading it calls nothing that would prompt on iOS', async () => {
    jest.mocked(BleAdvertiser.getPermission).mockResolvedValue({ status: 'undetermined' });
    await createDeviceRadios().bluetooth.getPermission();
    expect(BleManager).not.toHaveBeenCalled();
    expect(BleAdvertiser.getPower).not.toHaveBeenCalled();
  });
});

describe('power', () => {
  test('reports the current state, then each change until unsubscribed', async () => {
    jest.mocked(BleAdvertiser.getPower).mockResolvedValue('off');
    const listener = jest.fn();
    const unsubscribe = createDeviceRadios().bluetooth.watchPower(listener);
    await flushPromises();
    BleAdvertiser.emit('onPowerChange', { power: 'on' });
    unsubscribe();
    BleAdvertiser.emit('onPowerChange', { power: 'off' });
    expect(listener.mock.calls).toEqual([['off'], ['on']]);
  });

  test('a late initial state does not replace a change', async () => {
    jest.mocked(BleAdvertiser.getPower).mockResolvedValue('unknown');
    const listener = jest.fn();
    createDeviceRadios().bluetooth.watchPower(listener);
    BleAdvertiser.emit('onPowerChange', { power: 'on' });
    await flushPromises();
    expect(listener.mock.calls).toEqual([['on']]);
  });
});

describe('advertising', () => {
  test('runs until unsubscribed', () => {
    const stop = createDeviceRadios().bluetooth.advertise('uuid', jest.fn());
    expect(BleAdvertiser.startAdvertising).toHaveBeenCalledWith('uuid');
    stop();
    expect(BleAdvertiser.stopAdvertising).toHaveBeenCalled();
  });

  test('reports a rejected start', async () => {
    const error = new Error('ERR_ADVERTISING_FAILED');
    jest.mocked(BleAdvertiser.startAdvertising).mockRejectedValueOnce(error);
    const onError = jest.fn();
    createDeviceRadios().bluetooth.advertise('uuid', onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('scanning', () => {
  function startScan() {
    const stateListeners = new Set<(state: string) => void>();
    const manager = {
      onStateChange(listener) {
        stateListeners.add(listener);
        return { remove: () => stateListeners.delete(listener) };
      },
      startDeviceScan: jest.fn(async (..._parameters) => undefined),
      stopDeviceScan: jest.fn(async () => undefined),
    };
    jest.mocked(BleManager).mockImplementation(() => manager);
    const onAdvertisement = jest.fn();
    const onError = jest.fn();
    return {
      manager,
      onAdvertisement,
      onError,
      stop: createDeviceRadios().bluetooth.scan(onAdvertisement, onError),
      emitState: (state: string) => stateListeners.forEach((listener) => listener(state)),
      emitResult: (error, device) => manager.startDeviceScan.mock.calls[0][2](error, device),
    };
  }

  test('starts once the manager is powered on: unfiltered, with duplicates, at low latency', () => {
    const { manager, emitState } = startScan();
    ['Unknown', 'PoweredOn', 'PoweredOn'].forEach(emitState);
    expect(manager.startDeviceScan.mock.calls).toEqual([
      [null, { allowDuplicates: true, scanMode: 2 }, expect.any(Function)],
    ]);
  });

  test('does not start after it was stopped', () => {
    const { manager, emitState, stop } = startScan();
    stop();
    emitState('PoweredOn');
    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  test('stops the native scan', () => {
    const { manager, emitState, stop } = startScan();
    emitState('PoweredOn');
    stop();
    expect(manager.stopDeviceScan).toHaveBeenCalled();
  });

  test.each([
    [{ rssi: -60, serviceUUIDs: ['AB-CD'] }, [{ serviceUuid: 'ab-cd', rssiDbm: -60 }]],
    [{ rssi: -60, serviceUUIDs: null, overflowServiceUUIDs: ['ab-cd'] }, []],
    [{ rssi: null, serviceUUIDs: ['ab-cd'] }, []],
  ])('the device %j gives the advertisements %j', (device, expectedAdvertisements) => {
    const { emitResult, emitState, onAdvertisement } = startScan();
    emitState('PoweredOn');
    emitResult(null, device);
    expect(onAdvertisement.mock.calls.flat()).toEqual(expectedAdvertisements);
  });

  test('reports a scan error', () => {
    const { emitResult, emitState, onError } = startScan();
    const error = new Error('LocationServicesDisabled');
    emitState('PoweredOn');
    emitResult(error, null);
    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('Ultra-Wideband', () => {
  /** The session's id is 1. */
  async function startSession() {
    jest.mocked(UwbRanging.openSession).mockResolvedValue('local');
    const observer = { onMeasurement: jest.fn(), onEnd: jest.fn() };
    const session = await createDeviceRadios().uwb.openSession('controller');
    await session.start('peer', observer);
    return { observer, session };
  }

  test('passes the role and both sets of parameters', async () => {
    const { session } = await startSession();
    expect(UwbRanging.openSession).toHaveBeenCalledWith(1, true);
    expect(UwbRanging.startSession).toHaveBeenCalledWith(1, 'peer');
    expect(session.localParameters).toBe('local');
  });

  test.each([
    [0, 0],
    [undefined, null],
  ])('an azimuth of %s is reported as %s', async (azimuthDeg, expectedDeg) => {
    const { observer } = await startSession();
    UwbRanging.emit('onMeasurement', { sessionId: 1, distanceM: 2, azimuthDeg });
    expect(observer.onMeasurement).toHaveBeenCalledWith({ distanceM: 2, azimuthDeg: expectedDeg });
  });

  test("reports its own end and not another session's", async () => {
    const { observer } = await startSession();
    UwbRanging.emit('onSessionEnd', { sessionId: 2, reason: 'failed' });
    UwbRanging.emit('onSessionEnd', { sessionId: 1, reason: 'peer-lost' });
    expect(observer.onEnd.mock.calls).toEqual([['peer-lost']]);
  });

  test('a closed session reports nothing', async () => {
    const { observer, session } = await startSession();
    session.close();
    UwbRanging.emit('onMeasurement', { sessionId: 1, distanceM: 2 });
    expect(UwbRanging.closeSession).toHaveBeenCalledWith(1);
    expect(observer.onMeasurement).not.toHaveBeenCalled();
  });
});
