import searchIcon from '@iconify-icons/uil/search';
import timesIcon from '@iconify-icons/uil/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { FieldInput, type FieldInputProps } from './FieldInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldFocus } from './useFieldFocus';

interface SearchFieldProps extends Omit<FieldInputProps, 'style'> {
  /** What a screen reader says, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isFocused, fieldRef, focusHandlers } = useFieldFocus(inputProps);

  return (
    <View
      ref={fieldRef}
      style={[
        styles.field,
        { backgroundColor: colors.field, borderColor: isFocused ? colors.text : colors.field },
      ]}
    >
      <Icon icon={searchIcon} />
      <FieldInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        {...focusHandlers}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={timesIcon}
          label={t('clearText')}
          variant="plain"
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.searchField,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.focusRing,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
