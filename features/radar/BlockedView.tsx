import bluetoothIcon from '@iconify-icons/uil/bluetooth-b';
import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import lockIcon from '@iconify-icons/uil/lock';
import pauseIcon from '@iconify-icons/uil/pause-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorBanner,
  Headline,
  Icon,
  Screen,
  useAnnouncement,
  type IconSource,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useGoBack } from '@/features/shared/useGoBack';
import { spacing } from '@/theme';

import { LightButton } from './RadarActions';
import { RadarDial, useDialSizes } from './RadarDial';
import type { BlockedReason } from './radarViewState';

const ICONS: Record<BlockedReason, IconSource> = {
  paused: pauseIcon,
  'permission-needed': bluetoothIcon,
  'permission-denied': lockIcon,
  'permission-blocked': lockIcon,
  'bluetooth-off': bluetoothIcon,
  'scan-failed': exclamationIcon,
  unsupported: exclamationIcon,
};

/** Says why Radar cannot run, and offers the step that resolves it. */
export function BlockedView({ reason }: { reason: BlockedReason }): ReactElement {
  const { t } = useTranslation('radar');
  const { device, radar, sharing } = useServices();
  const goBack = useGoBack();
  const { contentSize } = useDialSizes();
  const resolution = useAsyncAction(() => {
    if (reason === 'paused') return sharing.resumeSharing();
    if (reason === 'bluetooth-off' || reason === 'scan-failed') {
      return device.systemSettings.openBluetoothSettings();
    }
    return radar.requestPermission();
  });
  const title = t(`blocked.${reason}.title`);
  const isExplanation = reason === 'permission-needed';
  useAnnouncement(title);

  const footer = (
    <>
      <ErrorBanner error={resolution.error} />
      {reason !== 'unsupported' && (
        <Button
          label={t(`blocked.${reason}.action`)}
          isLoading={resolution.isPending}
          onPress={resolution.run}
        />
      )}
      <LightButton variant={reason === 'unsupported' ? 'primary' : 'ghost'} />
    </>
  );

  return (
    <Screen title={t('title')} onBack={goBack} footer={footer}>
      <View style={styles.message}>
        <RadarDial litRingCount={isExplanation ? 3 : 0}>
          <Icon icon={ICONS[reason]} size={contentSize} tone={isExplanation ? 'accent' : 'amber'} />
        </RadarDial>
        <Headline
          title={title}
          body={t(`blocked.${reason}.body`, { platform: device.appInfo.platform })}
          align="center"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
