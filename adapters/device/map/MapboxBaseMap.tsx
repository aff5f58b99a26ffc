import { Camera, MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BaseMapProps } from '@/adapters';
import { colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { toCoordinates, toPosition } from './geometry';
import { useMapboxSetup } from './mapboxAccount';
import { GridLayer, RingLayer } from './OverlayLayers';
import { useMapStyle } from './useMapStyle';
import { useRestingCamera } from './useRestingCamera';
import { useTileCoverage } from './useTileCoverage';

/** The attribution button sits to the right of the logo. */
const ATTRIBUTION_LEFT = 96;

interface MapboxBaseMapProps extends BaseMapProps {
  accessToken: string;
}

function MapContent(props: MapboxBaseMapProps): ReactElement | null {
  const { accessToken, colorScheme, bottomInset, rings, children } = props;
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const isReady = useMapboxSetup(accessToken);
  const { status, styleProps, handleStyleLoaded } = useMapStyle(colorScheme, accessToken);
  const { camera, handleCameraChanged } = useRestingCamera(cameraRef, props);
  const { hasTiles, handleMapIdle } = useTileCoverage(mapRef, camera, status === 'loaded');

  const isGridVisible = status === 'timed-out' || !hasTiles;
  const reportGridChange = useEffectEvent((isVisible: boolean) => props.onGridChange?.(isVisible));
  useEffect(() => reportGridChange(isGridVisible), [isGridVisible]);

  // iOS measures the margins of the logo and the attribution from the view's safe area.
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const ornamentOrigin = Platform.OS === 'ios' ? safeAreaBottom : 0;
  const ornamentBottom = Math.max(bottomInset - ornamentOrigin, 0) + spacing.sm;

  if (!isReady) return null;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...styleProps}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // An Android SurfaceView ignores screen transitions and the stacking order of two maps.
      surfaceView={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, left: ATTRIBUTION_LEFT }}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onCameraChanged={handleCameraChanged}
      onMapIdle={handleMapIdle}
      onLongPress={({ geometry }) => props.onLongPress(toCoordinates(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate: toPosition(camera.center), zoomLevel: camera.zoom }}
      />
      <GridLayer
        camera={isGridVisible ? camera : null}
        color={colorsByScheme[colorScheme].divider}
      />
      <RingLayer rings={rings} />
      {children}
    </MapView>
  );
}

/** Has its own `SafeAreaProvider`, which measures the insets of the map and not of the screen. */
export function MapboxBaseMap(props: MapboxBaseMapProps): ReactElement {
  const backgroundColor = colorsByScheme[props.colorScheme].background;
  return (
    <SafeAreaProvider style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <MapContent {...props} />
    </SafeAreaProvider>
  );
}
