import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import mapMarkerPlusIcon from '@iconify-icons/uil/map-marker-plus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { joinLabels } from '@/features/shared/memberSummary';
import { useArrivedUids } from '@/features/shared/useArrivedUids';
import { useIsNarrowLayout } from '@/features/shared/useIsNarrowLayout';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import type { MeetingPoint } from '@/lib/model';
import { spacing } from '@/theme';

import { useMeetingPointGuidance } from '../useMeetingPointGuidance';
import { DistanceArrow } from './DistanceArrow';

function MeetingPointRow({ meetingPoint }: { meetingPoint: MeetingPoint }): ReactElement {
  const { t } = useTranslation('map');
  const isNarrow = useIsNarrowLayout();
  const arrivedCount = useArrivedUids().length;
  const arrivedText =
    arrivedCount > 0 ? t('meetingPoint.arrivedCount', { count: arrivedCount }) : null;
  const { vector, spokenLabel } = useMeetingPointGuidance(meetingPoint, [arrivedText]);
  const name = t('meetingPoint.name');

  return (
    <ListRow
      aria-label={spokenLabel}
      leading={!isNarrow && <IconTile icon={mapMarkerIcon} tint="accent" />}
      title={meetingPoint.label || name}
      subtitle={joinLabels([meetingPoint.label ? name : null, arrivedText])}
      trailing={vector ? <DistanceArrow {...vector} /> : undefined}
      onPress={() => router.navigate('/direct/meeting-point')}
    />
  );
}

/** Renders nothing for a member while there is no meeting point. */
export function MeetingPointCard(): ReactElement | null {
  const { t } = useTranslation('map');
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const isOrganizer = useIsOrganizer();
  const isNarrow = useIsNarrowLayout();
  if (!meetingPoint && !isOrganizer) return null;

  return (
    <Card variant="inverse" style={styles.card}>
      {meetingPoint ? (
        <MeetingPointRow meetingPoint={meetingPoint} />
      ) : (
        <ListRow
          leading={!isNarrow && <IconTile icon={mapMarkerPlusIcon} tint="accent" />}
          title={t('meetingPoint.set')}
          subtitle={t('meetingPoint.setHint')}
          onPress={() => router.navigate('/meeting-point')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: spacing.md } });
