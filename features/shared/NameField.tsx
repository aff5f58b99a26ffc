import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

interface NameFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'error' | 'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The limit that the "too long" message quotes. */
  maxGraphemeCount: number;
}

/** A `TextField` bound to a form value that a schema of `lib/textInput` validates. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  maxGraphemeCount,
  onChangeText,
  ...fieldProps
}: NameFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText =
    error?.message === 'too-long'
      ? t('validation.tooLong', { maxLength: maxGraphemeCount })
      : t('validation.required');

  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
      ref={ref}
      value={value}
      error={error && errorText}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
