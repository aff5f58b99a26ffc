import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typography, useTheme } from '@/theme';

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed input inside `TextField` and `SearchField`, which draw the focus ring. */
export function FieldInput({ style, ...inputProps }: FieldInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentStrong}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
