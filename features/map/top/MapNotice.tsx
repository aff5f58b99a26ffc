import batteryIcon from '@iconify-icons/uil/battery-empty';
import locationOffIcon from '@iconify-icons/uil/map-marker-slash';
import offlineIcon from '@iconify-icons/uil/wifi-slash';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { formatElapsedTime } from '@/features/shared/memberSummary';
import {
  isLocationProblem,
  isPublishingPosition,
  type SharingMode,
} from '@/features/shared/sharingMode';
import { useIsNarrowLayout } from '@/features/shared/useIsNarrowLayout';
import { useSharingMode } from '@/features/shared/useSharingMode';
import { isBatteryLow } from '@/lib/memberActivity';

import { useToastAction } from '../useToastAction';

/** On a narrow layout the text takes the icon's width, so that the banner covers less of the map. */
function NoticeBanner({ icon, ...bannerProps }: ComponentProps<typeof Banner>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return <Banner icon={isNarrow ? undefined : icon} {...bannerProps} />;
}

function OfflineBanner({ mode }: { mode: SharingMode }): ReactElement {
  const { t } = useTranslation(['common', 'map']);
  const { positionLinks } = useServices();
  const shareLink = useToastAction(() => positionLinks.sharePositionLink());
  const deliveredAtMs = useAppStore('profile', (profile) => profile.lastDeliveredAtMs);
  const deliveryText = useAppStore('time', ({ labelNowMs }) =>
    deliveredAtMs === null
      ? t('map:offline.neverDelivered')
      : t('map:offline.lastDelivered', { time: formatElapsedTime(t, labelNowMs - deliveredAtMs) }),
  );

  return (
    <NoticeBanner
      icon={offlineIcon}
      title={t('map:offline.title')}
      body={mode === 'paused' ? t('map:offline.paused') : deliveryText}
      action={
        isPublishingPosition(mode)
          ? { label: t('map:positionLink.send'), onPress: shareLink.run }
          : undefined
      }
    />
  );
}

/** At most one banner, so that the map stays visible. The chip still shows a hidden problem. */
export function MapNotice(): ReactElement | null {
  const { t } = useTranslation('map');
  const { permissions } = useServices();
  const mode = useSharingMode();
  const isNarrow = useIsNarrowLayout();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const isSavingBattery = useAppStore(
    'device',
    ({ battery }) => isBatteryLow(battery.percent) && !battery.isCharging,
  );
  const requestPermission = useToastAction(() => permissions.requestLocationPermission());
  const [dismissedMode, setDismissedMode] = useState<SharingMode | null>(null);
  const dismiss = (): void => setDismissedMode(mode);

  if (isOffline) return <OfflineBanner mode={mode} />;
  if (mode === dismissedMode) return null;
  if (isLocationProblem(mode)) {
    return (
      <NoticeBanner
        icon={locationOffIcon}
        title={t(`sharing.${mode}.title`)}
        body={isNarrow ? undefined : t(`sharing.${mode}.body`)}
        action={{ label: t(`sharing.${mode}.action`), onPress: requestPermission.run }}
        onDismiss={dismiss}
      />
    );
  }
  if (mode === 'sharing' && isSavingBattery) {
    return (
      <NoticeBanner
        icon={batteryIcon}
        title={t('lowBattery.title')}
        body={t('lowBattery.body')}
        onDismiss={dismiss}
      />
    );
  }
  return null;
}
