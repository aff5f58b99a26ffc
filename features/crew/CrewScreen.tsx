import settingIcon from '@iconify-icons/uil/setting';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { IconButton, LoadingState, Screen } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { compareJoinOrder } from '@/features/shared/memberSummary';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useGoBack } from '@/features/shared/useGoBack';
import { spacing } from '@/theme';

import { CrewFooter } from './CrewFooter';
import { CrewHeader } from './CrewHeader';
import { CrewMemberRow } from './CrewMemberRow';
import { DeleteCrewSheet } from './DeleteCrewSheet';
import { LeaveCrewSheet } from './LeaveCrewSheet';
import { ManageMemberSheet } from './ManageMemberSheet';

type OpenSheet = { kind: 'leave' | 'delete' } | { kind: 'member'; uid: string };

/** In join order, which keeps a row still under the thumb; the own member is last. */
function useMemberUids(): string[] {
  const ownUid = useAppStore('profile', (profile) => profile.uid);
  return useAppStore(
    'crew',
    useShallow(({ members }) =>
      Object.values(members)
        .sort(
          (first, second) =>
            Number(first.uid === ownUid) - Number(second.uid === ownUid) ||
            compareJoinOrder(first, second),
        )
        .map((member) => member.uid),
    ),
  );
}

/** The list is empty only before the first sync, when the cache was lost. */
function EmptyMemberList(): ReactElement {
  const { t } = useTranslation('crew');
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  return (
    <View style={styles.emptyList}>
      {isOffline ? (
        <OfflineNote body={t('members.offline')} />
      ) : (
        <LoadingState label={t('members.loading')} />
      )}
    </View>
  );
}

export function CrewScreen(): ReactElement {
  const { t } = useTranslation(['crew', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const memberUids = useMemberUids();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openMemberSheet = useCallback((uid: string) => setSheet({ kind: 'member', uid }), []);

  return (
    <Screen
      title={t('title')}
      onBack={goBack}
      isScrollable={false}
      action={
        <IconButton
          icon={settingIcon}
          label={t('common:settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <FlashList
        data={memberUids}
        keyExtractor={(uid) => uid}
        renderItem={({ item: uid }) => <CrewMemberRow uid={uid} onManage={openMemberSheet} />}
        // Anchoring to a row would scroll the header away when a member joins above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={CrewHeader}
        ListEmptyComponent={EmptyMemberList}
        ListFooterComponent={
          <CrewFooter
            onLeave={() => setSheet({ kind: 'leave' })}
            onDelete={() => setSheet({ kind: 'delete' })}
          />
        }
      />
      {sheet?.kind === 'member' && <ManageMemberSheet uid={sheet.uid} onClose={closeSheet} />}
      {sheet?.kind === 'leave' && <LeaveCrewSheet onClose={closeSheet} />}
      {sheet?.kind === 'delete' && <DeleteCrewSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyList: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xl },
});
