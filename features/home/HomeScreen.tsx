import infoIcon from '@iconify-icons/uil/info-circle';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Screen, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { NeedsInternetBanner } from '@/features/shared/NeedsInternetBanner';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { sizes, spacing, ThemeProvider } from '@/theme';

import { CrewIllustration } from './CrewIllustration';
import { SettingsButton } from './SettingsButton';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { membership } = useServices();
  const router = useRouter();
  const isCompact = useIsCompactWindow();
  const isOffline = useAppStore('connection', (connection) => connection.isOffline);
  const crewEndReason = useAppStore('profile', (profile) => profile.crewEndReason);

  const footer = (
    <>
      {isOffline && <NeedsInternetBanner />}
      <Button
        label={t('createCrew')}
        isDisabled={isOffline}
        onPress={() => router.navigate('/create')}
      />
      <Button
        label={t('joinCrew')}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => router.navigate('/scan')}
      />
    </>
  );

  return (
    <ThemeProvider scheme="dark">
      <Screen footer={footer} contentStyle={styles.content}>
        <View style={[styles.corner, !crewEndReason && styles.overlaidCorner]}>
          <SettingsButton />
        </View>
        {crewEndReason && (
          <Banner
            tint="neutral"
            icon={isCompact ? undefined : infoIcon}
            title={t(`crewEnd.${crewEndReason}.title`)}
            body={t(`crewEnd.${crewEndReason}.body`)}
            onDismiss={membership.dismissCrewEndReason}
          />
        )}
        <CrewIllustration />
        <View style={styles.pitch}>
          <Text variant="heading" tone="accent">
            {t('common:appName')}
          </Text>
          <Text role="heading" variant={isCompact ? 'title' : 'hero'}>
            {t('headline')}
          </Text>
          <Text tone="secondary">{t('subline')}</Text>
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  corner: { alignSelf: 'flex-end', marginRight: -spacing.sm, zIndex: 1 },
  overlaidCorner: { marginBottom: -sizes.touchTarget },
  pitch: { gap: spacing.sm },
});
