import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';

interface SheetSectionProps {
  title: string;
  children: ReactNode;
}

export function SheetSection({ title, children }: SheetSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xl } });
