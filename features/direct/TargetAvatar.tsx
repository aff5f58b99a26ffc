import bookmarkIcon from '@iconify-icons/uil/bookmark';
import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { getMemberColor, radii, useTheme } from '@/theme';

import type { DirectTarget } from './directState';

const ICON_RATIO = 0.55;

export function useTargetColor(target: DirectTarget): string {
  const { colors } = useTheme();
  return target.kind === 'member' ? getMemberColor(target.summary.colorIndex).fill : colors.accent;
}

interface TargetAvatarProps {
  target: DirectTarget;
  size: number;
}

export function TargetAvatar({ target, size }: TargetAvatarProps): ReactElement {
  const color = useTargetColor(target);
  if (target.kind === 'member') {
    return <MemberAvatar member={target.summary} size={size} />;
  }
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon
        icon={target.kind === 'spot' ? bookmarkIcon : mapMarkerIcon}
        size={size * ICON_RATIO}
        tone="onAccent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
