import signpostIcon from '@iconify-icons/uil/sign-alt';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageState, Screen } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isInCrew = useAppStore('session', ({ status }) => status === 'in-crew');

  return (
    <Screen
      footer={
        <Button
          label={t(isInCrew ? 'notFound.goToMap' : 'notFound.goHome')}
          onPress={() => router.dismissTo(isInCrew ? '/map' : '/')}
        />
      }
    >
      <MessageState icon={signpostIcon} title={t('notFound.title')} body={t('notFound.body')} />
    </Screen>
  );
}
