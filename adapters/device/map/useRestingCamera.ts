import type { Camera, MapState } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState, type RefObject } from 'react';

import type { BaseMapProps, MapCamera, Unsubscribe } from '@/adapters';

import { systemClock } from '../clock';
import { toCoordinates, toPosition } from './geometry';

const REST_DELAY_MS = 150;

interface RestingCamera {
  /** Where the camera last came to rest, or is moving to. */
  camera: MapCamera;
  handleCameraChanged(state: MapState): void;
}

/**
 * Implements `moveCamera` and `onCameraIdle`. Rest is a pause in the camera's changes, because
 * `onMapIdle` also waits for every tile, which on a stalled network takes minutes.
 */
export function useRestingCamera(
  cameraRef: RefObject<Camera | null>,
  { ref, initialCamera, onCameraIdle }: BaseMapProps,
): RestingCamera {
  const [camera, setCamera] = useState(initialCamera);
  const wasGestureRef = useRef(false);
  const cancelRestTimerRef = useRef<Unsubscribe>(null);
  const onCameraIdleRef = useRef(onCameraIdle);

  useEffect(() => {
    onCameraIdleRef.current = onCameraIdle;
  });
  useEffect(() => () => cancelRestTimerRef.current?.(), []);

  useImperativeHandle(ref, () => ({
    moveCamera(target, durationMs) {
      cancelRestTimerRef.current?.();
      wasGestureRef.current = false;
      // The native camera mounts after the first layout, and then starts from this state.
      setCamera(target);
      cameraRef.current?.setCamera({
        centerCoordinate: toPosition(target.center),
        zoomLevel: target.zoom,
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      });
    },
  }));

  function handleCameraChanged({ properties, gestures }: MapState): void {
    // The gesture is no longer active while a fling decelerates.
    wasGestureRef.current ||= gestures.isGestureActive;
    cancelRestTimerRef.current?.();
    cancelRestTimerRef.current = systemClock.setTimer(REST_DELAY_MS, () => {
      const restingCamera = { center: toCoordinates(properties.center), zoom: properties.zoom };
      setCamera(restingCamera);
      onCameraIdleRef.current(restingCamera, wasGestureRef.current);
      wasGestureRef.current = false;
    });
  }

  return { camera, handleCameraChanged };
}
