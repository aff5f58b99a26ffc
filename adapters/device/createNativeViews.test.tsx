import * as Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { computeDistanceM } from '@/lib/geo';
import { installFakeAppState } from '@/tests/support/fakeAppState';

import { createNativeViews } from './createNativeViews';
import { buildGridShape, buildRingShape, toCoordinates } from './map/geometry';

const mockNativeMethods = {
  getPointInView: jest.fn(async () => [200, 400]),
  queryRenderedFeaturesInRect: jest.fn(),
  setCamera: jest.fn(),
};

/** Renders a view that keeps every prop, with the `id` prop or else `name` as its test id. */
function mockNativeView(name: string) {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMethods);
    return <View testID={props.id ?? name} {...props} />;
  };
}

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => undefined),
  setTelemetryEnabled: jest.fn(),
  ...Object.fromEntries(
    ['Camera', 'FillLayer', 'LineLayer', 'MapView', 'MarkerView', 'ShapeSource'].map((name) => [
      name,
      mockNativeView(name),
    ]),
  ),
}));
jest.mock('expo-camera', () => ({
  CameraView: mockNativeView('CameraView'),
  useCameraPermissions: jest.fn(),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  SafeAreaProvider: mockNativeView('SafeAreaProvider'),
}));

const { BaseMap, MapMarker, QrCamera, useCameraPermission } = createNativeViews('pk.test');
const CAMERA = { center: { lat: 37.77, lon: -122.45 }, zoom: 16 };
const TARGET_CAMERA = { center: { lat: 1, lon: 2 }, zoom: 3 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const fetchMock = jest.fn();
let setAppState;

const getProps = (testID: string) => screen.getByTestId(testID).props;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitMapEvent = (name: string, event?: object) => act(() => getProps('MapView')[name](event));

function setTileFeatureCount(count: number) {
  mockNativeMethods.queryRenderedFeaturesInRect.mockResolvedValue({ features: Array(count) });
}

function mountMap() {
  const props = {
    ref: createRef(),
    initialCamera: CAMERA,
    colorScheme: 'light',
    bottomInset: 240,
    rings: [{ id: 'sam', center: CAMERA.center, radiusM: 150, color: '#FF9EC7' }],
    onCameraIdle: jest.fn(),
    onGridChange: jest.fn(),
    onLongPress: jest.fn(),
  };
  const createElement = (overrides = {}) => (
    <SafeAreaInsetsContext value={INSETS}>
      <BaseMap {...props} {...overrides}>
        <MapMarker coordinates={CAMERA.center} anchor={{ x: 0.5, y: 1 }}>
          <Text>Sam</Text>
        </MapMarker>
      </BaseMap>
    </SafeAreaInsetsContext>
  );
  render(createElement());
  return { ...props, update: (overrides) => screen.rerender(createElement(overrides)) };
}

async function renderMap() {
  const map = mountMap();
  await advanceTime(0);
  return map;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppState = installFakeAppState('active');
  setTileFeatureCount(1);
  global.fetch = fetchMock.mockRejectedValue(new TypeError('Network request failed'));
});

