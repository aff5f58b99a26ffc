import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type Colors } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useToneColor, type Tone } from './tones';
import { Touchable } from './Touchable';

interface VariantColors {
  tone: Tone;
  fill?: keyof Colors;
  border?: keyof Colors;
}

const VARIANTS = {
  primary: { tone: 'onAccent', fill: 'accent' },
  secondary: { tone: 'primary', border: 'outline' },
  filled: { tone: 'primary', fill: 'field' },
  inverse: { tone: 'inverse', fill: 'text' },
  ghost: { tone: 'primary' },
  destructive: { tone: 'onDestructive', fill: 'destructive' },
  destructiveOutline: { tone: 'destructive', border: 'outline' },
} satisfies Record<string, VariantColors>;

/** A disabled button keeps its shape and a legible label, and loses its colour. */
function getDisabledColors({ fill, border }: VariantColors): VariantColors {
  return { tone: 'stale', fill: fill && 'field', border: border && 'divider' };
}

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isSmall?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantColors: VariantColors = VARIANTS[variant];
  const { tone, fill, border } = isDisabled ? getDisabledColors(variantColors) : variantColors;
  const contentColor = useToneColor(tone);

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === 'destructive' ? 'warning' : 'light'}
      onPress={onPress}
      style={[
        styles.button,
        (isSmall || variant === 'ghost') && styles.small,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: sizes.border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={isSmall ? 'buttonSmall' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.buttonSmall },
  label: { flexShrink: 1 },
});
