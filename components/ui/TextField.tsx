import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing, typography, useTheme } from '@/theme';

import { FieldInput, type FieldInputProps } from './FieldInput';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useFieldFocus } from './useFieldFocus';

interface TextFieldProps extends Omit<FieldInputProps, 'style'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isFocused, fieldRef, focusHandlers } = useFieldFocus(inputProps);
  useAnnouncement(error);

  const note = error || hint;
  const ringColor = isFocused ? colors.text : colors.field;
  // The input lies over the label, so that a tap anywhere in the field focuses it.
  const paddingTop = spacing.sm + typography.caption.lineHeight * fontScale;

  return (
    <View ref={fieldRef} style={styles.container}>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.field, borderColor: error ? colors.destructive : ringColor },
        ]}
      >
        <Text aria-hidden variant="caption" tone="secondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <FieldInput
          aria-label={label}
          accessibilityHint={note}
          {...inputProps}
          {...focusHandlers}
          style={[styles.input, { paddingTop }]}
        />
      </View>
      {note ? (
        <Text variant="subline" tone={error ? 'destructive' : 'secondary'} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: { borderRadius: radii.field, borderWidth: sizes.focusRing },
  label: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
  input: {
    minHeight: sizes.field - 2 * sizes.focusRing,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    zIndex: 1,
  },
  note: { paddingHorizontal: spacing.xs },
});
