import { type ReactElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type {
  BaseMapProps,
  CameraPermission,
  MapCamera,
  MapMarkerProps,
  NativeViews,
  QrCameraProps,
} from '@/adapters';

interface FakeViewOptions {
  cameraPermission?: CameraPermission;
  /** The user's answer to the camera prompt. */
  cameraPromptAnswer?: CameraPermission;
}

interface FakeViews extends NativeViews {
  /** Every `moveCamera` target, oldest first. */
  cameraMoves: MapCamera[];
}

function FakeMapMarker({ children }: MapMarkerProps): ReactElement {
  return <View testID="map-marker">{children}</View>;
}

function FakeQrCamera(_props: QrCameraProps): ReactElement {
  return <View testID="qr-camera" />;
}

/**
 * Views that draw only their children. A test calls a handler prop through Testing Library, as in
 * `fireEvent(screen.getByTestId('qr-camera'), 'codeScanned', text)`, and likewise on `base-map`.
 */
export function createFakeViews(options: FakeViewOptions = {}): FakeViews {
  const { cameraPermission = 'granted', cameraPromptAnswer = 'granted' } = options;
  const cameraMoves: MapCamera[] = [];

  function FakeBaseMap({ ref, onCameraIdle, children }: BaseMapProps): ReactElement {
    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        cameraMoves.push(camera);
        onCameraIdle(camera, false);
      },
    }));
    return <View testID="base-map">{children}</View>;
  }

  function useCameraPermission(): ReturnType<NativeViews['useCameraPermission']> {
    const [permission, setPermission] = useState(cameraPermission);
    return { permission, requestPermission: async () => setPermission(cameraPromptAnswer) };
  }

  return {
    BaseMap: FakeBaseMap,
    MapMarker: FakeMapMarker,
    QrCamera: FakeQrCamera,
    useCameraPermission,
    cameraMoves,
  };
}
