import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorBanner, Headline, Screen, type ErrorText } from '@/components/ui';
import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { DisplayNameField } from '@/features/shared/DisplayNameField';
import { NameField } from '@/features/shared/NameField';
import { NeedsInternetBanner } from '@/features/shared/NeedsInternetBanner';
import { useGoBack } from '@/features/shared/useGoBack';
import { crewNameSchema, displayNameSchema } from '@/lib/textInput';
import { MAX_CREW_NAME_GRAPHEMES } from '@/packages/shared';

const formSchema = z.object({ crewName: crewNameSchema, displayName: displayNameSchema });
export type CreateCrewValues = z.infer<typeof formSchema>;

interface CreateCrewViewProps {
  defaultValues: CreateCrewValues;
  isOffline?: boolean;
  isPending?: boolean;
  error?: ErrorText | null;
  onSubmit(values: CreateCrewValues): void;
}

export function CreateCrewView({
  defaultValues,
  isOffline = false,
  isPending = false,
  error,
  onSubmit,
}: CreateCrewViewProps): ReactElement {
  const { t } = useTranslation('home');
  const goBack = useGoBack();
  const drafts = useNameDrafts();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const submitForm = (): void => void handleSubmit((values) => onSubmit(values))();

  const footer = (
    <>
      {isOffline ? <NeedsInternetBanner /> : <ErrorBanner error={error} />}
      <Button
        label={t('createCrew')}
        isDisabled={isOffline}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t('create.barTitle')} onBack={goBack} footer={footer}>
      <Headline title={t('create.title')} body={t('create.body')} />
      <NameField
        control={control}
        name="crewName"
        maxGraphemeCount={MAX_CREW_NAME_GRAPHEMES}
        label={t('create.crewName')}
        hint={t('create.crewNameHint')}
        placeholder={t('create.crewNamePlaceholder')}
        autoFocus
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => drafts.set('crewName', text)}
        onSubmitEditing={() => setFocus('displayName')}
      />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
    </Screen>
  );
}
