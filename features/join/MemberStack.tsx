import userIcon from '@iconify-icons/uil/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { getMemberColor, radii, sizes, spacing, useTheme } from '@/theme';

const MAX_AVATAR_COUNT = 3;

/** Anonymous avatars: the members' names are not readable before admission. */
export function MemberStack({ memberCount }: { memberCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {Array.from({ length: Math.min(memberCount, MAX_AVATAR_COUNT) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.avatar,
            { backgroundColor: getMemberColor(index).fill, borderColor: colors.background },
          ]}
        >
          <Icon icon={userIcon} size={sizes.iconSmall} tone="onAccent" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingRight: spacing.sm },
  avatar: {
    width: sizes.avatarSmall,
    height: sizes.avatarSmall,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.focusRing,
  },
});
