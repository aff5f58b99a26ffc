import pauseIcon from '@iconify-icons/uil/pause';
import playIcon from '@iconify-icons/uil/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, Sheet, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { isPublishingPosition } from '@/features/shared/sharingMode';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useSharingMode } from '@/features/shared/useSharingMode';
import { spacing } from '@/theme';

import { SharingTimerOptions } from './SharingTimerOptions';

export function SharingSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('map');
  const { permissions, sharing } = useServices();
  const mode = useSharingMode();
  const hasOwnFix = useAppStore('device', (device) => device.ownFix !== null);
  const isPaused = mode === 'paused';
  const isPublishing = isPublishingPosition(mode);

  const togglePause = useAsyncAction(async () => {
    await (isPaused ? sharing.resumeSharing() : sharing.pauseSharing());
    onClose();
  });
  const requestPermission = useAsyncAction(() =>
    mode === 'foreground-only'
      ? permissions.requestBackgroundPermission()
      : permissions.requestLocationPermission(),
  );

  return (
    <Sheet
      isOpen
      title={t(`sharing.${mode}.title`)}
      body={t(`sharing.${mode}.body`)}
      onClose={onClose}
    >
      {isPublishing && !hasOwnFix && <Text tone="amber">{t('sharing.waitingForFix')}</Text>}
      <ErrorBanner error={togglePause.error ?? requestPermission.error} />
      <View style={styles.buttons}>
        {mode !== 'sharing' && mode !== 'paused' && (
          <Button
            label={t(`sharing.${mode}.action`)}
            isLoading={requestPermission.isPending}
            onPress={requestPermission.run}
          />
        )}
        <Button
          label={t(isPaused ? 'sharing.resume' : 'sharing.pause')}
          icon={isPaused ? playIcon : pauseIcon}
          variant={isPaused ? 'primary' : 'inverse'}
          isLoading={togglePause.isPending}
          onPress={togglePause.run}
        />
      </View>
      <Text variant="subline" tone="secondary">
        {t('sharing.notificationNote')}
      </Text>
      {isPublishing && <SharingTimerOptions />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
