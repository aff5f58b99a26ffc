import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, useTheme } from '@/theme';

import { Text } from './Text';

const INITIALS_SIZE_RATIO = 0.38;

interface AvatarProps {
  initials: string;
  color: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the row or marker that contains it carries the name. */
export function Avatar({ initials, color, size = sizes.avatar, style }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.round(size * INITIALS_SIZE_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: color, borderColor: colors.avatarOutline },
        style,
      ]}
    >
      <Text
        variant="bar"
        tone="onAccent"
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
