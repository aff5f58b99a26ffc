import NetInfo from '@react-native-community/netinfo';
import * as Battery from 'expo-battery';
import * as Brightness from 'expo-brightness';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as ExpoLinking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';

import { createFakePhone } from '@/dev/fakes/createFakePhone';
import { flushPromises } from '@/dev/fakes/promises';
import { buildInvitationLink } from '@/lib/invitationLink';
import { createServices } from '@/services/createServices';
import { installFakeAppState } from '@/tests/support/fakeAppState';

import { createDeviceAdapters } from './createDeviceAdapters';

function mockFunctions(names: string[]) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));
}

jest.mock('./radios/createDeviceRadios', () => ({ createDeviceRadios: () => ({}) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  mockFunctions(['configure', 'addEventListener']),
);
jest.mock('@rnmapbox/maps', () => mockFunctions(['clearData']));
jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  ...mockFunctions(['getBatteryLevelAsync', 'getBatteryStateAsync']),
}));
jest.mock('expo-brightness', () =>
  mockFunctions(['getBrightnessAsync', 'setBrightnessAsync', 'restoreSystemBrightnessAsync']),
);
jest.mock('expo-clipboard', () => mockFunctions(['getStringAsync', 'setStringAsync']));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  ...mockFunctions(['selectionAsync', 'impactAsync', 'notificationAsync']),
}));
jest.mock('expo-keep-awake', () =>
  mockFunctions(['activateKeepAwakeAsync', 'deactivateKeepAwake']),
);
jest.mock('expo-linking', () =>
  mockFunctions(['addEventListener', 'clearInitialURL', 'getLinkingURL']),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  ...mockFunctions([
    'addNotificationResponseReceivedListener',
    'clearLastNotificationResponse',
    'getLastNotificationResponse',
    'requestPermissionsAsync',
    'scheduleNotificationAsync',
    'setNotificationChannelAsync',
  ]),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  ...mockFunctions(['getItemAsync', 'setItemAsync', 'deleteItemAsync']),
}));

const LINK_ORIGIN = 'https://links.test';
let device;
let setAppState;

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = installFakeAppState('active');
  device = createDeviceAdapters({ linkOrigin: LINK_ORIGIN, notificationChannelName: 'Your crew' });
});

test('appInfo names the platform, the language and the link origin', () => {
  expect(device.appInfo).toMatchObject({
    platform: Platform.OS,
    languageTag: 'en-GB',
    linkOrigin: LINK_ORIGIN,
  });
});

