import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

/** Explains why creating and joining a crew are disabled. */
export function NeedsInternetBanner(): ReactElement {
  const { t } = useTranslation('home');
  return <Banner icon={wifiSlashIcon} title={t('offline.title')} body={t('offline.body')} />;
}
