import clockIcon from '@iconify-icons/uil/clock';
import crosshairIcon from '@iconify-icons/uil/crosshair';
import wifiSlashIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useOwnFixAgeLabel } from '@/features/shared/useOwnFixAgeLabel';
import { formatDistanceLabel } from '@/lib/distanceLabel';
import type { Guidance } from '@/lib/guidance';

import { isTargetOutdated, type DirectTarget } from './directState';

function ApproximateLocationNotice(): ReactElement {
  const { t } = useTranslation('direct');
  const { permissions } = useServices();
  const request = useAsyncAction(() => permissions.requestLocationPermission());
  if (request.error) return <ErrorBanner error={request.error} />;
  return (
    <Banner
      icon={crosshairIcon}
      title={t('notices.approximate.title')}
      action={{ label: t('notices.approximate.action'), onPress: request.run }}
    />
  );
}

interface GuidanceNoticeProps {
  target: DirectTarget;
  guidance: Guidance;
}

/** The strongest reason to doubt the arrow, if there is one. One banner leaves the dial its room. */
export function GuidanceNotice({ target, guidance }: GuidanceNoticeProps): ReactElement | null {
  const { t } = useTranslation('direct');
  const isPrecise = useAppStore('device', (device) => device.locationPermission.isPrecise);
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const ownFixAge = useOwnFixAgeLabel();

  if (!isPrecise) return <ApproximateLocationNotice />;
  if (ownFixAge) {
    return (
      <Banner
        icon={crosshairIcon}
        title={t('notices.ownFixAged.title')}
        body={t('notices.ownFixAged.body', { age: ownFixAge })}
      />
    );
  }
  if (guidance.proximity === 'imprecise') {
    return (
      <Banner
        icon={crosshairIcon}
        title={t('notices.imprecise.title')}
        body={t('notices.imprecise.body', { distance: formatDistanceLabel(guidance.errorM) })}
      />
    );
  }
  if (isOffline && target.kind === 'member') {
    return (
      <Banner
        icon={wifiSlashIcon}
        title={t('notices.offline.title')}
        body={t('notices.offline.body')}
      />
    );
  }
  if (isTargetOutdated(target)) {
    return (
      <Banner
        icon={clockIcon}
        tint="neutral"
        title={t('notices.outdated.title')}
        body={t('notices.outdated.body')}
      />
    );
  }
  return null;
}
