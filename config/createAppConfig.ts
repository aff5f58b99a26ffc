import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { colorsByScheme } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { createAndroidConfig } from './androidConfig';
import { createIosConfig } from './iosConfig';
import { withoutUnusedIosEntries } from './withoutUnusedIosEntries';

/** Matches functions/.env.demo-thataway. A release build refuses it. */
const DEMO_IDENTIFIER = 'com.example.thataway';
const BRAND_BACKGROUND = colorsByScheme.dark.background;

interface AppConfigOptions {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  identifier: string | undefined;
  /** Without one, the app opens only `thataway://` links. */
  linkOrigin: string | undefined;
  /** The path of assets/ from the Expo project's root. */
  assetDirectory: string;
}

function listPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  const notificationIcon = `${assetDirectory}/notification-icon.png`;
  return [
    'expo-router',
    '@rnmapbox/maps',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: notificationIcon, color: colorsByScheme.light.accentText }],
    [
      'expo-camera',
      {
        cameraPermission: 'Thataway uses the camera to scan your crew’s invitation code.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Thataway shows your crew where you are and points you to them. Only your crew can see your location.',
        locationAlwaysAndWhenInUsePermission:
          'Your crew can still find you while your phone is in your pocket. Only they can see your location, and you can pause at any time.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: sizes.brandMark,
        backgroundColor: BRAND_BACKGROUND,
      },
    ],
  ];
}

/** The native configuration that the release and dev/phone share. */
export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const { name, linkOrigin, assetDirectory } = options;
  const identifier = options.identifier?.trim() || DEMO_IDENTIFIER;
  const linkHost = linkOrigin ? new URL(linkOrigin).host : undefined;

  return withoutUnusedIosEntries({
    name,
    slug: 'thataway',
    version,
    scheme: 'thataway',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BRAND_BACKGROUND,
    icon: `${assetDirectory}/icon.png`,
    ios: createIosConfig(identifier, linkHost),
    android: {
      ...createAndroidConfig(identifier, linkHost),
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: BRAND_BACKGROUND,
      },
    },
    plugins: listPlugins(assetDirectory),
  });
}
