import lockIcon from '@iconify-icons/uil/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const restart = useAsyncAction(() => services.start());

  return (
    <Screen
      footer={<Button label={t('tryAgain')} isLoading={restart.isPending} onPress={restart.run} />}
    >
      <MessageState
        icon={lockIcon}
        tint="amber"
        title={t('storageError.title')}
        body={t('storageError.body')}
      />
    </Screen>
  );
}
