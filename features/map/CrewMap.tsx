import expandIcon from '@iconify-icons/uil/expand-arrows-alt';
import locationArrowIcon from '@iconify-icons/uil/location-arrow';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BaseMapHandle } from '@/adapters';
import { IconButton } from '@/components/ui';
import { useNativeViews } from '@/contexts/NativeViewsContext';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { spacing, useTheme } from '@/theme';

import type { MapViewport } from './layout/cameraFit';
import type { OpenOverlay } from './mapOverlay';
import { MarkerLayer } from './markers/MarkerLayer';
import { ScaleBar } from './ScaleBar';
import { useAccuracyRings } from './useAccuracyRings';
import { useMapCamera } from './useMapCamera';

/** While the scale bar shows, the map provider's attribution moves up by this much. */
const SCALE_ROW_HEIGHT = 28;

interface CrewMapProps {
  viewport: MapViewport;
  openOverlay: OpenOverlay;
}

export function CrewMap({ viewport, openOverlay }: CrewMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const { BaseMap } = useNativeViews();
  const { stores, device } = useServices();
  const mapRef = useRef<BaseMapHandle>(null);
  const { initialCamera, camera, handleCameraIdle, fitCrew, centerOnFix } = useMapCamera(
    mapRef,
    viewport,
  );
  const rings = useAccuracyRings();
  const [isGridVisible, setIsGridVisible] = useState(false);
  const hasCrewMarkers = useAppStore(
    'crew',
    ({ positions, meetingPoint }) => meetingPoint !== null || Object.keys(positions).length > 0,
  );
  const openCluster = useCallback(
    (uids: string[]) => openOverlay({ kind: 'cluster', uids }),
    [openOverlay],
  );

  function showOwnPosition(): void {
    const { ownFix } = stores.device.getState();
    // The sharing sheet says why there is no fix, and offers the remedy.
    if (ownFix) centerOnFix(ownFix);
    else openOverlay({ kind: 'sharing' });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <BaseMap
        ref={mapRef}
        initialCamera={initialCamera}
        colorScheme={scheme}
        bottomInset={viewport.bottomInset + (isGridVisible ? SCALE_ROW_HEIGHT : 0)}
        rings={rings}
        onCameraIdle={handleCameraIdle}
        onGridChange={setIsGridVisible}
        onLongPress={(coordinates) => {
          device.haptics.play('selection');
          openOverlay({ kind: 'long-press', coordinates });
        }}
      >
        <MarkerLayer
          camera={camera}
          viewport={viewport}

          isScaleVisible={isGridVisible}
          onClusterPress={openCluster}
        />
      </BaseMap>
      {isGridVisible && (
        <View style={[styles.scale, { bottom: viewport.bottomInset + spacing.md }]}>
          <ScaleBar camera={camera} />
        </View>
      )}
      <View style={[styles.controls, { bottom: viewport.bottomInset + spacing.lg }]}>
        {hasCrewMarkers && (
          <IconButton
            variant="floating"
            icon={expandIcon}
            label={t('controls.fitCrew')}
            onPress={fitCrew}
          />
        )}
        <IconButton
          variant="floating"
          icon={locationArrowIcon}
          label={t('controls.recenter')}
          onPress={showOwnPosition}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  controls: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
});
