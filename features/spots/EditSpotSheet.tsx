import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import type { Spot } from '@/lib/model';

import { SpotNameForm } from './SpotNameForm';

interface EditSpotSheetProps {
  spot: Spot;
  onClose(): void;
}

export function EditSpotSheet({ spot, onClose }: EditSpotSheetProps): ReactElement {
  const { t } = useTranslation('spots');
  const { spots } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteSpot = useAsyncAction(async () => {
    await spots.deleteSpot(spot.id);
    onClose();
  });

  async function renameSpot(label: string): Promise<void> {
    await spots.renameSpot(spot.id, label);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={!isConfirmingDelete} title={t('form.editTitle')} onClose={onClose}>
        <SpotNameForm
          initialLabel={spot.label}
          submitLabel={t('form.rename')}
          saveLabel={renameSpot}
        >
          <Button
            variant="destructiveOutline"
            label={t('delete.action')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </SpotNameForm>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        isDestructive
        title={t('delete.title', { label: spot.label })}
        body={t('delete.body')}
        confirmLabel={t('delete.action')}
        cancelLabel={t('delete.cancel')}
        isPending={deleteSpot.isPending}
        error={deleteSpot.error}
        onConfirm={deleteSpot.run}
        onClose={onClose}
      />
    </>
  );
}
