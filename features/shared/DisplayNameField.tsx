import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { MAX_DISPLAY_NAME_GRAPHEMES } from '@/packages/shared';

import { NameField } from './NameField';

type DisplayNameFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof NameField<Values>>,
  'label' | 'maxGraphemeCount'
>;

/** The "Your name" field. It saves each edit as the `displayName` draft. */
export function DisplayNameField<Values extends FieldValues>(
  fieldProps: DisplayNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('home');
  const drafts = useNameDrafts();

  return (
    <NameField
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      maxGraphemeCount={MAX_DISPLAY_NAME_GRAPHEMES}
      autoComplete="given-name"
      returnKeyType="go"
      onChangeText={(text) => drafts.set('displayName', text)}
      {...fieldProps}
    />
  );
}
