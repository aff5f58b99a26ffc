import angleRightIcon from '@iconify-icons/uil/angle-right';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

/** At the default text size. Larger text gets proportionally more lines. */
const TITLE_LINE_COUNT = 2;

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleTone?: Tone;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row with `onPress`; pass null for none. It holds no control. */
  trailing?: ReactNode;
  hasDivider?: boolean;
  onPress?(): void;
  /** Replaces the row's text for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'secondary',
  leading,
  onPress,
  trailing = onPress && <Icon icon={angleRightIcon} size={sizes.iconLarge} />,
  hasDivider = false,
  'aria-label': ariaLabel,
  style,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rowStyle = [
    styles.row,
    hasDivider && { borderBottomColor: colors.divider, borderBottomWidth: sizes.border },
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={titleTone}
          numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="subline" tone={subtitleTone} isTabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable aria-label={ariaLabel} haptic="selection" onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={ariaLabel} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
