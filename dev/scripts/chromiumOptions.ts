import type { LaunchOptions } from '@playwright/test';

import { requireExecutable } from './prerequisites';

const DISABLED_FEATURES = [
  // Each window would spend two CPU seconds on an address bar that nobody sees.
  'InitialWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, which turns off these background services.
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
];

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: requireExecutable('chromium'),
    args: [
      // Without a GPU, emulating one costs more than drawing in software.
      '--disable-gpu',
      // Tabs in one process share the compiled bundle.
      '--process-per-site',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // After a failed request the Firestore SDK pings a Google host. These keep it on loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}
