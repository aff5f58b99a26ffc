import checkIcon from '@iconify-icons/uil/check-circle';
import infoIcon from '@iconify-icons/uil/info-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppInfo } from '@/adapters';
import { Avatar, Banner, Button, ErrorBanner, Headline, Screen, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useGoBack } from '@/features/shared/useGoBack';
import { sizes, spacing, useTheme } from '@/theme';

import { SettingsSection } from './SettingsSection';

const STEPS = ['open', 'allow', 'precise'] as const;

interface BackgroundSharingViewProps {
  platform: AppInfo['platform'];
  isAllowed: boolean;
}

export function BackgroundSharingView({
  platform,
  isAllowed,
}: BackgroundSharingViewProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'background' });
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { device, permissions } = useServices();
  const request = useAsyncAction(() => permissions.requestBackgroundPermission());
  const batterySettings = useAsyncAction(() => device.systemSettings.openBatterySettings());

  const footer = !isAllowed && (
    <>
      <ErrorBanner error={request.error} />
      <Button label={t('allow')} isLoading={request.isPending} onPress={request.run} />
    </>
  );

  return (
    <Screen title={t('title')} onBack={goBack} footer={footer}>
      <Headline title={t('headline')} body={t('body')} />
      {isAllowed ? (
        <Banner tint="accentSoft" icon={checkIcon} title={t('onTitle')} />
      ) : (
        <>
          <Banner icon={infoIcon} title={t('offTitle')} />
          <SettingsSection heading={t('stepsHeading')}>
            {STEPS.map((step, index) => (
              <View key={step} style={styles.step}>
                <Avatar initials={`${index + 1}`} color={colors.accent} size={sizes.avatarSmall} />
                <Text style={styles.stepText}>{t(`steps.${platform}.${step}`)}</Text>
              </View>
            ))}
          </SettingsSection>
        </>
      )}
      <SettingsSection heading={t('battery.heading')}>
        <View style={styles.paragraph}>
          <Text>{t(`battery.${platform}`)}</Text>
          <ErrorBanner error={batterySettings.error} />
          {platform === 'android' && (
            <Button
              isSmall
              variant="secondary"
              label={t('battery.action')}
              isLoading={batterySettings.isPending}
              onPress={batterySettings.run}
            />
          )}
        </View>
      </SettingsSection>
      <SettingsSection heading={t('limits.heading')}>
        <Text style={styles.paragraph}>{t('limits.body')}</Text>
      </SettingsSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stepText: { flex: 1 },
  paragraph: { gap: spacing.md, paddingVertical: spacing.md },
});
