import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { BaseMapHandle, MapCamera } from '@/adapters';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import type { Fix } from '@/lib/model';
import { durationsMs } from '@/theme';

import { computeCrewCamera, computeOwnCamera, type MapViewport } from './layout/cameraFit';

interface MapCameraControl {
  initialCamera: MapCamera;
  /** Where the camera last came to rest, or is moving to. */
  camera: MapCamera;
  handleCameraIdle(camera: MapCamera, wasGesture: boolean): void;
  fitCrew(): void;
  centerOnFix(ownFix: Fix): void;
}

/**
 * Refits the crew when a position or the meeting point appears, until the user moves the map.
 * Friends who merely walk never move the camera. `viewport` must be memoized.
 */
export function useMapCamera(
  mapRef: RefObject<BaseMapHandle | null>,
  viewport: MapViewport,
): MapCameraControl {
  const { stores } = useServices();
  const durationMs = useReducedMotion() ? 0 : durationsMs.slow;
  const [initialCamera] = useState(() => computeCrewCamera(stores, viewport));
  const [camera, setCamera] = useState(initialCamera);
  const hasUserMovedRef = useRef(false);

  const hasOwnFix = useAppStore('device', (device) => device.ownFix !== null);
  const positionCount = useAppStore('crew', (crew) => Object.keys(crew.positions).length);
  const meetingPointSetAtMs = useAppStore('crew', (crew) => crew.meetingPoint?.setAtMs);

  const moveCamera = useCallback(
    (target: MapCamera) => {
      mapRef.current?.moveCamera(target, durationMs);
      setCamera(target);
    },
    [durationMs, mapRef],
  );

  useEffect(() => {
    if (!hasUserMovedRef.current) moveCamera(computeCrewCamera(stores, viewport));
  }, [hasOwnFix, positionCount, meetingPointSetAtMs, moveCamera, stores, viewport]);

  return {
    initialCamera,
    camera,
    handleCameraIdle(idleCamera, wasGesture) {
      if (wasGesture) hasUserMovedRef.current = true;
      setCamera(idleCamera);
    },
    fitCrew() {
      hasUserMovedRef.current = false;
      moveCamera(computeCrewCamera(stores, viewport));
    },
    centerOnFix(ownFix) {
      hasUserMovedRef.current = true;
      moveCamera(computeOwnCamera(ownFix, viewport));
    },
  };
}
