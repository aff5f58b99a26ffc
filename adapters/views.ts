import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { Coordinates } from '@/lib/model';

/** North is always up. `center` is the middle of the whole view; the world is 512·2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface AccuracyRing {
  id: string;
  center: Coordinates;
  radiusM: number;
  /** An opaque `#RRGGBB`; the map derives the translucent fill. */
  color: string;
}

export interface BaseMapHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  /** The height that a sheet covers. The provider's attribution stays above it. */
  bottomInset: number;
  rings: AccuracyRing[];
  /** Called when the camera comes to rest. */
  onCameraIdle(camera: MapCamera, wasGesture: boolean): void;
  onLongPress(coordinates: Coordinates): void;
  /** Called when the plain grid replaces the tiles, and when they return. */
  onGridChange?(isGridVisible: boolean): void;
  /** `MapMarker` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  /** The point of the child that sits on `coordinates`, as fractions of its size. */
  anchor: { x: number; y: number };
  children: ReactElement;
}

export type CameraPermission = 'loading' | 'undetermined' | 'granted' | 'blocked';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** May report one code many times. */
  onCodeScanned(text: string): void;
}

/** The native views, which an entry point passes to `registerApp`. */
export interface NativeViews {
  BaseMap: ComponentType<BaseMapProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  /** Fills its parent. Render it only with the permission granted. */
  QrCamera: ComponentType<QrCameraProps>;
  useCameraPermission(): { permission: CameraPermission; requestPermission(): Promise<void> };
}
