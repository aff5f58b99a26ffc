import { useEffect, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { BaseMapProps, CameraPermission, NativeViews, QrCameraProps } from '@/adapters';

import { PreviewBaseMap } from '../map/PreviewBaseMap';
import { PreviewMapMarker } from '../map/PreviewMapMarker';
import type { StreetMap } from '../map/streetMap';

export interface ViewState {
  /** False until the phone has been online, as if it had no cached tiles. */
  hasMapTiles: boolean;
  cameraPermission: CameraPermission;
  /** The text of the QR code in front of the camera. */
  visibleQrText: string | null;
}

interface PreviewViewOptions {
  streetMap: StreetMap;
  viewStore: Pick<StoreApi<ViewState>, 'getState' | 'getInitialState' | 'subscribe'>;
  requestCameraPermission(): Promise<void>;
}

/** Browser stand-ins for the Mapbox view and the camera. */
export function createPreviewViews(options: PreviewViewOptions): NativeViews {
  const { streetMap, viewStore, requestCameraPermission } = options;

  function BaseMap(props: BaseMapProps): ReactElement {
    const hasMapTiles = useStore(viewStore, (state) => state.hasMapTiles);
    return <PreviewBaseMap {...props} streetMap={hasMapTiles ? streetMap : null} />;
  }

  function QrCamera({ isTorchOn, onCodeScanned }: QrCameraProps): ReactElement {
    const visibleQrText = useStore(viewStore, (state) => state.visibleQrText);
    useEffect(() => {
      if (visibleQrText) onCodeScanned(visibleQrText);
    }, [visibleQrText, onCodeScanned]);
    return <div className="camera-image" data-torch={isTorchOn} />;
  }

  return {
    BaseMap,
    MapMarker: PreviewMapMarker,
    QrCamera,
    useCameraPermission: () => ({
      permission: useStore(viewStore, (state) => state.cameraPermission),
      requestPermission: requestCameraPermission,
    }),
  };
}
