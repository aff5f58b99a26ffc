import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { getMemberColor, sizes, spacing } from '@/theme';

/** Names the colour that the member's "Light up my screen" shows. */
export function ColorHint({ colorIndex }: { colorIndex: number }): ReactElement {
  const { t } = useTranslation(['direct', 'common']);
  const { name, fill } = getMemberColor(colorIndex);
  return (
    <View style={styles.hint}>
      <View style={[styles.swatch, { backgroundColor: fill }]} />
      <Text variant="subline" tone="secondary" style={styles.text}>
        {t('lookForColor', { color: t(`common:colors.${name}`) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  // The proportions of a phone.
  swatch: { width: sizes.indicator, height: sizes.iconSmall, borderRadius: spacing.xxs },
  text: { flexShrink: 1 },
});
