import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorBanner, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { NameField } from '@/features/shared/NameField';
import { useAsyncAction, type AsyncAction } from '@/features/shared/useAsyncAction';
import { displayNameSchema } from '@/lib/textInput';
import { MAX_DISPLAY_NAME_GRAPHEMES } from '@/packages/shared';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  currentName: string;
  save: AsyncAction<[displayName: string]>;
}

function DisplayNameForm({ currentName, save }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation('settings');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: currentName },
  });
  const submit = (): void => void handleSubmit(({ displayName }) => save.run(displayName))();

  return (
    <>
      <NameField
        control={control}
        name="displayName"
        label={t('name.field')}
        maxGraphemeCount={MAX_DISPLAY_NAME_GRAPHEMES}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={save.error} />
      <Button label={t('name.save')} isLoading={save.isPending} onPress={submit} />
    </>
  );
}

interface DisplayNameSheetProps {
  currentName: string;
  onClose(): void;
}

export function DisplayNameSheet({ currentName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const { inbox, membership } = useServices();
  const save = useAsyncAction(async (displayName: string) => {
    await membership.changeDisplayName(displayName);
    inbox.showToast(t('name.done'));
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={t('name.title')}
      body={t('name.body')}
      isDismissible={!save.isPending}
      onClose={onClose}
    >
      <DisplayNameForm currentName={currentName} save={save} />
    </Sheet>
  );
}
