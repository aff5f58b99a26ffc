import lockIcon from '@iconify-icons/uil/lock';
import locationArrowIcon from '@iconify-icons/uil/location-arrow';
import pauseIcon from '@iconify-icons/uil/pause';
import usersIcon from '@iconify-icons/uil/users-alt';
import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, Headline, IconTile, ListRow, Screen } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { spacing } from '@/theme';

const POINTS = [
  { key: 'crewOnly', icon: usersIcon },
  { key: 'encrypted', icon: lockIcon },
  { key: 'pause', icon: pauseIcon },
] as const;

/** Comes before the system's location prompt, and gives way to the Map once that is answered. */
export function LocationExplanationScreen(): ReactElement {
  const { t } = useTranslation(['join', 'common']);
  const { permissions } = useServices();
  const router = useRouter();
  const isCompact = useIsCompactWindow();
  const isDecided = useAppStore(
    'device',
    ({ locationPermission }) => locationPermission.foreground !== 'undetermined',
  );
  const request = useAsyncAction(() => permissions.requestLocationPermission());

  useEffect(() => {
    if (isDecided) router.dismissTo('/map');
  }, [isDecided, router]);

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button label={t('continue')} isLoading={request.isPending} onPress={request.run} />
      <Button label={t('common:notNow')} variant="ghost" onPress={() => router.dismissTo('/map')} />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={[styles.content, isCompact && styles.compactContent]}>
      {!isCompact && <IconTile icon={locationArrowIcon} tint="accent" isLarge />}
      <Headline title={t('location.title')} body={t('location.body')} />
      <View>
        {POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tint="accentSoft" />}
            title={t(`location.${key}.title`)}
            subtitle={t(`location.${key}.body`)}
            style={isCompact && styles.compactRow}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  compactContent: { gap: spacing.md },
  compactRow: { paddingVertical: spacing.sm },
});
