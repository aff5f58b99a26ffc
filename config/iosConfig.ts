import type { ExpoConfig } from 'expo/config';

type IosConfig = NonNullable<ExpoConfig['ios']>;

/** The reason codes that React Native and the Expo modules declare. Apple reads only the app's. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Names and positions are listed although the server receives only their ciphertext. */
const COLLECTED_DATA_TYPES = ['Name', 'PreciseLocation', 'SearchHistory', 'UserID'];

const privacyManifests: IosConfig['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

export function createIosConfig(identifier: string, linkHost: string | undefined): IosConfig {
  return {
    bundleIdentifier: identifier,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    // The app brings its own XChaCha20-Poly1305; only encryption that iOS provides is exempt.
    config: { usesNonExemptEncryption: true },
    infoPlist: {
      ITSEncryptionExportComplianceCode: process.env.APPLE_EXPORT_COMPLIANCE_CODE || undefined,
      NSBluetoothAlwaysUsageDescription:
        'Thataway uses Bluetooth so you and your crew can find each other when you’re close.',
      NSNearbyInteractionUsageDescription:
        'Thataway shows the exact distance and direction to a friend nearby.',
    },
    privacyManifests,
  };
}
