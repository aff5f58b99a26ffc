import phoneIcon from '@iconify-icons/uil/mobile-android';
import userIcon from '@iconify-icons/uil/user';
import usersIcon from '@iconify-icons/uil/users-alt';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, Text } from '@/components/ui';
import { useNameDrafts } from '@/contexts/NameDraftsContext';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useCrewName } from '@/features/shared/useCrewName';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import { getErrorCode } from '@/lib/appError';

import { FactRow } from './FactRow';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const router = useRouter();
  const { account, inbox } = useServices();
  const drafts = useNameDrafts();
  const crewName = useCrewName();
  const isOrganizer = useIsOrganizer();
  const hasFriends = useAppStore('crew', (crew) => Object.keys(crew.members).length > 1);
  const deletion = useAsyncAction(async () => {
    drafts.clear();
    try {
      await account.deleteAccount();
    } catch (error) {
      // The crew has ended by then, which closes this sheet before it can show the error.
      if (getErrorCode(error) === 'storage-failure') inbox.showToast(t('incomplete'));
      throw error;
    }
    inbox.showToast(t('done'));
    onClose();
    router.dismissTo('/');
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('title')}
      body={t('body')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      <View>
        <FactRow icon={userIcon} tone="destructive" text={t('items.membership')} />
        <FactRow
          icon={usersIcon}
          tone="destructive"
          text={isOrganizer ? t('items.organizedCrew', { crewName }) : t('items.organizedCrews')}
        />
        <FactRow icon={phoneIcon} tone="destructive" text={t('items.local')} />
      </View>
      {isOrganizer && hasFriends && (
        <Text variant="subline" tone="secondary">
          {t('transferHint')}
        </Text>
      )}
      {!deletion.error && <OfflineNote body={t('offlineBody')} />}
    </ConfirmSheet>
  );
}
