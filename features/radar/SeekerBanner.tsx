import crosshairIcon from '@iconify-icons/uil/crosshair';
import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useHaptics } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useMemberName } from '@/features/shared/useMemberName';

/** Names the member who is looking for this phone, unless Radar already shows that member. */
export function SeekerBanner(): ReactElement | null {
  const { t } = useTranslation('radar');
  const { radar } = useServices();
  const haptics = useHaptics();
  const router = useRouter();
  const uid = useAppStore('radar', ({ seekerUid, targetUid }) =>
    seekerUid === targetUid ? null : seekerUid,
  );
  const name = useMemberName(uid);

  useEffect(() => {
    if (uid !== null) haptics.play('light');
  }, [haptics, uid]);

  if (uid === null || name === null) return null;

  function openRadar(seekerUid: string): void {
    radar.dismissSeeker();
    router.navigate({ pathname: '/radar', params: { uid: seekerUid } });
  }

  return (
    <Banner
      tint="accent"
      icon={crosshairIcon}
      title={t('seeker.title', { name })}
      body={t('seeker.body')}
      action={{ label: t('seeker.action'), onPress: () => openRadar(uid) }}
      onDismiss={radar.dismissSeeker}
    />
  );
}
