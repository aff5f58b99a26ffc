import bookmarkIcon from '@iconify-icons/uil/bookmark';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import type { Spot } from '@/lib/model';
import { radii, shadows, sizes, useTheme } from '@/theme';

import type { Placement } from '../layout/markerLayout';
import { useGuidance } from '../useGuidance';
import { LabeledMarker } from './LabeledMarker';

interface SpotMarkerProps extends Placement {
  spot: Spot;
}

export const SpotMarker = memo(function SpotMarker({
  spot,
  ...placement
}: SpotMarkerProps): ReactElement {
  const { t } = useTranslation('spots');
  const { colors } = useTheme();
  const { spokenLabel } = useGuidance(t('spokenName', { label: spot.label }), spot);

  return (
    <LabeledMarker
      aria-label={spokenLabel}
      placement={placement}
      label={spot.label}
      onPress={() => router.navigate(`/direct/spot/${spot.id}`)}
    >
      <View style={[styles.tile, { backgroundColor: colors.card }]}>
        <Icon icon={bookmarkIcon} tone="accent" />
      </View>
    </LabeledMarker>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: sizes.avatarMarker,
    height: sizes.avatarMarker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    boxShadow: shadows.floating,
  },
});
