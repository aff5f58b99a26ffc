import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import type { AccuracyRing, BaseMapProps, MapCamera } from '@/adapters';
import { computeMetersPerPoint } from '@/lib/mapProjection';
import type { Coordinates } from '@/lib/model';

import { createCameraController } from './cameraController';
import { GridLayer } from './GridLayer';
import { MAP_PALETTES } from './mapPalette';
import { CameraContext } from './PreviewMapMarker';
import { StreetLayers } from './StreetLayers';
import type { StreetMap } from './streetMap';
import { useMapGestures } from './useMapGestures';
import { projectToView } from './viewport';

const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

interface PreviewBaseMapProps extends BaseMapProps {
  /** Null shows the plain grid, as on a phone without cached tiles. */
  streetMap: StreetMap | null;
}

function isCovered({ northWest, southEast }: StreetMap, { lat, lon }: Coordinates): boolean {
  return (
    lat <= northWest.lat && lat >= southEast.lat && lon >= northWest.lon && lon <= southEast.lon
  );
}

function RingCircle({ ring, camera }: { ring: AccuracyRing; camera: MapCamera }): ReactElement {
  const { x, y } = projectToView(camera, ring.center);
  const radius = ring.radiusM / computeMetersPerPoint(ring.center.lat, camera.zoom);
  return (
    <circle cx={x} cy={y} r={radius} fill={ring.color} fillOpacity={0.2} stroke={ring.color} />
  );
}

export function PreviewBaseMap({ ref, streetMap, ...props }: PreviewBaseMapProps): ReactElement {
  const [controller] = useState(() => createCameraController(props.initialCamera));
  const { camera, isMoving, wasGesture } = useStore(controller.store);
  const gestureHandlers = useMapGestures(controller, props.onLongPress);
  const palette = MAP_PALETTES[props.colorScheme];
  const isGridVisible = !streetMap || !isCovered(streetMap, camera.center);

  useImperativeHandle(ref, () => ({
    moveCamera: (target, durationMs) => controller.animateTo(target, durationMs, false),
  }));

  const reportIdle = useEffectEvent(() => props.onCameraIdle(camera, wasGesture));
  useEffect(() => {
    if (!isMoving) reportIdle();
  }, [camera, isMoving]);

  const reportGridChange = useEffectEvent((isVisible: boolean) => props.onGridChange?.(isVisible));
  useEffect(() => reportGridChange(isGridVisible), [isGridVisible]);

  return (
    <div style={{ ...FILL_PARENT, overflow: 'clip', background: palette.land }}>
      <svg
        aria-hidden
        data-testid="base-map"
        // On its own layer, the streets are not repainted when a marker or a sheet moves over them.
        style={{ ...FILL_PARENT, cursor: 'grab', touchAction: 'none', willChange: 'transform' }}
        {...gestureHandlers}
      >
        <svg x="50%" y="50%" overflow="visible" pointerEvents="none">
          <GridLayer camera={camera} palette={palette} />
          {streetMap && <StreetLayers streetMap={streetMap} camera={camera} palette={palette} />}
          {props.rings.map((ring) => (
            <RingCircle key={ring.id} ring={ring} camera={camera} />
          ))}
        </svg>
      </svg>
      {!isGridVisible && (
        <span className="map-credit" style={{ bottom: props.bottomInset, color: palette.credit }}>
          © OpenStreetMap contributors
        </span>
      )}
      <CameraContext value={camera}>{props.children}</CameraContext>
    </div>
  );
}
