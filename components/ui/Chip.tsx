import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, radii, shadows, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Secondary text after the label, such as a count. */
  detail?: string;
  icon?: IconSource;
  /** The colour of a status dot before the label. */
  dotColor?: string;
  /** `floating` is for a chip over the map. */
  variant?: 'filled' | 'floating';
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  detail,
  icon,
  dotColor,
  variant = 'filled',
  isSelected,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = isSelected ? 'onAccent' : 'primary';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.chip,
        variant === 'floating'
          ? { backgroundColor: colors.card, boxShadow: shadows.floating }
          : { backgroundColor: colors.field },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      {icon && <Icon icon={icon} tone={tone} />}
      <Text variant="buttonSmall" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="subline" tone={isSelected ? 'onAccent' : 'secondary'} isTabular>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
  dot: { width: sizes.indicator, height: sizes.indicator, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
