import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { spacing } from '@/theme';

import type { OpenOverlay } from '../mapOverlay';
import { MeetingPointCard } from './MeetingPointCard';
import { MemberRow } from './MemberRow';
import { MoreSection } from './MoreSection';
import { NoFriendsState } from './NoFriendsState';
import { OwnStatusSection } from './OwnStatusSection';
import { SetupCard } from './SetupCard';
import { SpotsSection } from './SpotsSection';
import { useFriendUids } from './useFriendUids';

/** A large crew lists only the nearest at first, so that the sections below stay within reach. */
const INITIAL_ROW_COUNT = 10;
/** FlashList would otherwise scroll along with a row that changes rank. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface SectionProps {
  openOverlay: OpenOverlay;
}

interface CrewListProps extends SectionProps {
  ref: Ref<FlashListRef<string>>;
}

const Cards = memo(function Cards({ openOverlay }: SectionProps): ReactElement {
  return (
    <View style={styles.cards}>
      <MeetingPointCard />
      <SetupCard onPress={() => openOverlay({ kind: 'setup' })} />
    </View>
  );
});

const Sections = memo(function Sections({ openOverlay }: SectionProps): ReactElement {
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  return (
    <>
      {ownUid && <OwnStatusSection ownUid={ownUid} />}
      <SpotsSection openOverlay={openOverlay} />
      <MoreSection onPasteLink={() => openOverlay({ kind: 'position-link' })} />
    </>
  );
});

function renderRow({ item: uid }: ListRenderItemInfo<string>): ReactElement {
  return <MemberRow uid={uid} />;
}

function getRowKey(uid: string): string {
  return uid;
}

export function CrewList({ ref, openOverlay }: CrewListProps): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const ScrollComponent = useBottomSheetScrollableCreator();
  const friendUids = useFriendUids();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const listedUids = useMemo(
    () => (isShowingAll ? friendUids : friendUids.slice(0, INITIAL_ROW_COUNT)),
    [friendUids, isShowingAll],
  );
  const hasFriends = friendUids.length > 0;

  return (
    <FlashList
      ref={ref}
      data={listedUids}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      renderScrollComponent={ScrollComponent}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {!hasFriends && <NoFriendsState />}
          <Cards openOverlay={openOverlay} />
        </View>
      }
      ListFooterComponent={
        <>
          {listedUids.length < friendUids.length && (
            <Button
              isSmall
              variant="filled"
              label={t('sheet.showAll', { count: friendUids.length })}
              onPress={() => setIsShowingAll(true)}
              style={styles.showAll}
            />
          )}
          <Sections openOverlay={openOverlay} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  cards: { gap: spacing.sm, marginHorizontal: -spacing.sm },
  showAll: { marginTop: spacing.md },
});
