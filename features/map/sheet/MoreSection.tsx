import linkIcon from '@iconify-icons/uil/link-alt';
import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { formatMemberName } from '@/features/shared/memberText';
import { useArrivedUids } from '@/features/shared/useArrivedUids';
import { useIsOrganizer } from '@/features/shared/useOwnMember';

import { SheetSection } from './SheetSection';

function MeetingPointDetailsRow(): ReactElement {
  const { t } = useTranslation(['common', 'map']);
  const isOrganizer = useIsOrganizer();
  const members = useAppStore('crew', (crew) => crew.members);
  const names = useArrivedUids()
    .flatMap((uid) => members[uid] ?? [])
    .map((member) => formatMemberName(t, member, members))
    .join(', ');

  return (
    <ListRow
      hasDivider
      leading={<IconTile icon={mapMarkerIcon} />}
      title={t(isOrganizer ? 'map:meetingPoint.change' : 'map:meetingPoint.view')}
      subtitle={
        names ? t('map:meetingPoint.arrivedNames', { names }) : t('map:meetingPoint.nobodyArrived')
      }
      onPress={() => router.navigate('/meeting-point')}
    />
  );
}

export function MoreSection({ onPasteLink }: { onPasteLink(): void }): ReactElement {
  const { t } = useTranslation('map');
  const hasMeetingPoint = useAppStore('crew', (crew) => crew.meetingPoint !== null);

  return (
    <SheetSection title={t('sheet.moreHeading')}>
      {hasMeetingPoint && <MeetingPointDetailsRow />}
      <ListRow
        leading={<IconTile icon={linkIcon} />}
        title={t('positionLink.paste')}
        subtitle={t('positionLink.pasteHint')}
        onPress={onPasteLink}
      />
    </SheetSection>
  );
}
