import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

export type MemberChange = 'transfer' | 'remove';

interface MemberChangeSheetProps {
  change: MemberChange;
  uid: string;
  name: string;
  onClose(): void;
}

export function MemberChangeSheet({
  change,
  uid,
  name,
  onClose,
}: MemberChangeSheetProps): ReactElement {
  const { t } = useTranslation('crew');
  const { inbox, membership } = useServices();
  const action = useAsyncAction(async () => {
    if (change === 'remove') await membership.removeMember(uid);
    else await membership.transferOrganizerRole(uid);
    inbox.showToast(t(`${change}.done`, { name }));
    onClose();
  });

  return (
    <ConfirmSheet
      isOpen
      title={t(`${change}.title`, { name })}
      body={t(`${change}.body`, { name })}
      confirmLabel={t(`${change}.confirm`)}
      isDestructive={change === 'remove'}
      isPending={action.isPending}
      error={action.error}
      onConfirm={action.run}
      onClose={onClose}
    />
  );
}
