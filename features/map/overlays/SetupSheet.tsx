import bellIcon from '@iconify-icons/uil/bell';
import bluetoothIcon from '@iconify-icons/uil/bluetooth-b';
import checkIcon from '@iconify-icons/uil/check';
import phoneIcon from '@iconify-icons/uil/mobile-android';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ErrorBanner, IconTile, Sheet, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import { sizes, spacing, useTheme } from '@/theme';

import { SharingTimerOptions } from './SharingTimerOptions';
import { useSetupPermissions, type SetupStep } from './useSetupPermissions';

const STEP_ICONS = { background: phoneIcon, notifications: bellIcon, bluetooth: bluetoothIcon };

interface PermissionStepProps {
  step: SetupStep;
  requestPermission(): Promise<void>;
}

function PermissionStep({ step, requestPermission }: PermissionStepProps): ReactElement {
  const { t } = useTranslation('map');
  const status = useSetupPermissions()[step];
  const borderBottomColor = useTheme().colors.divider;
  const isLargeText = useIsLargeText();
  const request = useAsyncAction(requestPermission);
  const title = t(`setup.${step}.title`);
  const isGranted = status === 'granted';
  const actionKey = status === 'blocked' ? 'setup.openSettings' : 'setup.allow';

  return (
    <View style={[styles.step, { borderBottomColor }]}>
      <View style={styles.stepHeader}>
        {!isLargeText && (
          <IconTile
            icon={isGranted ? checkIcon : STEP_ICONS[step]}
            tint={isGranted ? 'accentSoft' : 'neutral'}
          />
        )}
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {isGranted ? (
          <Badge label={t('setup.granted')} />
        ) : (
          <Button
            isSmall
            label={t(actionKey)}
            aria-label={t(`${actionKey}Label`, { title })}
            isLoading={request.isPending}
            onPress={request.run}
          />
        )}
      </View>
      <Text variant="subline" tone="secondary">
        {t(`setup.${step}.body`)}
      </Text>
      <ErrorBanner error={request.error} />
    </View>
  );
}

export function SetupSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { account, permissions, radar } = useServices();
  const isPaused = useAppStore('profile', (profile) => profile.sharingPaused);

  function finishSetup(): void {
    account.dismissSetupCard();
    onClose();
  }

  return (
    <Sheet isOpen title={t('setup.title')} body={t('setup.body')} onClose={onClose}>
      <PermissionStep
        step="background"
        requestPermission={permissions.requestBackgroundPermission}
      />
      <PermissionStep
        step="notifications"
        requestPermission={permissions.requestNotificationPermission}
      />
      <PermissionStep step="bluetooth" requestPermission={radar.requestPermission} />
      {!isPaused && <SharingTimerOptions />}
      <Button variant="inverse" label={t('common:done')} onPress={finishSetup} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm, paddingBottom: spacing.lg, borderBottomWidth: sizes.border },
  stepHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
