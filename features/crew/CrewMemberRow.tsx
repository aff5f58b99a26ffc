import checkIcon from '@iconify-icons/uil/check';
import ellipsisIcon from '@iconify-icons/uil/ellipsis-h';
import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, IconButton, ListRow } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { joinLabels } from '@/features/shared/memberSummary';
import { isPublishingPosition } from '@/features/shared/sharingMode';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { useIsOrganizer } from '@/features/shared/useOwnMember';
import { useSharingMode } from '@/features/shared/useSharingMode';
import { radii, sizes, spacing, useTheme } from '@/theme';

function ArrivalMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: colors.accent, borderColor: colors.background }]}>
      <Icon icon={checkIcon} size={sizes.iconSmall} tone="onAccent" />
    </View>
  );
}

interface CrewMemberRowProps {
  uid: string;
  onManage(uid: string): void;
}

export const CrewMemberRow = memo(function CrewMemberRow({
  uid,
  onManage,
}: CrewMemberRowProps): ReactElement {
  const { t } = useTranslation(['crew', 'common', 'map']);
  const { colors } = useTheme();
  const router = useRouter();
  const summary = useMemberSummary(uid);
  const { name, isOwn, position, arrival } = summary;
  const role = useAppStore('crew', (crew) => crew.members[uid]?.role);
  const isManageable = useIsOrganizer() && !isOwn;
  const status = summary.state === 'paused' ? null : summary.status;
  const sharingMode = useSharingMode();
  const isOwnLocationOff = isOwn && sharingMode !== 'paused' && !isPublishingPosition(sharingMode);
  const statusLine = joinLabels([getStateText(), status, summary.lowBattery]);

  function getStateText(): string {
    if (isOwnLocationOff) return t('members.locationOff');
    return summary.isLastSeenInArrival
      ? t(`map:member.state.${summary.state}`)
      : summary.statusLine;
  }

  /** `undefined` keeps the row's chevron. */
  function renderTrailing(): ReactElement | null | undefined {
    if (isManageable) return null;
    return role === 'organizer' && !isOwn ? <Badge label={t('members.organizer')} /> : undefined;
  }

  return (
    <View testID={`crew-row-${uid}`} style={[styles.row, { borderBottomColor: colors.divider }]}>
      <ListRow
        leading={
          <View>
            <MemberAvatar member={summary} isStale={summary.isAvatarStale} />
            {arrival !== null && <ArrivalMark />}
          </View>
        }
        title={isOwn ? t('common:member.you', { name }) : name}
        subtitle={arrival === null ? statusLine : `${statusLine}\n${arrival}`}
        subtitleTone={summary.textTone}
        trailing={renderTrailing()}
        onPress={position ? () => router.navigate(`/direct/member/${uid}`) : undefined}
        style={styles.summary}
      />
      {isManageable && (
        <IconButton
          icon={ellipsisIcon}
          label={t('members.manage', { name })}
          variant="plain"
          onPress={() => onManage(uid)}
          style={styles.manageButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    borderBottomWidth: sizes.border,
  },
  summary: { flex: 1 },
  manageButton: { marginRight: -spacing.sm },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.focusRing,
  },
});
