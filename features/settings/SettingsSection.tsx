import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';

interface SettingsSectionProps {
  heading?: string;
  /** Rows, which bring their own vertical padding. */
  children: ReactNode;
}

export function SettingsSection({ heading, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {heading ? <SectionLabel style={styles.heading}>{heading}</SectionLabel> : null}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { marginTop: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
