import offlineIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';

/** Renders nothing while online. */
export function OfflineNote({ body }: { body: string }): ReactElement | null {
  const { t } = useTranslation('crew');
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  return isOffline ? <Banner icon={offlineIcon} title={t('offline.title')} body={body} /> : null;
}
