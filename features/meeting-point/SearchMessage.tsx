import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, useAnnouncement, type IconSource } from '@/components/ui';
import { spacing } from '@/theme';

interface SearchMessageProps {
  icon: IconSource;
  title: string;
  body: string;
  children?: ReactNode;
}

/** Stands in for results. It is short enough to stay visible above the keyboard. */
export function SearchMessage({ icon, title, body, children }: SearchMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="subline" tone="secondary">
            {body}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
