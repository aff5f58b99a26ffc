import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera, MapMarkerProps } from '@/adapters';

import { projectToView } from './viewport';

export const CameraContext = createContext<MapCamera | null>(null);

export function PreviewMapMarker({ coordinates, anchor, children }: MapMarkerProps): ReactElement {
  const camera = use(CameraContext);
  if (!camera) throw new Error('MapMarker was rendered outside BaseMap');
  const { x, y } = projectToView(camera, coordinates);

  return (
    <div
      data-testid="map-marker"
      style={{
        position: 'absolute',
        left: '50%',
        top: '50%',
        width: 'max-content',
        pointerEvents: 'none',
        transform: `translate(${x}px, ${y}px) translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
      }}
    >
      <View style={styles.content}>{children}</View>
    </div>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'box-none' } });
