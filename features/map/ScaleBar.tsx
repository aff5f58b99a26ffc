import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '@/adapters';
import { Text } from '@/components/ui';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import { sizes, useTheme } from '@/theme';

import { computeScale, MAX_SCALE_WIDTH } from './layout/mapScale';

/** Further out, the projection's scale varies too much across the screen for one bar. */
const MIN_ZOOM = 5;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactElement | null {
  const { t } = useTranslation('map');
  const borderColor = useTheme().colors.textSecondary;
  if (camera.zoom < MIN_ZOOM) return null;

  const { distanceM, width } = computeScale(camera.center.lat, camera.zoom, MAX_SCALE_WIDTH);
  const distance = formatDistanceLabel(distanceM).replace('.0 ', ' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('controls.scale', { distance })}
      style={[styles.bar, { width, borderColor }]}
    >
      <Text variant="caption" tone="secondary" align="center" allowFontScaling={false} isTabular>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: sizes.focusRing, borderTopWidth: 0, pointerEvents: 'none' },
});
