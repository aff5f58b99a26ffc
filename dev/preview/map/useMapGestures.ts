import { useRef, type DOMAttributes, type MouseEvent } from 'react';

import type { Coordinates } from '@/lib/model';

import type { CameraController } from './cameraController';
import { panCamera, unprojectFromView, zoomCamera, type ViewOffset } from './viewport';

const LONG_PRESS_MS = 500;
const DRAG_THRESHOLD_POINTS = 5;
const WHEEL_POINTS_PER_ZOOM_LEVEL = 250;
const DOUBLE_CLICK_ZOOM_MS = 250;

interface Press {
  offset: ViewOffset;
  isDragging: boolean;
  longPressTimerId: number;
}

function getViewOffset(event: MouseEvent): ViewOffset {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

/** Returns the handlers for drag, long press, wheel zoom and double-click zoom. */
export function useMapGestures(
  controller: CameraController,
  onLongPress: (coordinates: Coordinates) => void,
): DOMAttributes<Element> {
  const pressRef = useRef<Press | null>(null);
  const { getState } = controller.store;

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      const offset = getViewOffset(event);
      const longPressTimerId = window.setTimeout(
        () => onLongPress(unprojectFromView(getState().camera, offset)),
        LONG_PRESS_MS,
      );
      pressRef.current = { offset, isDragging: false, longPressTimerId };
    },
    onPointerMove(event) {
      const press = pressRef.current;
      if (!press) return;
      const offset = getViewOffset(event);
      const delta = { x: offset.x - press.offset.x, y: offset.y - press.offset.y };
      if (!press.isDragging && Math.hypot(delta.x, delta.y) < DRAG_THRESHOLD_POINTS) return;

      clearTimeout(press.longPressTimerId);
      pressRef.current = { ...press, offset, isDragging: true };
      controller.followGesture(panCamera(getState().camera, delta));
    },
    onLostPointerCapture() {
      clearTimeout(pressRef.current?.longPressTimerId);
      if (pressRef.current?.isDragging) controller.endGesture();
      pressRef.current = null;
    },
    onWheel(event) {
      const zoomDelta = -event.deltaY / WHEEL_POINTS_PER_ZOOM_LEVEL;
      controller.followGesture(zoomCamera(getState().camera, zoomDelta, getViewOffset(event)));
      controller.endGesture();
    },
    onDoubleClick(event) {
      const target = zoomCamera(getState().camera, 1, getViewOffset(event));
      controller.animateTo(target, DOUBLE_CLICK_ZOOM_MS, true);
    },
  };
}
