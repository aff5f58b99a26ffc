import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, useAnnouncement, useTint, type IconSource, type Tint } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';

export interface TagProps {
  label: string;
  icon: IconSource;
  tint: Tint;
  /** Spoken when the tag appears. It holds no value that ticks. */
  announcement?: string;
}

export function Tag({ label, icon, tint, announcement }: TagProps): ReactElement {
  const { backgroundColor, tone } = useTint(tint);
  useAnnouncement(announcement);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon icon={icon} size={sizes.iconSmall} tone={tone} />
      <Text variant="captionStrong" tone={tone} isTabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.banner,
  },
  label: { flexShrink: 1 },
});
