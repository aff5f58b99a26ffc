import type { ReactElement } from 'react';

import type { BaseMapProps, NativeViews } from '@/adapters';

import { QrCamera, useCameraPermission } from './camera';
import { MapboxBaseMap } from './map/MapboxBaseMap';
import { MapboxMarker } from './map/MapboxMarker';

export function createNativeViews(mapboxAccessToken: string): NativeViews {
  function BaseMap(props: BaseMapProps): ReactElement {
    return <MapboxBaseMap {...props} accessToken={mapboxAccessToken} />;
  }

  return { BaseMap, MapMarker: MapboxMarker, QrCamera, useCameraPermission };
}
