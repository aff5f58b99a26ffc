import checkIcon from '@iconify-icons/uil/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One choice of several. Put the rows in an `OptionGroup`. */
export function OptionRow({
  title,
  subtitle,
  leading,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.row,
        { backgroundColor: colors.field, borderColor: isSelected ? colors.text : colors.field },
        isDisabled && styles.disabled,
      ]}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="subline" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.radio,
          isSelected
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.textStale },
        ]}
      >
        {isSelected && <Icon icon={checkIcon} tone="onAccent" />}
      </View>
    </Touchable>
  );
}

interface OptionGroupProps {
  label: string;
  children: ReactNode;
}

export function OptionGroup({ label, children }: OptionGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.focusRing,
  },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1 },
  radio: {
    width: sizes.radio,
    height: sizes.radio,
    borderRadius: radii.pill,
    borderWidth: sizes.focusRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
