import type { Page } from '@playwright/test';

import { FIXTURE_PATH, type ColorScheme } from '@/dev/preview/gallery/galleryApi';

import { ScriptError } from './prerequisites';

const BUNDLE_TIMEOUT_MS = 300_000;

/** Loads the fixture page of the `baseURL`. Throws a `ScriptError` if it does not bundle or run. */
export async function openFixturePage(
  page: Page,
): Promise<{ fixtureNames: string[]; importErrors: string[] }> {
  // Metro's socket would reload the page in the middle of a run whenever a file is saved.
  await page.routeWebSocket(/./, () => {});
  const loadFailure = new Promise<never>((_resolve, reject) => {
    page.once('pageerror', (error) => reject(new ScriptError(error.message)));
    page.on('response', async (response) => {
      if (response.status() !== 500) return;
      reject(new ScriptError(`${response.url()} does not bundle: ${await response.text()}`));
    });
  });

  async function readCatalog(): ReturnType<typeof openFixturePage> {
    await page.goto(FIXTURE_PATH, { timeout: BUNDLE_TIMEOUT_MS });
    await page.waitForFunction(() => window.gallery, null, { timeout: BUNDLE_TIMEOUT_MS });
    return page.evaluate(() => ({
      fixtureNames: window.gallery?.fixtureNames ?? [],
      importErrors: window.gallery?.importErrors ?? [],
    }));
  }
  return Promise.race([readCatalog(), loadFailure]);
}

export async function showFixture(page: Page, name: string, scheme: ColorScheme): Promise<void> {
  await page.evaluate((request) => window.gallery?.showFixture(request.name, request.scheme), {
    name,
    scheme,
  });
}
