import settingIcon from '@iconify-icons/uil/setting';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon={settingIcon}
      label={t('settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
