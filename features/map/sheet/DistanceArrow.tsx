import crosshairIcon from '@iconify-icons/uil/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandArrow, Icon, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/features/shared/useIsNarrowLayout';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import { sizes, spacing, useTheme } from '@/theme';

import { useCompass } from '../CompassContext';
import type { TargetVector } from '../useGuidance';

/** Nearer than this, a bearing is GPS noise. */
const MIN_ARROW_DISTANCE_M = 5;

/** A distance, and an arrow that follows the heading on the UI thread. */
export function DistanceArrow({ distanceM, bearingDeg }: TargetVector): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { headingRotationDeg } = useCompass();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - headingRotationDeg.get()}deg` }],
  }));

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <Text variant="bar" isTabular>
        {formatDistanceLabel(distanceM)}
      </Text>
      {distanceM < MIN_ARROW_DISTANCE_M ? (
        <Icon icon={crosshairIcon} />
      ) : (
        <Animated.View style={rotationStyle}>
          <BrandArrow size={sizes.icon} color={colors.text} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
