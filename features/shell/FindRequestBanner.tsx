import locationArrowIcon from '@iconify-icons/uil/location-arrow';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useMemberName } from '@/features/shared/useMemberName';
import { shadows } from '@/theme';

/** Stays until it is dismissed or the user opens Direct to the member who asked. */
export function FindRequestBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const router = useRouter();
  const uid = useAppStore('inbox', (state) => state.findRequestUid);
  const name = useMemberName(uid);
  const directPath = `/direct/member/${uid}` as const;
  const isDirectOpen = usePathname() === directPath;

  useEffect(() => {
    if (isDirectOpen) inbox.dismissFindRequest();
  }, [isDirectOpen, inbox]);

  if (name === null || isDirectOpen) return null;
  return (
    <Banner
      tint="accent"
      icon={locationArrowIcon}
      title={t('findRequest.title', { name })}
      action={{ label: t('findRequest.action'), onPress: () => router.navigate(directPath) }}
      onDismiss={inbox.dismissFindRequest}
      style={{ boxShadow: shadows.floating }}
    />
  );
}
