import redoIcon from '@iconify-icons/uil/redo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

/** Replaces the navigator after a render error. The services keep running. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => services.reportError('render', error), [error, services]);

  return (
    <Screen footer={<Button label={t('recovery.action')} onPress={() => void retry()} />}>
      <MessageState
        icon={redoIcon}
        tint="amber"
        title={t('recovery.title')}
        body={t('recovery.body')}
      />
    </Screen>
  );
}
