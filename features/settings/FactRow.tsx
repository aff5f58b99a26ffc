import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconSource, type Tone } from '@/components/ui';
import { spacing } from '@/theme';

interface FactRowProps {
  icon: IconSource;
  tone?: Tone;
  text: string;
}

/** A list item with an icon as its bullet. It takes focus, so that a keyboard can scroll to it. */
export function FactRow({ icon, tone = 'secondary', text }: FactRowProps): ReactElement {
  return (
    <View accessible tabIndex={0} style={styles.row}>
      <Icon icon={icon} tone={tone} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
