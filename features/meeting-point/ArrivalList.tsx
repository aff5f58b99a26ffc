import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SectionLabel, Text } from '@/components/ui';
import { useAppStore } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { formatElapsedTime, joinLabels } from '@/features/shared/memberSummary';
import { useArrivedUids } from '@/features/shared/useArrivedUids';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { sizes, spacing } from '@/theme';

function ArrivalRow({ uid }: { uid: string }): ReactElement | null {
  const { t } = useTranslation(['common', 'map']);
  const member = useMemberSummary(uid);
  const { name, isOwn } = member;
  const pendingArrival = useAppStore('crew', (crew) => (isOwn ? crew.pendingArrival : null));
  const arrival = useAppStore('crew', (crew) => pendingArrival ?? crew.arrivals[uid]);
  const labelNowMs = useAppStore('time', (time) => time.labelNowMs);
  if (!arrival) return null;

  return (
    <ListRow
      title={isOwn ? t('member.you', { name }) : name}
      subtitle={joinLabels([
        formatElapsedTime(t, labelNowMs - arrival.atMs),
        pendingArrival && t('map:member.arrivalPending'),
      ])}
      leading={<MemberAvatar member={member} size={sizes.avatarMarker} />}
      style={{ paddingVertical: spacing.sm }}
    />
  );
}

export function ArrivalList(): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const arrivedUids = useArrivedUids();
  const memberCount = useAppStore('crew', (crew) => Object.keys(crew.members).length);

  if (arrivedUids.length === 0) {
    return (
      <Text variant="subline" tone="secondary">
        {t('overview.noArrivals')}
      </Text>
    );
  }
  return (
    <View>
      <SectionLabel>
        {t('overview.arrivals', { count: arrivedUids.length, memberCount })}
      </SectionLabel>
      {arrivedUids.map((uid) => (
        <ArrivalRow key={uid} uid={uid} />
      ))}
    </View>
  );
}
