import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberSummary } from '@/features/shared/useMemberSummary';

import type { Placement } from '../layout/markerLayout';
import { useGuidance } from '../useGuidance';
import { LabeledMarker } from './LabeledMarker';
import { MarkerAvatar } from './MarkerAvatar';

interface MemberMarkerProps extends Placement {
  uid: string;
}

export const MemberMarker = memo(function MemberMarker({
  uid,
  ...placement
}: MemberMarkerProps): ReactElement | null {
  const { t } = useTranslation('map');
  const summary = useMemberSummary(uid);
  const { name, position, lastSeen, tone, textTone } = summary;
  const caption = summary.state === 'paused' ? t('pausedCaption') : summary.status;
  const { spokenLabel } = useGuidance(name, position, [caption, lastSeen]);
  if (lastSeen === null) return null;

  return (
    <LabeledMarker
      testID={`member-marker-${uid}`}
      aria-label={spokenLabel}
      placement={placement}
      caption={caption}
      label={lastSeen}
      tone={tone === 'fresh' ? 'primary' : textTone}
      onPress={() => router.navigate(`/direct/member/${uid}`)}
    >
      <MarkerAvatar member={summary} isStale={summary.isAvatarStale} />
    </LabeledMarker>
  );
});
