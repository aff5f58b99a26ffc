import keyIcon from '@iconify-icons/uil/key-skeleton';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, MessageState, Screen } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { NeedsInternetBanner } from '@/features/shared/NeedsInternetBanner';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

import { SettingsButton } from './SettingsButton';

/** Shown when a crew is saved, but its key or its guest account is gone. */
export function RejoinScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { membership } = useServices();
  const router = useRouter();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useAsyncAction(() => membership.leaveCrew());

  const footer = (
    <>
      {isOffline && <NeedsInternetBanner />}
      <Button
        label={t('rejoin.action')}
        isDisabled={isOffline}
        onPress={() => router.navigate('/scan')}
      />
      <Button label={t('rejoin.leave')} variant="ghost" onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <Screen action={<SettingsButton />} footer={footer}>
      <MessageState icon={keyIcon} tint="amber" title={t('rejoin.title')} body={t('rejoin.body')} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('rejoin.confirmTitle')}
        body={t('rejoin.confirmBody')}
        confirmLabel={t('rejoin.confirm')}
        isPending={leave.isPending}
        error={leave.error}
        onConfirm={leave.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
