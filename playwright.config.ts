import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromiumOptions';
import { PREVIEW_PORT } from './dev/scripts/previewServers';

// `npm test` sets PREVIEW_URL. Without it, `npx playwright test` runs against `npm run dev`.
export default defineConfig({
  testDir: 'tests/acceptance',
  testMatch: '*.spec.ts',
  globalSetup: './tests/acceptance/support/warmUpFunctions.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 900 },
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
