import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { flushPromises } from '@/dev/fakes/promises';

import { defineBackgroundTask } from './backgroundTask';
import { geocoder } from './geocoder';
import { locationProvider } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  geocodeAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const NATIVE_LOCATION = {
  coords: { latitude: 37.77, longitude: -122.45, accuracy: null },
  timestamp: 1000.75,
};
const EXPECTED_FIX = { lat: 37.77, lon: -122.45, accuracyM: null, timestampMs: 1000 };
const remove = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  library.watchPositionAsync.mockResolvedValue({ remove });
  library.watchHeadingAsync.mockResolvedValue({ remove });
});

describe('getPermission', () => {
  function readPermission(foreground, background = GRANTED, areServicesEnabled = true) {
    library.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    library.getBackgroundPermissionsAsync.mockResolvedValue(background);
    library.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    return locationProvider.getPermission();
  }

  test('reports both permissions and the services separately', async () => {
    expect(await readPermission(GRANTED, BLOCKED, false)).toEqual({
      foreground: 'granted',
      background: 'blocked',
      isPrecise: true,
      areServicesEnabled: false,
    });
  });

  test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('%j gives isPrecise %s', async (details, isPrecise) => {
    expect(await readPermission({ ...GRANTED, ...details })).toMatchObject({ isPrecise });
  });
});

describe('watchPosition', () => {
  function startWatching() {
    const [onFix, onError] = [jest.fn(), jest.fn()];
    const unsubscribe = locationProvider.watchPosition(onFix, onError);
    const [options, emitLocation, emitError] = library.watchPositionAsync.mock.calls[0];
    return { onFix, onError, unsubscribe, options, emitLocation, emitError };
  }

  test('asks for every fix, without a system dialog', () => {
    expect(startWatching().options).toMatchObject({
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('keeps the time of the fix and a null accuracy', () => {
    const { onFix, emitLocation } = startWatching();
    emitLocation(NATIVE_LOCATION);
    expect(onFix).toHaveBeenCalledWith(EXPECTED_FIX);
  });

  test('reports an error of the stream', () => {
    const { onError, emitError } = startWatching();
    emitError('kCLErrorDomain 0');
    expect(onError).toHaveBeenCalledWith('kCLErrorDomain 0');
  });

  test('reports a refused subscription', async () => {
    library.watchPositionAsync.mockRejectedValue(new Error('unauthorized'));
    const { onError } = startWatching();
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('removes a subscription that resolves after unsubscribing', async () => {
    startWatching().unsubscribe();
    await flushPromises();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('delivers nothing between unsubscribing and the removal', () => {
    const { onFix, unsubscribe, emitLocation } = startWatching();
    unsubscribe();
    emitLocation(NATIVE_LOCATION);
    expect(onFix).not.toHaveBeenCalled();
  });
});

test('requestFix keeps the time of the fix', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);
  expect(await locationProvider.requestFix()).toEqual(EXPECTED_FIX);
});

describe('watchHeading', () => {
  function startWatching() {
    const onHeading = jest.fn();
    const unsubscribe = locationProvider.watchHeading(onHeading);
    const [emitHeading, emitError] = library.watchHeadingAsync.mock.calls[0];
    return { onHeading, unsubscribe, emitHeading, emitError };
  }

  test('field case 16: only a trueHeading of -1 gives way to magHeading', () => {
    const { onHeading, emitHeading } = startWatching();
    for (const trueHeading of [359, 1, 361, -1, -4.5, 0]) {
      emitHeading({ trueHeading, magHeading: 90 });
    }
    expect(onHeading.mock.calls.flat()).toEqual([359, 1, 361, 90, -4.5, 0]);
  });

  test('resubscribes after an error ends a working stream', async () => {
    const { emitHeading, emitError } = startWatching();
    emitHeading({ trueHeading: 10, magHeading: 10 });
    emitError('interference');
    await jest.advanceTimersByTimeAsync(2000);
    expect(library.watchHeadingAsync).toHaveBeenCalledTimes(2);
  });

  test('does not resubscribe without a compass', async () => {
    startWatching().emitError('Device heading not available');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(library.watchHeadingAsync).toHaveBeenCalledTimes(1);
  });

  test('unsubscribing cancels a pending resubscription', async () => {
    const { emitHeading, emitError, unsubscribe } = startWatching();
    emitHeading({ trueHeading: 10, magHeading: 10 });
    emitError('interference');
    unsubscribe();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(library.watchHeadingAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  async function startUpdates() {
    await locationProvider.startBackgroundUpdates({ title: 'Sharing', body: 'With your crew' });
    const [taskName, options] = library.startLocationUpdatesAsync.mock.calls[0];
    return { taskName, options };
  }

  function defineTask() {
    const handleFixes = jest.fn(async () => 'finished');
    defineBackgroundTask(handleFixes);
    const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
    return { handleFixes, taskName, runTask };
  }

  test('runs under the system indicator and never pauses by itself', async () => {
    expect((await startUpdates()).options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing', notificationBody: 'With your crew' },
    });
  });

  test.each([0, 1000, 5000])(
    'fixes that are %i ms early keep updates under 100 s apart',
    async (earlyMs) => {
      const fixIntervalMs = (await startUpdates()).options.timeInterval - earlyMs;
      expect(Math.ceil(60_000 / fixIntervalMs) * fixIntervalMs).toBeLessThan(100_000);
    },
  );

  test('is started under the name that is defined', async () => {
    expect((await startUpdates()).taskName).toBe(defineTask().taskName);
  });

  test('passes its fixes on and waits for the handler', async () => {
    const { handleFixes, runTask } = defineTask();
    expect(await runTask({ data: { locations: [NATIVE_LOCATION] }, error: null })).toBe('finished');
    expect(handleFixes).toHaveBeenCalledWith([EXPECTED_FIX]);
  });

  test('runs the handler without fixes after a provider error', async () => {
    const { handleFixes, runTask } = defineTask();
    await runTask({ data: null, error: { code: 0, message: 'location unknown' } });
    expect(handleFixes).toHaveBeenCalledWith([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('when registered is %s, stopping unregisters %i times', async (isRegistered, callCount) => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await locationProvider.stopBackgroundUpdates();
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});

describe('geocodeAddress', () => {
  test('returns coordinates', async () => {
    library.geocodeAsync.mockResolvedValue([{ latitude: 1, longitude: 2, altitude: 3 }]);
    expect(await geocoder.geocodeAddress('670 Kezar Dr')).toEqual([{ lat: 1, lon: 2 }]);
  });

  test.each([
    ['ERR_LOCATION_UNAUTHORIZED', 'geocoder-needs-location'],
    ['ERR_GEOCODING_NETWORK', 'no-connection'],
  ])('%s rejects with %s', async (nativeCode, code) => {
    library.geocodeAsync.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));
    await expect(geocoder.geocodeAddress('670 Kezar Dr')).rejects.toMatchObject({ code });
  });
});
