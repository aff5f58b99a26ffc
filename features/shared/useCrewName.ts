import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';

/** Falls back to a generic name until the first sync if the cache was lost. */
export function useCrewName(): string {
  const { t } = useTranslation();
  return useAppStore('crew', (crew) => crew.name) ?? t('crew.unnamed');
}
