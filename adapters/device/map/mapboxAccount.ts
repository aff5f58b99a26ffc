import { clearData, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';

import type { MapTileCache } from '@/adapters';

export const mapTileCache: MapTileCache = { clear: () => clearData() };

/**
 * Sets the token and turns telemetry off. Returns true once a `MapView` may mount: Android throws
 * without a token. It runs with the map, so that a launch for the location task skips it.
 */
export function useMapboxSetup(accessToken: string): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void setAccessToken(accessToken).then(() => {
      setTelemetryEnabled(false);
      setIsReady(true);
    });
  }, [accessToken]);

  return isReady;
}
