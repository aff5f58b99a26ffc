import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, SectionLabel, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { useIsNarrowLayout } from '@/features/shared/useIsNarrowLayout';
import { useMemberName } from '@/features/shared/useMemberName';
import { SIGNAL_LEVEL_BY_BAND, type NearbyMember, type ProximityBand } from '@/stores/radarStore';
import { radii, sizes, spacing, useTheme } from '@/theme';

const BAR_LEVELS = [1, 2, 3];

function SignalBars({ band }: { band: ProximityBand }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_LEVELS.map((level) => {
        const height = sizes.signalBar * (level + 1);
        const isLit = level <= SIGNAL_LEVEL_BY_BAND[band];
        const backgroundColor = isLit ? colors.accent : colors.outline;
        return <View key={level} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

interface NearbyRowProps extends NearbyMember {
  isTarget: boolean;
  hasDivider: boolean;
  onChoose(uid: string): void;
}

function NearbyRow(props: NearbyRowProps): ReactElement | null {
  const { uid, band, isTarget, hasDivider, onChoose } = props;
  const { t } = useTranslation('radar');
  const { colors } = useTheme();
  const member = useAppStore('crew', ({ members }) => members[uid]);
  const name = useMemberName(uid);
  const isNarrow = useIsNarrowLayout();
  if (!member || name === null) return null;

  const bandLabel = t(`band.${band}`);
  return (
    <ListRow
      title={name}
      subtitle={isTarget && isNarrow ? t('list.targetSubtitle', { band: bandLabel }) : bandLabel}
      aria-label={t(isTarget ? 'list.targetRow' : 'list.row', { name, band: bandLabel })}
      leading={<MemberAvatar member={member} />}
      trailing={
        <View style={styles.trailing}>
          {isTarget && !isNarrow && <Badge label={t('list.targetBadge')} tint="accentSoft" />}
          <SignalBars band={band} />
        </View>
      }
      hasDivider={hasDivider}
      onPress={() => onChoose(uid)}
      style={isTarget && [styles.targetRow, { backgroundColor: colors.card }]}
    />
  );
}

export function NearbyList({ onChoose }: Pick<NearbyRowProps, 'onChoose'>): ReactElement | null {
  const { t } = useTranslation('radar');
  const nearbyMembers = useAppStore('radar', (radar) => radar.nearbyMembers);
  const targetUid = useAppStore('radar', (radar) => radar.targetUid);
  if (nearbyMembers.length === 0) return null;

  return (
    <View>
      <SectionLabel style={styles.heading}>
        {t('list.heading', { count: nearbyMembers.length })}
      </SectionLabel>
      {nearbyMembers.map(({ uid, band }, index) => {
        const nextUid = nearbyMembers[index + 1]?.uid;
        return (
          <NearbyRow
            key={uid}
            uid={uid}
            band={band}
            isTarget={uid === targetUid}
            hasDivider={nextUid !== undefined && uid !== targetUid && nextUid !== targetUid}
            onChoose={onChoose}
          />
        );
      })}
      <Text variant="subline" tone="secondary" align="center">
        {t('list.footnote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  targetRow: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { width: sizes.signalBar, borderRadius: radii.pill },
});
