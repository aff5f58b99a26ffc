import type { LinkPageSettings } from './settings';

export function buildAppleAssociation({ APPLE_APP_ID }: LinkPageSettings): object | null {
  if (!APPLE_APP_ID) return null;
  const components = [{ '/': '/join' }, { '/': '/p' }];
  return { applinks: { details: [{ appIDs: [APPLE_APP_ID], components }] } };
}

export function buildAndroidAssociation(settings: LinkPageSettings): object | null {
  if (!settings.ANDROID_PACKAGE_NAME || !settings.ANDROID_CERT_FINGERPRINTS) return null;
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
