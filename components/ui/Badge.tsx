import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/theme';

import { Text } from './Text';
import { useTint, type Tint } from './tones';

/** A badge shares its row with a name, which needs the width more. */
const MAX_FONT_SCALE = 1.4;

interface BadgeProps {
  label: string;
  tint?: Tint;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tint = 'accentSoft', style }: BadgeProps): ReactElement {
  const { backgroundColor, tone } = useTint(tint);
  // The outer row keeps the badge as wide as its text, in a column and in a row alike.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Text variant="label" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    borderRadius: radii.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
