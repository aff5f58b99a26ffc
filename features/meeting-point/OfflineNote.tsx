import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function OfflineNote(): ReactElement {
  const { t } = useTranslation('meetingPoint');
  return <Banner icon={wifiSlashIcon} title={t('offline.title')} body={t('offline.body')} />;
}
