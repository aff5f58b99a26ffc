import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { buildAppleAssociation } from '@/functions/src/linkPage/appAssociations';

const LINK_HOST = 'links.test';
const linkPageSettings = parseEnv(readFileSync('functions/.env.demo-thataway', 'utf8'));

/** Runs every config plugin, as a prebuild does, and returns the resulting configuration. */
function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...environment,
      },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig({ EXPO_PUBLIC_LINK_ORIGIN: `https://${LINK_HOST}` });
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test.each([{ EAS_BUILD: 'true' }, { NODE_ENV: 'production' }])(
  'a build with %j fails with the name of a missing setting',
  (environment) => {
    expect(() => introspectConfig(environment)).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
  },
);

test('the default identifiers are those that the emulated link page associates', () => {
  expect(linkPageSettings.APPLE_APP_ID).toBe(`DEMOTEAMID.${config.ios.bundleIdentifier}`);
  expect(linkPageSettings.ANDROID_PACKAGE_NAME).toBe(config.android.package);
});

describe('iOS', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('has these permission texts and no others', () => {
    expect([...usageKeys].sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      // A build phase of expo-dev-launcher removes this one from every build but Debug.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSNearbyInteractionUsageDescription',
    ]);
  });

  test("keeps no plugin's default permission text", () => {
    expect(usageKeys.filter((key) => infoPlist[key].includes('$(PRODUCT_NAME)'))).toEqual([]);
  });

  test('runs in the background only for location', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has only the entitlement for universal links', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': [`applinks:${LINK_HOST}`],
    });
  });

  test('opens thataway:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('thataway');
  });

  test('declares its own encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(true);
  });

  test('declares that it does not track', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  const [application] = manifest.application;
  const intentFilters = application.activity[0]['intent-filter'];

  test('requests these permissions and no others', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'UWB_RANGING',
      'VIBRATE',
    ]);
  });

  test('allows no backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('opens thataway:// links', () => {
    const schemes = intentFilters.flatMap(({ data = [] }) => data).map(({ $ }) => $);
    expect(schemes).toContainEqual({ 'android:scheme': 'thataway' });
  });

  test('verifies app links for the paths that iOS associates', () => {
    const { components } = buildAppleAssociation(linkPageSettings).applinks.details[0];
    const verifiedFilter = intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true');
    expect(verifiedFilter.data.map(({ $ }) => $)).toEqual(
      components.map((component) => ({
        'android:scheme': 'https',
        'android:host': LINK_HOST,
        'android:path': component['/'],
      })),
    );
  });
});
