import type { ExpoConfig } from 'expo/config';

type AndroidConfig = NonNullable<ExpoConfig['android']>;

/** Of invitation links and position links. */
const LINK_PATHS = ['/join', '/p'];

/** Those that no config plugin adds. */
const PERMISSIONS = [
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'POST_NOTIFICATIONS',
  // The location task schedules persisted jobs: without this, its first update crashes.
  'RECEIVE_BOOT_COMPLETED',
  'UWB_RANGING',
];

/** Added by the project template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
];

function createAppLinkFilters(host: string): AndroidConfig['intentFilters'] {
  return [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATHS.map((path) => ({ scheme: 'https', host, path })),
    },
  ];
}

export function createAndroidConfig(
  identifier: string,
  linkHost: string | undefined,
): AndroidConfig {
  return {
    package: identifier,
    // A restored profile and cache would be useless without the keys, which stay in the Keystore.
    allowBackup: false,
    permissions: PERMISSIONS.map((name) => `android.permission.${name}`),
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: linkHost ? createAppLinkFilters(linkHost) : undefined,
  };
}
