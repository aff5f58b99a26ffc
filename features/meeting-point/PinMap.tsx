import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { AccuracyRing, BaseMapHandle, MapCamera } from '@/adapters';
import { useNativeViews } from '@/contexts/NativeViewsContext';
import { useServices } from '@/contexts/ServicesContext';
import { MeetingPointPin, PIN_ANCHOR } from '@/features/shared/MeetingPointPin';
import { OwnMarker } from '@/features/shared/OwnMarker';
import { wrapLongitude } from '@/lib/geo';
import type { Coordinates, LabeledCoordinates } from '@/lib/model';
import type { Stores } from '@/stores/createStores';
import { durationsMs, useTheme } from '@/theme';

import { PANEL_OVERLAP } from './MapLayout';

const VENUE_ZOOM = 15.5;
const WORLD_CAMERA: MapCamera = { center: { lat: 20, lon: 0 }, zoom: 0 };
const NO_RINGS: AccuracyRing[] = [];

function getInitialCamera(pin: LabeledCoordinates | null, stores: Stores): MapCamera {
  const center =
    pin ?? stores.device.getState().ownFix ?? Object.values(stores.crew.getState().positions)[0];
  return center ? { center, zoom: VENUE_ZOOM } : WORLD_CAMERA;
}

interface PinMapProps {
  pin: LabeledCoordinates | null;
  /** Holds the pin at the centre of the view while the map is dragged under it. */
  isAdjusting: boolean;
  /** Reports the centre of the view after a drag, while `isAdjusting`. */
  onAdjust(coordinates: Coordinates): void;
  onLongPress(coordinates: Coordinates): void;
}

/** A map whose camera follows `pin`. */
export function PinMap({ pin, isAdjusting, onAdjust, onLongPress }: PinMapProps): ReactElement {
  const { BaseMap, MapMarker } = useNativeViews();
  const { stores } = useServices();
  const { scheme } = useTheme();
  const [initialCamera] = useState(() => getInitialCamera(pin, stores));
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<BaseMapHandle>(null);
  const restingCameraRef = useRef(initialCamera);
  const { lat, lon } = pin ?? {};

  // `isAdjusting` is a dependency because the map may have been dragged off an unchanged pin.
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    const { center, zoom } = restingCameraRef.current;
    if (center.lat === lat && center.lon === lon) return;
    restingCameraRef.current = { center: { lat, lon }, zoom: Math.max(zoom, VENUE_ZOOM) };
    mapRef.current?.moveCamera(restingCameraRef.current, isMotionReduced ? 0 : durationsMs.slow);
  }, [lat, lon, isAdjusting, isMotionReduced]);

  function handleCameraIdle(camera: MapCamera, wasGesture: boolean): void {
    if (!wasGesture) return;
    const center = { lat: camera.center.lat, lon: wrapLongitude(camera.center.lon) };
    restingCameraRef.current = { center, zoom: camera.zoom };
    if (isAdjusting) onAdjust(center);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <BaseMap
        ref={mapRef}
        initialCamera={initialCamera}
        colorScheme={scheme}
        bottomInset={PANEL_OVERLAP}
        rings={NO_RINGS}
        onCameraIdle={handleCameraIdle}
        onLongPress={onLongPress}
      >
        <OwnMarker />
        {pin && !isAdjusting && (
          <MapMarker coordinates={pin} anchor={PIN_ANCHOR}>
            <MeetingPointPin label={pin.label} />
          </MapMarker>
        )}
      </BaseMap>
      {pin && isAdjusting && (
        <View style={styles.centeredPin}>
          <MeetingPointPin label={pin.label} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centeredPin: { position: 'absolute', left: 0, right: 0, bottom: '50%', pointerEvents: 'none' },
});
