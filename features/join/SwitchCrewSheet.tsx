import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type ErrorText } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useMemberName } from '@/features/shared/useMemberName';
import { useOwnMember } from '@/features/shared/useOwnMember';
import { findSuccessor } from '@/lib/memberActivity';

interface SwitchCrewSheetProps {
  newCrewName: string;
  isPending: boolean;
  error: ErrorText | null;
  onConfirm(): void;
  onClose(): void;
}

/** Says what happens to the current crew, which for an organizer is a transfer or a deletion. */
export function SwitchCrewSheet({
  newCrewName,
  ...sheetProps
}: SwitchCrewSheetProps): ReactElement {
  const { t } = useTranslation('join');
  const ownMember = useOwnMember();
  const crewName = useAppStore('crew', ({ name }) => name) ?? t('switch.unnamedCrew');
  const successorUid = useAppStore('crew', ({ members }) =>
    ownMember ? (findSuccessor(Object.values(members), ownMember.uid)?.uid ?? null) : null,
  );
  const successorName = useMemberName(successorUid);

  function getBody(): string {
    if (ownMember?.role !== 'organizer') return t('switch.memberBody', { crewName });
    return successorName === null
      ? t('switch.soleOrganizerBody', { crewName })
      : t('switch.organizerBody', { crewName, successorName });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      title={t('switch.title', { crewName: newCrewName })}
      body={getBody()}
      confirmLabel={t('switch.confirm')}
      cancelLabel={t('switch.cancel')}
    />
  );
}
