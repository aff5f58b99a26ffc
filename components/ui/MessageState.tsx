import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Headline } from './Headline';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface MessageStateProps {
  icon: IconSource;
  tint?: Tint;
  title: string;
  body?: string;
  /** Shown under the body. A screen's main buttons belong in the `footer` of its `Screen`. */
  children?: ReactNode;
}

/** An empty, blocked or failed state, centred in the space that it is given. */
export function MessageState({
  icon,
  tint = 'accentSoft',
  title,
  body,
  children,
}: MessageStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tint={tint} isLarge />
      <Headline title={title} body={body} align="center" />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accentText} />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
