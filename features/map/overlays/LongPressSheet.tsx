import bookmarkIcon from '@iconify-icons/uil/bookmark';
import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow, Sheet } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { useMeetingPointDraft } from '@/features/shared/MeetingPointDraftContext';
import { useOwnDistanceLabel } from '@/features/shared/useOwnDistanceLabel';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import type { Coordinates } from '@/lib/model';
import { MAX_SPOTS } from '@/stores/personalStore';

interface LongPressSheetProps {
  coordinates: Coordinates;
  onSaveSpot(): void;
  onClose(): void;
}

export function LongPressSheet({
  coordinates,
  onSaveSpot,
  onClose,
}: LongPressSheetProps): ReactElement {
  const { t } = useTranslation(['map', 'spots']);
  const { setDraft } = useMeetingPointDraft();
  const isOrganizer = useIsOrganizer();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const canSaveSpot = useAppStore('personal', ({ spots }) => spots.length < MAX_SPOTS);
  const distance = useOwnDistanceLabel(coordinates);

  function draftMeetingPoint(): void {
    setDraft(coordinates);
    onClose();
    router.navigate('/meeting-point');
  }

  return (
    <Sheet
      isOpen
      title={t('longPress.title')}
      body={distance ? t('longPress.distance', { distance }) : undefined}
      onClose={onClose}
    >
      <View>
        {isOrganizer && (
          <ListRow
            hasDivider
            leading={<IconTile icon={mapMarkerIcon} tint={isOffline ? 'neutral' : 'accent'} />}
            title={t('longPress.setMeetingPoint')}
            titleTone={isOffline ? 'stale' : 'primary'}
            subtitle={t(isOffline ? 'longPress.needsInternet' : 'longPress.setMeetingPointHint')}
            onPress={isOffline ? undefined : draftMeetingPoint}
          />
        )}
        <ListRow
          leading={<IconTile icon={bookmarkIcon} tint={canSaveSpot ? 'accentSoft' : 'neutral'} />}
          title={t('longPress.saveSpot')}
          titleTone={canSaveSpot ? 'primary' : 'stale'}
          subtitle={
            canSaveSpot
              ? t('longPress.saveSpotHint')
              : t('spots:limitReached', { count: MAX_SPOTS })
          }
          onPress={canSaveSpot ? onSaveSpot : undefined}
        />
      </View>
    </Sheet>
  );
}
