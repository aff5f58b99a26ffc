import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useCrewName } from '@/features/shared/useCrewName';

/** After a success the root layout leaves the crew's routes, which unmounts this sheet. */
export function DeleteCrewSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('crew');
  const { membership } = useServices();
  const crewName = useCrewName();
  const deletion = useAsyncAction(() => membership.deleteCrew());

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('delete.title', { crewName })}
      body={t('delete.body')}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.cancel')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      {!deletion.error && <OfflineNote body={t('delete.offlineBody')} />}
    </ConfirmSheet>
  );
}
