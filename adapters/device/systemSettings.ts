import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/adapters';

/** iOS lets an app open only its own page of Settings. */
function openSettingsPage(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openLocationServicesSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
  openBatterySettings: () =>
    openSettingsPage('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
};
