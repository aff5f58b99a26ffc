import bellIcon from '@iconify-icons/uil/bell';
import bluetoothIcon from '@iconify-icons/uil/bluetooth-b';
import locationIcon from '@iconify-icons/uil/location-point';
import phoneIcon from '@iconify-icons/uil/mobile-android';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { getLocationAccess, isLocationProblem } from '@/features/shared/sharingMode';

import { PermissionRow } from './PermissionRow';
import { SettingsSection } from './SettingsSection';
import { useIsBackgroundAllowed } from './useIsBackgroundAllowed';

function LocationRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { device, permissions } = useServices();
  const access = useAppStore('device', (state) => getLocationAccess(state.locationPermission));
  const isWorking = !isLocationProblem(access);

  return (
    <PermissionRow
      hasDivider
      icon={locationIcon}
      title={t('location.title')}
      status={t(`location.${access}.status`)}
      isWorking={isWorking}
      action={{
        label: t(`location.${access}.action`),
        run: () =>
          isWorking
            ? device.systemSettings.openAppSettings()
            : permissions.requestLocationPermission(),
      }}
    />
  );
}

function BackgroundRow(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const isAllowed = useIsBackgroundAllowed();

  return (
    <ListRow
      hasDivider
      leading={<IconTile icon={phoneIcon} tint={isAllowed ? 'accentSoft' : 'amber'} />}
      title={t('background.title')}
      subtitle={t(isAllowed ? 'background.on' : 'background.off')}
      onPress={() => router.navigate('/settings/background')}
    />
  );
}

function NotificationsRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, permissions } = useServices();
  const permission = useAppStore('device', (state) => state.notificationPermission);
  const isGranted = permission === 'granted';
  const canPrompt = !isGranted && permission !== 'blocked';

  return (
    <PermissionRow
      hasDivider
      icon={bellIcon}
      title={t('notifications.title')}
      status={t(isGranted ? 'notifications.granted' : 'notifications.notGranted')}
      isWorking={isGranted}
      action={
        canPrompt
          ? {
              label: t('notifications.allow'),
              run: () => permissions.requestNotificationPermission(),
            }
          : { label: t('common:openSettings'), run: () => device.systemSettings.openAppSettings() }
      }
    />
  );
}

function BluetoothRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, radar } = useServices();
  const permission = useAppStore('radar', (state) => state.bluetoothPermission);
  const power = useAppStore('radar', (state) => state.bluetoothPower);
  const rowProps = { icon: bluetoothIcon, title: t('bluetooth.title'), isWorking: false };

  if (permission !== 'granted') {
    const label = t(permission === 'blocked' ? 'common:openSettings' : 'bluetooth.allow');
    const action = { label, run: () => radar.requestPermission() };
    return <PermissionRow {...rowProps} status={t('bluetooth.notGranted')} action={action} />;
  }
  if (power === 'unsupported') {
    return <PermissionRow {...rowProps} status={t('bluetooth.unsupported')} />;
  }
  if (power === 'off') {
    const label = t('bluetooth.turnOn');
    const action = { label, run: () => device.systemSettings.openBluetoothSettings() };
    return <PermissionRow {...rowProps} status={t('bluetooth.poweredOff')} action={action} />;
  }
  const label = t('common:openSettings');
  const action = { label, run: () => device.systemSettings.openAppSettings() };
  return <PermissionRow {...rowProps} isWorking status={t('bluetooth.granted')} action={action} />;
}

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection heading={t('sections.permissions')}>
      <LocationRow />
      <BackgroundRow />
      <NotificationsRow />
      <BluetoothRow />
    </SettingsSection>
  );
}
