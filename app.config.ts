// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseSettings } from './config/appSettings';
import { createAppConfig } from './config/createAppConfig';
import { releaseSettingsSchema } from './config/releaseSettings';

export default function getAppConfig(): ExpoConfig {
  // Tools such as `expo install` and `eas init` read this file too, and need no settings.
  const isReleaseBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  if (isReleaseBuild) parseSettings(releaseSettingsSchema, process.env);

  return {
    ...createAppConfig({
      name: 'Thataway',
      identifier: process.env.APP_IDENTIFIER,
      linkOrigin: process.env.EXPO_PUBLIC_LINK_ORIGIN,
      assetDirectory: './assets',
    }),
    experiments: { typedRoutes: true },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  };
}
