import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorBanner } from '@/components/ui';
import { NameField } from '@/features/shared/NameField';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { labelSchema } from '@/lib/textInput';
import { MAX_LABEL_GRAPHEMES } from '@/packages/shared';
import { spacing } from '@/theme';

const spotNameSchema = z.object({ label: labelSchema.min(1, 'required') });

interface SpotNameFormProps {
  initialLabel: string;
  submitLabel: string;
  saveLabel(label: string): Promise<void>;
  /** Further buttons, under the submit button. */
  children?: ReactNode;
}

export function SpotNameForm({
  initialLabel,
  submitLabel,
  saveLabel,
  children,
}: SpotNameFormProps): ReactElement {
  const { t } = useTranslation('spots');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(spotNameSchema),
    defaultValues: { label: initialLabel },
  });
  const submit = useAsyncAction(() => handleSubmit(({ label }) => saveLabel(label))());

  return (
    <View style={styles.form}>
      <NameField
        control={control}
        name="label"
        label={t('form.name')}
        hint={t('form.hint')}
        maxGraphemeCount={MAX_LABEL_GRAPHEMES}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => submit.run()}
      />
      <ErrorBanner error={submit.error} />
      <View style={styles.buttons}>
        <Button label={submitLabel} isLoading={submit.isPending} onPress={submit.run} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg }, buttons: { gap: spacing.sm } });
