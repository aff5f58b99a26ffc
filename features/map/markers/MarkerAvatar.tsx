import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { shadows, useTheme } from '@/theme';

import { MARKER_BORDER_WIDTH, MARKER_HEAD_SIZE } from '../layout/markerMetrics';

export function MarkerAvatar({
  size = MARKER_HEAD_SIZE,
  style,
  ...avatarProps
}: ComponentProps<typeof MemberAvatar>): ReactElement {
  const borderColor = useTheme().colors.markerBorder;
  return (
    <MemberAvatar {...avatarProps} size={size} style={[styles.avatar, { borderColor }, style]} />
  );
}

const styles = StyleSheet.create({
  avatar: { borderWidth: MARKER_BORDER_WIDTH, boxShadow: shadows.floating },
});
