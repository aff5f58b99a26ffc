import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Avatar } from '@/components/ui';
import { getInitials } from '@/lib/initials';
import type { Member } from '@/lib/model';
import { getMemberColor, useTheme } from '@/theme';

const UNKNOWN_INITIALS = '?';

interface MemberAvatarProps {
  member: Pick<Member, 'displayName' | 'colorIndex'>;
  size?: number;
  /** Replaces the member's colour with grey. */
  isStale?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MemberAvatar({ member, size, isStale, style }: MemberAvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Avatar
      initials={member.displayName === null ? UNKNOWN_INITIALS : getInitials(member.displayName)}
      color={isStale ? colors.avatarStale : getMemberColor(member.colorIndex).fill}
      size={size}
      style={style}
    />
  );
}
