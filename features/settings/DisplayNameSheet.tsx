import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorBanner, Sheet } from '@/components/ui';
import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { useServices } from '@/contexts/ServicesContext';
import { DisplayNameField } from '@/features/shared/DisplayNameField';
import { useAsyncAction, type AsyncAction } from '@/features/shared/useAsyncAction';
import { displayNameSchema } from '@/lib/textInput';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  defaultName: string;
  save: AsyncAction<[displayName: string]>;
}

function DisplayNameForm({ defaultName, save }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation('settings');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: defaultName },
  });
  const submitForm = (): void => void handleSubmit(({ displayName }) => save.run(displayName))();

  return (
    <>
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={save.error} />
      <Button label={t('name.save')} isLoading={save.isPending} onPress={submitForm} />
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
  const drafts = useNameDrafts();
  const save = useAsyncAction(async (displayName: string) => {
    await membership.changeDisplayName(displayName);
    drafts.clear();
    inbox.showToast(t('name.done'));
    onClose();
  });

  return (
    <Sheet isOpen title={t('name.title')} isDismissible={!save.isPending} onClose={onClose}>
      <DisplayNameForm defaultName={drafts.get('displayName') || currentName} save={save} />
    </Sheet>
  );
}
