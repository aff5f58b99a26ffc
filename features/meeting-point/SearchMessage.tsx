import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useAnnouncement } from '@/components/ui';
import { spacing } from '@/theme';

interface SearchMessageProps {
  title: string;
  body: string;
  children?: ReactNode;
}

/** Stands in for results. It is short enough to stay visible above the keyboard. */
export function SearchMessage({ title, body, children }: SearchMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <View style={styles.texts}>
        <Text variant="bar">{title}</Text>
        <Text variant="subline" tone="secondary">
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md, paddingVertical: spacing.lg },
  texts: { gap: spacing.xs },
});
