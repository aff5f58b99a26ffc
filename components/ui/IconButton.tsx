import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, radii, shadows, sizes, useTheme } from '@/theme';

import { Icon, type IconSource } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** `floating` is for a control over the map. */
  variant?: 'filled' | 'floating' | 'accent' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone = variant === 'accent' ? 'onAccent' : 'primary',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    filled: { backgroundColor: colors.field },
    floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
    accent: { backgroundColor: colors.accent },
    plain: null,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} size={sizes.iconLarge} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
