import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandArrow, Text } from '@/components/ui';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import { sizes, spacing, useTheme } from '@/theme';

import { useCompass } from '../CompassContext';
import type { TargetVector } from '../useGuidance';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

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
      <Animated.View style={rotationStyle}>
        <BrandArrow size={sizes.icon} color={colors.text} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
