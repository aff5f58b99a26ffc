import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function Toast({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(text);

  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text variant="sublineStrong" tone="inverse" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.toast,
    boxShadow: shadows.floating,
  },
});
