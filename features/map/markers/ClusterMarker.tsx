import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/contexts/ServicesContext';
import { sizes, spacing } from '@/theme';

import type { Placement } from '../layout/markerLayout';
import { useGuidance } from '../useGuidance';
import { LabeledMarker } from './LabeledMarker';
import { MarkerAvatar } from './MarkerAvatar';

const MAX_AVATAR_COUNT = 2;

interface ClusterMarkerProps extends Placement {
  uids: string[];
  onPress(uids: string[]): void;
}

function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  return shallow(previous.uids, next.uids) && shallow(previous, { ...next, uids: previous.uids });
}

/** Stands for several neighbours in a large crew. */
export const ClusterMarker = memo(function ClusterMarker({
  uids,
  onPress,
  ...placement
}: ClusterMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const shownMembers = useAppStore(
    'crew',
    useShallow(({ members }) =>
      uids.slice(0, MAX_AVATAR_COUNT).flatMap((uid) => members[uid] ?? []),
    ),
  );
  const label = t('cluster.label', { count: uids.length });
  const { spokenLabel } = useGuidance(label, placement);

  return (
    <LabeledMarker
      aria-label={spokenLabel}
      placement={placement}
      label={label}
      onPress={() => onPress(uids)}
    >
      {shownMembers.map((member) => (
        <MarkerAvatar
          key={member.uid}
          member={member}
          size={sizes.avatarMarker}
          style={styles.avatar}
        />
      ))}
    </LabeledMarker>
  );
}, arePropsEqual);

const styles = StyleSheet.create({ avatar: { marginHorizontal: -spacing.xs } });
