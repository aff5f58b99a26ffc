import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, sizes, spacing, useTheme } from '@/theme';

const TITLE_WIDTHS = ['62%', '48%', '70%'] as const;

export function SearchSkeleton(): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const fill = { backgroundColor: useTheme().colors.field };

  return (
    <View aria-busy>
      <Text variant="label" tone="secondary" style={styles.label}>
        {t('search.loading')}
      </Text>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.detail, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radii.pill },
  detail: { width: '36%' },
});
