import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, OptionGroup, OptionRow } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useCrewName } from '@/features/shared/useCrewName';
import { useMemberName } from '@/features/shared/useMemberName';
import { useOwnMember } from '@/features/shared/useOwnMember';
import { findSuccessor } from '@/lib/memberActivity';

type LeaveCase = { kind: 'member' | 'alone' } | { kind: 'organizer'; successorName: string };

function useLeaveCase(): LeaveCase {
  const ownMember = useOwnMember();
  const successor = useAppStore(
    'crew',
    ({ members }) => ownMember && findSuccessor(Object.values(members), ownMember.uid),
  );
  const successorName = useMemberName(successor?.uid ?? null);
  if (ownMember?.role !== 'organizer') return { kind: 'member' };
  return successorName === null ? { kind: 'alone' } : { kind: 'organizer', successorName };
}

/** After a success the root layout leaves the crew's routes, which unmounts this sheet. */
export function LeaveCrewSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('crew');
  const { membership } = useServices();
  const crewName = useCrewName();
  const leaveCase = useLeaveCase();
  const [isDeleteSelected, setIsDeleteSelected] = useState(false);
  const shouldDelete = leaveCase.kind === 'organizer' && isDeleteSelected;
  const action = useAsyncAction(() =>
    shouldDelete ? membership.deleteCrew() : membership.leaveCrew(),
  );

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('leave.title', { crewName })}
      body={t(`leave.${leaveCase.kind}.body`)}
      confirmLabel={t(shouldDelete ? 'delete.confirm' : `leave.${leaveCase.kind}.confirm`)}
      cancelLabel={t('leave.stay')}
      isPending={action.isPending}
      error={action.error}
      onConfirm={action.run}
      onClose={onClose}
    >
      {leaveCase.kind === 'organizer' && (
        <OptionGroup label={t('leave.organizer.choices')}>
          <OptionRow
            title={t('leave.organizer.transferTitle', { name: leaveCase.successorName })}
            subtitle={t('leave.organizer.transferHint')}
            isSelected={!isDeleteSelected}
            isDisabled={action.isPending}
            onPress={() => setIsDeleteSelected(false)}
          />
          <OptionRow
            title={t('leave.organizer.deleteTitle')}
            subtitle={t('leave.organizer.deleteHint')}
            isSelected={isDeleteSelected}
            isDisabled={action.isPending}
            onPress={() => setIsDeleteSelected(true)}
          />
        </OptionGroup>
      )}
      {!action.error && (
        <OfflineNote body={t(shouldDelete ? 'delete.offlineBody' : 'leave.offlineBody')} />
      )}
    </ConfirmSheet>
  );
}