describe('BaseMap', () => {
  test('mounts only after the token is set and telemetry is off', async () => {
    mountMap();
    expect(screen.queryByTestId('MapView')).toBeNull();
    await advanceTime(0);
    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(screen.getByTestId('MapView')).toBeOnTheScreen();
  });

  test('is flat with north up', async () => {
    await renderMap();
    expect(getProps('MapView')).toMatchObject({
      projection: 'mercator',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test('keeps the logo and the attribution 8 points above the sheet', async () => {
    await renderMap();
    const bottom = Platform.OS === 'ios' ? 248 - INSETS.bottom : 248;
    expect(getProps('MapView')).toMatchObject({
      logoPosition: { bottom },
      attributionPosition: { bottom },
    });
  });

  test('places a marker at [lon, lat] and lets it overlap others', async () => {
    await renderMap();
    expect(getProps('MarkerView')).toMatchObject({
      coordinate: [-122.45, 37.77],
      anchor: { x: 0.5, y: 1 },
      allowOverlap: true,
    });
  });

  test('draws each ring in its colour', async () => {
    await renderMap();
    expect(getProps('rings').shape.features).toMatchObject([{ properties: { color: '#FF9EC7' } }]);
  });

  test('wraps the longitude of a long press', async () => {
    const { onLongPress } = await renderMap();
    emitMapEvent('onLongPress', { geometry: { coordinates: [181, 10] } });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 10, lon: -179 });
  });
});

describe('the camera', () => {
  function emitCameraChange(isGestureActive: boolean) {
    const properties = { center: [2, 1], zoom: 3 };
    emitMapEvent('onCameraChanged', { properties, gestures: { isGestureActive } });
  }

  test.each([
    [300, 'easeTo'],
    [0, 'none'],
  ])('moves over %i ms with the mode %s', async (animationDuration, animationMode) => {
    const { ref } = await renderMap();
    act(() => ref.current.moveCamera(TARGET_CAMERA, animationDuration));
    expect(mockNativeMethods.setCamera).toHaveBeenCalledWith({
      centerCoordinate: [2, 1],
      zoomLevel: 3,
      animationDuration,
      animationMode,
    });
  });

  test('starts at the target of a move made before the map mounted', async () => {
    const { ref } = mountMap();
    act(() => ref.current.moveCamera(TARGET_CAMERA, 0));
    await advanceTime(0);
    expect(getProps('Camera').defaultSettings).toEqual({ centerCoordinate: [2, 1], zoomLevel: 3 });
  });

  test('reports a drag and its fling as one gesture, without waiting for tiles', async () => {
    const { onCameraIdle } = await renderMap();
    [true, true, false].forEach(emitCameraChange);
    await advanceTime(200);
    expect(onCameraIdle.mock.calls).toEqual([[TARGET_CAMERA, true]]);
  });

  test('reports a move that interrupts a gesture as no gesture', async () => {
    const { ref, onCameraIdle } = await renderMap();
    emitCameraChange(true);
    act(() => ref.current.moveCamera(TARGET_CAMERA, 300));
    emitCameraChange(false);
    await advanceTime(200);
    expect(onCameraIdle.mock.calls).toEqual([[TARGET_CAMERA, false]]);
  });
});

describe('the style', () => {
  const isBundledStyleActive = () => getProps('MapView').styleURL === undefined;

  test('is replaced by the bundled one after 3 s', async () => {
    await renderMap();
    await advanceTime(2999);
    expect(isBundledStyleActive()).toBe(false);
    await advanceTime(1);
    expect(isBundledStyleActive()).toBe(true);
    expect(JSON.parse(getProps('MapView').styleJSON)).toMatchObject({ version: 8, sources: {} });
  });

  test('stays once it has loaded', async () => {
    await renderMap();
    emitMapEvent('onDidFinishLoadingStyle');
    await advanceTime(60_000);
    expect(isBundledStyleActive()).toBe(false);
  });

  test('is not requested again while the server is unreachable', async () => {
    await renderMap();
    await advanceTime(3000);
    emitMapEvent('onDidFinishLoadingStyle');
    await advanceTime(10_000);
    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(isBundledStyleActive()).toBe(true);
  });

  test('returns when the server answers', async () => {
    await renderMap();
    await advanceTime(3000);
    fetchMock.mockResolvedValue({ ok: true });
    await advanceTime(10_000);
    expect(getProps('MapView').styleURL).toBe('mapbox://styles/mapbox/streets-v12');
  });

  test('is not probed in the background', async () => {
    await renderMap();
    await advanceTime(3000);
    act(() => setAppState('background'));
    await advanceTime(60_000);
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('of another colour scheme gets its own 3 s', async () => {
    const { update } = await renderMap();
    emitMapEvent('onDidFinishLoadingStyle');
    update({ colorScheme: 'dark' });
    expect(getProps('MapView').styleURL).toBe('mapbox://styles/mapbox/dark-v11');
    await advanceTime(3000);
    expect(isBundledStyleActive()).toBe(true);
  });
});

describe('the grid', () => {
  async function renderMapWithoutTiles() {
    setTileFeatureCount(0);
    const map = await renderMap();
    emitMapEvent('onDidFinishLoadingStyle');
    await advanceTime(2000);
    return map;
  }

  test('shows on the bundled style', async () => {
    const { onGridChange } = await renderMap();
    await advanceTime(3000);
    expect(onGridChange).toHaveBeenLastCalledWith(true);
    expect(getProps('grid').shape).toEqual(buildGridShape(CAMERA));
  });

  test('shows where a loaded style has no tiles', async () => {
    expect((await renderMapWithoutTiles()).onGridChange).toHaveBeenLastCalledWith(true);
  });

  test('goes when the tiles arrive', async () => {
    const { onGridChange } = await renderMapWithoutTiles();
    setTileFeatureCount(5);
    emitMapEvent('onMapIdle');
    await advanceTime(0);
    expect(onGridChange).toHaveBeenLastCalledWith(false);
    expect(getProps('grid').shape.features).toEqual([]);
  });

  test('keeps its lines on the ground when the camera pans', () => {
    const pannedCamera = { ...CAMERA, center: { lat: 37.7701, lon: -122.4512 } };
    const listLons = (camera) => buildGridShape(camera).geometry.coordinates.map(([[lon]]) => lon);
    expect(listLons(pannedCamera)).toContain(listLons(CAMERA)[48]);
  });
});

describe('a ring', () => {
  function buildOutline(center) {
    const shape = buildRingShape([{ id: 'sam', center, radiusM: 1500, color: '#FF9EC7' }]);
    return shape.features[0].geometry.coordinates[0];
  }

  test('has its radius in metres', () => {
    for (const position of buildOutline(CAMERA.center)) {
      expect(computeDistanceM(CAMERA.center, toCoordinates(position))).toBeCloseTo(1500);
    }
  });

  test('stays in one piece across longitude 180', () => {
    const lons = buildOutline({ lat: -16.8, lon: 179.999 }).map(([lon]) => lon);
    expect(Math.max(...lons) - Math.min(...lons)).toBeLessThan(0.1);
  });
});

describe('QrCamera', () => {
  test.each([
    [{ raw: 'https://links.test/join#key', data: 'https://links.test/join' }],
    [{ data: 'https://links.test/join#key' }],
  ])('reports the whole text of %j', (result) => {
    const onCodeScanned = jest.fn();
    render(<QrCamera isTorchOn={false} onCodeScanned={onCodeScanned} />);
    fireEvent(screen.getByTestId('CameraView'), 'barcodeScanned', result);
    expect(onCodeScanned).toHaveBeenCalledWith('https://links.test/join#key');
  });

  test('scans only QR codes, and passes the torch on', () => {
    render(<QrCamera isTorchOn onCodeScanned={jest.fn()} />);
    expect(getProps('CameraView')).toMatchObject({
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
      enableTorch: true,
    });
  });
});

describe('useCameraPermission', () => {
  test.each([
    [null, 'loading'],
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('%j is %s', (response, expectedPermission) => {
    jest.mocked(useCameraPermissions).mockReturnValue([response, jest.fn(), jest.fn()]);
    expect(renderHook(useCameraPermission).result.current.permission).toBe(expectedPermission);
  });

  test('reads the permission again after a visit to system settings', () => {
    const refreshResponse = jest.fn(async () => undefined);
    jest.mocked(useCameraPermissions).mockReturnValue([null, jest.fn(), refreshResponse]);
    renderHook(useCameraPermission);
    ['background', 'active'].forEach(setAppState);
    expect(refreshResponse).toHaveBeenCalledTimes(1);
  });
});
