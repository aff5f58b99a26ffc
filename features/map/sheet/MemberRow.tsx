import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { joinLabels } from '@/features/shared/memberSummary';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { formatDistanceLabel } from '@/lib/distanceLabel';

import { isPoorFix } from '../poorFix';
import { useGuidance } from '../useGuidance';
import { DistanceArrow } from './DistanceArrow';

interface MemberRowProps {
  uid: string;
  /** Called just before Direct opens. */
  onOpen?(): void;
}

export const MemberRow = memo(function MemberRow({ uid, onOpen }: MemberRowProps): ReactElement {
  const { t } = useTranslation('map');
  const summary = useMemberSummary(uid);
  const { name, position, state, arrival } = summary;
  const isPaused = state === 'paused';

  const lastSeen = summary.isLastSeenInArrival ? null : summary.lastSeen;
  const details = [
    isPaused ? null : summary.status,
    isPaused || !position ? summary.statusLine : lastSeen,
    isPoorFix(position)
      ? t('member.accuracy', { distance: formatDistanceLabel(position.accuracyM) })
      : null,
  ];
  const lines = [joinLabels(details), summary.lowBattery, arrival];
  const { vector, spokenLabel } = useGuidance(name, position, lines);

  function openDirect(): void {
    onOpen?.();
    router.navigate(`/direct/member/${uid}`);
  }

  return (
    <View testID={`member-row-${uid}`}>
      <ListRow
        hasDivider
        aria-label={spokenLabel}
        leading={<MemberAvatar member={summary} isStale={summary.isAvatarStale} />}
        title={name}
        subtitle={lines.filter(Boolean).join('\n')}
        subtitleTone={summary.textTone}
        trailing={vector ? <DistanceArrow {...vector} /> : undefined}
        onPress={position ? openDirect : undefined}
      />
    </View>
  );
});
