import type { LaunchOptions } from '@playwright/test';

import { requireExecutable } from './prerequisites';

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: requireExecutable('chromium'),
    args: [
      // Without a GPU, emulating one costs more than drawing in software.
      '--disable-gpu',
      // After a failed request the Firestore SDK pings a Google host. These keep it on loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}
