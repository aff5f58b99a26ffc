import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandArrow, Screen, Text } from '@/components/ui';
import { sizes, spacing, ThemeProvider } from '@/theme';

const ARROW_ROTATION_DEG = 38;

/** Follows the splash screen while the saved session loads. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider scheme="dark">
      <Screen isScrollable={false} contentStyle={styles.content}>
        <BrandArrow size={sizes.brandMark} rotationDeg={ARROW_ROTATION_DEG} />
        <Text role="heading" variant="title" tone="accent">
          {t('appName')}
        </Text>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
