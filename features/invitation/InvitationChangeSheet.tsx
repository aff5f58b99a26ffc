import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

export type InvitationChange = 'replace' | 'stop';

interface InvitationChangeSheetProps {
  change: InvitationChange;
  onClose(): void;
}

export function InvitationChangeSheet({
  change,
  onClose,
}: InvitationChangeSheetProps): ReactElement {
  const { t } = useTranslation('invitation');
  const { inbox, invitations } = useServices();
  const action = useAsyncAction(async () => {
    if (change === 'stop') {
      await invitations.stopInvitations();
    } else {
      await invitations.replaceInvitation();
      inbox.showToast(t('replace.done'));
    }
    onClose();
  });

  return (
    <ConfirmSheet
      isOpen
      title={t(`${change}.title`)}
      body={t(`${change}.body`)}
      confirmLabel={t(`${change}.confirm`)}
      cancelLabel={t(`${change}.cancel`)}
      isDestructive={change === 'stop'}
      isPending={action.isPending}
      error={action.error}
      onConfirm={action.run}
      onClose={onClose}
    />
  );
}
