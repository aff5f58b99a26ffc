import brightnessIcon from '@iconify-icons/uil/brightness';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { getMemberColor, radii, sizes, spacing } from '@/theme';

import type { DirectTarget } from './directState';

export function LightControls({ target }: { target: DirectTarget }): ReactElement {
  const { t } = useTranslation(['direct', 'common']);
  const router = useRouter();
  const color = target.kind === 'member' ? getMemberColor(target.summary.colorIndex) : null;

  return (
    <View style={styles.controls}>
      {color && (
        <View style={styles.hint}>
          <View style={[styles.swatch, { backgroundColor: color.fill }]} />
          <Text variant="subline" tone="secondary" style={styles.hintText}>
            {t('lookForColor', { color: t(`common:colors.${color.name}`) })}
          </Text>
        </View>
      )}
      <Chip
        icon={brightnessIcon}
        label={t('light.open')}
        onPress={() => router.navigate('/light')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The proportions of a phone.
  swatch: { width: sizes.indicator, height: sizes.iconSmall, borderRadius: radii.badge / 3 },
  hintText: { flexShrink: 1 },
});
