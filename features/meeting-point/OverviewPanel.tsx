import locationArrowIcon from '@iconify-icons/uil/location-arrow';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { formatElapsedTime, joinLabels } from '@/features/shared/memberSummary';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useOwnDistanceLabel } from '@/features/shared/useOwnDistanceLabel';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import type { MeetingPoint } from '@/lib/model';
import { spacing } from '@/theme';

import { ArrivalList } from './ArrivalList';
import { OrganizerControls } from './OrganizerControls';
import { PanelBody, PanelFooter } from './Panel';

interface OverviewPanelProps {
  meetingPoint: MeetingPoint;
  onMove(): void;
  onCleared(): void;
}

export function OverviewPanel({ meetingPoint, ...handlers }: OverviewPanelProps): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const { t: translateShared } = useTranslation(['common', 'map']);
  const router = useRouter();
  const isOrganizer = useIsOrganizer();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const distanceLabel = useOwnDistanceLabel(meetingPoint);
  const setTime = useAppStore('time', ({ labelNowMs }) =>
    formatElapsedTime(translateShared, labelNowMs - meetingPoint.setAtMs),
  );

  return (
    <>
      <PanelBody>
        <View style={styles.heading}>
          <Text role="heading" variant="sheetTitle">
            {meetingPoint.label || translateShared('map:meetingPoint.name')}
          </Text>
          <Text tone="secondary" isTabular>
            {joinLabels([
              distanceLabel && t('overview.distance', { distance: distanceLabel }),
              t('overview.setTime', { time: setTime }),
            ])}
          </Text>
        </View>
        {isOrganizer && <OfflineNote body={t('offlineNote')} />}
        <ArrivalList />
      </PanelBody>
      <PanelFooter>
        {isOrganizer ? (
          <OrganizerControls isDisabled={isOffline} {...handlers} />
        ) : (
          <Text variant="subline" tone="secondary" style={styles.viewOnlyNote}>
            {t('overview.viewOnly')}
          </Text>
        )}
        <Button
          label={t('overview.direct')}
          icon={locationArrowIcon}
          onPress={() => router.navigate('/direct/meeting-point')}
        />
      </PanelFooter>
    </>
  );
}

export function NoMeetingPointPanel({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('meetingPoint');
  return (
    <>
      <PanelBody>
        <Text role="heading" variant="sheetTitle">
          {t('none.title')}
        </Text>
        <Text tone="secondary">{t('none.body')}</Text>
      </PanelBody>
      <PanelFooter>
        <Button label={t('none.close')} onPress={onClose} />
      </PanelFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
  viewOnlyNote: { paddingBottom: spacing.xs },
});
