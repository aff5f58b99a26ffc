import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useArrivedUids } from '@/features/shared/useArrivedUids';
import { useIsOrganizer } from '@/features/shared/useOwnMember';

export function MeetingPointRow(): ReactElement {
  const { t } = useTranslation('map', { keyPrefix: 'meetingPoint' });
  const router = useRouter();
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const arrivedCount = useArrivedUids().length;
  const isOrganizer = useIsOrganizer();
  const leading = <IconTile icon={mapMarkerIcon} tint={meetingPoint ? 'accent' : 'neutral'} />;
  const openMeetingPoint = (): void => router.navigate('/meeting-point');

  if (meetingPoint) {
    return (
      <ListRow
        leading={leading}
        title={meetingPoint.label || t('name')}
        subtitle={
          arrivedCount > 0 ? t('arrivedCount', { count: arrivedCount }) : t('nobodyArrived')
        }
        onPress={openMeetingPoint}
      />
    );
  }
  return isOrganizer ? (
    <ListRow
      leading={leading}
      title={t('set')}
      subtitle={t('setHint')}
      onPress={openMeetingPoint}
    />
  ) : (
    <ListRow leading={leading} title={t('none')} subtitle={t('noneHint')} />
  );
}