test('random bytes come from getRandomValues', () => {
  expect(device.random.getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test('a crash report goes to the local log', () => {
  const log = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  device.crashReporter.report({ operation: 'launch', stackFrames: [] });
  expect(log).toHaveBeenCalledWith('Crash report', expect.stringContaining('launch'));
});

test('clearing the tile cache calls Mapbox', async () => {
  await device.mapTileCache.clear();
  expect(jest.requireMock('@rnmapbox/maps').clearData).toHaveBeenCalledTimes(1);
});

test('shared text is a message, which keeps the fragment of a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await device.shareSheet.shareText('Join: https://links.test/join#secret');
  expect(share).toHaveBeenCalledWith({ message: 'Join: https://links.test/join#secret' });
});

test('the clipboard is read as text', async () => {
  Clipboard.getStringAsync.mockResolvedValueOnce('link');
  expect(await device.clipboard.readText()).toBe('link');
});

test.each([
  ['selection', 'selectionAsync', []],
  ['light', 'impactAsync', ['light']],
  ['warning', 'notificationAsync', ['warning']],
  ['success', 'notificationAsync', ['success']],
])('the %s haptic calls %s', (kind, functionName, expectedArguments) => {
  device.haptics.play(kind);
  expect(jest.mocked(Haptics)[functionName]).toHaveBeenCalledWith(...expectedArguments);
});

test.each([
  [0.2049, 1, { percent: 20, isCharging: false }],
  [0, 2, { percent: 0, isCharging: true }],
  [1, 3, { percent: 100, isCharging: true }],
  [-1, 0, { percent: null, isCharging: false }],
])('battery level %d in state %d is %j', async (level, state, expectedState) => {
  Battery.getBatteryLevelAsync.mockResolvedValueOnce(level);
  Battery.getBatteryStateAsync.mockResolvedValueOnce(state);
  expect(await device.battery.readState()).toEqual(expectedState);
});

test.each([
  ['openLocationServicesSettings', 'LOCATION_SOURCE_SETTINGS'],
  ['openBatterySettings', 'IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
  ['openBluetoothSettings', 'BLUETOOTH_SETTINGS'],
])('%s opens %s on Android and the app page on iOS', async (methodName, action) => {
  await device.systemSettings[methodName]();
  const calls = { android: Linking.sendIntent.mock.calls, ios: Linking.openSettings.mock.calls };
  const expectedCalls = { android: [[`android.settings.${action}`]], ios: [[]] };
  expect(calls[Platform.OS]).toEqual(expectedCalls[Platform.OS]);
});

describe('storage', () => {
  test('a secret is readable while the phone is locked, and stays on this device', async () => {
    await device.secureStorage.write('crewKey', 'secret');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('crewKey', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('a locked keychain rejects instead of reading as missing', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(device.secureStorage.read('crewKey')).rejects.toThrow('not allowed');
  });

  test('a plain value reads back until it is removed', async () => {
    await device.storage.write('profile', '{}');
    expect(await device.storage.read('profile')).toBe('{}');
    await device.storage.remove('profile');
    expect(await device.storage.read('profile')).toBeNull();
  });
});

describe('lifecycle', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
    ['unknown', false],
  ])('a launch in the state %s has isForeground %s', (state, isForeground) => {
    installFakeAppState(state);
    expect(device.lifecycle.isForeground()).toBe(isForeground);
  });

  test('reports only changes between foreground and background', () => {
    const listener = jest.fn();
    device.lifecycle.subscribe(listener);
    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(setAppState);
    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });
});

describe('network', () => {
  function listReports(states) {
    const listener = jest.fn();
    device.network.subscribe(listener);
    states.forEach(NetInfo.addEventListener.mock.calls[0][0]);
    return listener.mock.calls.flat();
  }

  test('sends no reachability request', () => {
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test('counts an unknown state as connected', () => {
    expect(listReports([{ type: 'unknown', isConnected: null }])).toEqual([true]);
  });

  test('reports a change of network, but not of signal strength', () => {
    const reports = listReports([
      { type: 'wifi', isConnected: true, details: { strength: 80 } },
      { type: 'wifi', isConnected: true, details: { strength: 40 } },
      { type: 'cellular', isConnected: true },
      { type: 'none', isConnected: false },
    ]);
    expect(reports).toEqual([true, true, false]);
  });
});

describe.each([LINK_ORIGIN, 'thataway:/'])('field case 13: a link at %s', (origin) => {
  const secret = { token: 'A'.repeat(22), crewKey: new Uint8Array(32).fill(9) };
  const url = buildInvitationLink(origin, secret);
  let storedUrl;
  let services;

  /** Runs the real services on fakes, except for the links adapter. */
  async function startServices() {
    services = createServices({ ...createFakePhone().services.device, links: device.links });
    await services.start();
  }

  const getInvitation = () => services.stores.inbox.getState().invitation;

  beforeEach(() => {
    storedUrl = null;
    ExpoLinking.getLinkingURL.mockImplementation(() => storedUrl);
    ExpoLinking.clearInitialURL.mockImplementation(() => (storedUrl = null));
    ExpoLinking.addEventListener.mockReturnValue({ remove: jest.fn() });
  });
  afterEach(() => services.stop());

  test('delivers its token and key at a cold start', async () => {
    storedUrl = url;
    await startServices();
    expect(getInvitation()).toEqual(secret);
  });

  test('delivers its token and key while the app runs', async () => {
    await startServices();
    ExpoLinking.addEventListener.mock.calls[0][1]({ url });
    expect(getInvitation()).toEqual(secret);
  });

  test('delivers its token and key when it opens the UI of a headless process', async () => {
    setAppState('background');
    await startServices();
    storedUrl = url;
    setAppState('active');
    expect(getInvitation()).toEqual(secret);
  });

  test('is not delivered again on the next foreground', async () => {
    storedUrl = url;
    await startServices();
    services.inbox.clearInvitation();
    ['background', 'active'].forEach(setAppState);
    expect(getInvitation()).toBeNull();
  });
});

describe('localNotifications', () => {
  const createTap = (data) => ({ notification: { request: { content: { data } } } });

  test('the channel exists before the prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      const hasChannel = Notifications.setNotificationChannelAsync.mock.calls.length > 0;
      return { status: hasChannel ? 'granted' : 'undetermined', canAskAgain: true };
    });
    expect(await device.localNotifications.requestPermission()).toBe('granted');
  });

  test('one shows at once on that channel, with its target', async () => {
    await device.localNotifications.show({ title: 'Main Stage', body: 'Hi', targetUid: 'sam' });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Main Stage', body: 'Hi', sound: true, data: { targetUid: 'sam' } },
      trigger: { channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0] },
    });
  });

  test('the tap that launched the app is reported before later ones', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createTap({ targetUid: 'sam' }));
    device.localNotifications.subscribeToTaps(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createTap(undefined));
    expect(listener.mock.calls.flat()).toEqual(['sam', null]);
  });
});

describe('display', () => {
  const USER_BRIGHTNESS = 0.4;
  let brightness;

  beforeEach(() => {
    brightness = USER_BRIGHTNESS;
    Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
    Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
      brightness = USER_BRIGHTNESS;
    });
  });

  test('the brightness is at its maximum until it is restored', async () => {
    const restore = device.display.maximizeBrightness();
    await flushPromises();
    expect(brightness).toBe(1);
    restore();
    await flushPromises();
    expect(brightness).toBe(USER_BRIGHTNESS);
  });

  test('the brightness is restored after leaving and returning at once', async () => {
    device.display.maximizeBrightness()();
    device.display.maximizeBrightness()();
    await flushPromises();
    expect(brightness).toBe(USER_BRIGHTNESS);
  });

  test('only Android hands the brightness back to the system', async () => {
    device.display.maximizeBrightness()();
    await flushPromises();
    const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("one screen's release leaves another screen's keep-awake active", async () => {
    const releaseFirst = device.display.keepAwake();
    device.display.keepAwake();
    releaseFirst();
    await flushPromises();
    const [firstTag, secondTag] = KeepAwake.activateKeepAwakeAsync.mock.calls.flat();
    expect(firstTag).not.toBe(secondTag);
    expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});
