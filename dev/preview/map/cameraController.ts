import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapCamera } from '@/adapters';

import { interpolateCamera } from './viewport';

interface CameraState {
  camera: MapCamera;
  isMoving: boolean;
  wasGesture: boolean;
}

export interface CameraController {
  store: StoreApi<CameraState>;
  /** Shows `camera` during a gesture, which `endGesture` ends. */
  followGesture(camera: MapCamera): void;
  endGesture(): void;
  animateTo(camera: MapCamera, durationMs: number, wasGesture: boolean): void;
}

export function createCameraController(initialCamera: MapCamera): CameraController {
  const store = createStore<CameraState>(() => ({
    camera: initialCamera,
    isMoving: false,
    wasGesture: false,
  }));
  let frameId = 0;

  return {
    store,
    followGesture(camera) {
      cancelAnimationFrame(frameId);
      store.setState({ camera, isMoving: true, wasGesture: true });
    },
    endGesture() {
      store.setState({ isMoving: false });
    },
    animateTo(target, durationMs, wasGesture) {
      const origin = store.getState().camera;
      const startMs = performance.now();

      function drawFrame(): void {
        const elapsedMs = performance.now() - startMs;
        if (elapsedMs >= durationMs) {
          store.setState({ camera: target, isMoving: false });
          return;
        }
        const easedFraction = 1 - (1 - elapsedMs / durationMs) ** 3;
        store.setState({ camera: interpolateCamera(origin, target, easedFraction) });
        frameId = requestAnimationFrame(drawFrame);
      }

      cancelAnimationFrame(frameId);
      store.setState({ isMoving: true, wasGesture });
      drawFrame();
    },
  };
}
