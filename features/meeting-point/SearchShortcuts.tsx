import pinEditIcon from '@iconify-icons/uil/map-marker-edit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { OfflineNote } from '@/features/shared/OfflineNote';
import type { Coordinates } from '@/lib/model';
import { spacing } from '@/theme';

import { SearchHistory } from './SearchHistory';
import { StandingRow } from './StandingRow';

interface SearchShortcutsProps {
  onPickLocation(coordinates: Coordinates, label: string): void;
  onPickText(text: string): void;
}

/** What the list offers before anything is typed. */
export function SearchShortcuts({
  onPickLocation,
  onPickText,
}: SearchShortcutsProps): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);

  return (
    <>
      {isOffline && (
        <View style={styles.note}>
          <OfflineNote body={t('offlineNote')} />
        </View>
      )}
      <StandingRow onPick={(coordinates) => onPickLocation(coordinates, '')} />
      {meetingPoint && (
        <ListRow
          title={t('search.adjustCurrent')}
          subtitle={meetingPoint.label}
          leading={<IconTile icon={pinEditIcon} tint="accentSoft" />}
          onPress={() => onPickLocation(meetingPoint, meetingPoint.label)}
        />
      )}
      <SearchHistory onPick={onPickText} />
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm } });
