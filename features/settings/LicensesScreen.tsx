import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, SectionLabel, Text } from '@/components/ui';
import { joinLabels } from '@/features/shared/memberSummary';
import { useGoBack } from '@/features/shared/useGoBack';
import { sizes, spacing, useTheme } from '@/theme';

import licenseIndex from './licenses.json';
import { SettingsSection } from './SettingsSection';

interface Credit {
  title: string;
  body: string;
}

/** One credit for each set of packages that share a licence and a copyright notice. */
const SOFTWARE_CREDITS: Credit[] = Object.entries<Record<string, string[]>>(licenseIndex).flatMap(
  ([license, namesByNotice]) =>
    Object.entries(namesByNotice).map(([notice, names]) => ({
      title: joinLabels([license, notice || null]),
      body: names.join(', '),
    })),
);

/** It takes focus, so that a keyboard can scroll to it. */
function CreditRow({ title, body, hasDivider }: Credit & { hasDivider: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      tabIndex={0}
      style={[styles.row, hasDivider && styles.divider, { borderTopColor: colors.divider }]}
    >
      <Text variant="sublineStrong">{title}</Text>
      <Text variant="subline" tone="secondary">
        {body}
      </Text>
    </View>
  );
}

function LicensesHeader(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'licenses' });
  return (
    <View style={styles.header}>
      <SettingsSection heading={t('creditsHeading')}>
        {Object.values(t('credits', { returnObjects: true })).map((credit, index) => (
          <CreditRow key={credit.title} {...credit} hasDivider={index > 0} />
        ))}
      </SettingsSection>
      <SectionLabel style={styles.softwareHeading}>{t('softwareHeading')}</SectionLabel>
      <Text variant="subline" tone="secondary">
        {t('softwareBody')}
      </Text>
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <Screen title={t('licenses.title')} onBack={goBack} isScrollable={false}>
      <FlashList
        data={SOFTWARE_CREDITS}
        renderItem={({ item }) => <CreditRow {...item} hasDivider />}
        ListHeaderComponent={LicensesHeader}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  softwareHeading: { marginTop: spacing.lg },
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  divider: { borderTopWidth: sizes.border },
});
