import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';

import { COLOR_SCHEMES, SCREEN_SIZES } from '@/dev/preview/gallery/galleryApi';

import { getChromiumOptions } from './chromiumOptions';
import { openFixturePage, showFixture } from './fixturePage';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './prerequisites';
import { servePreviewExport } from './previewServers';
import { runScript } from './runScript';

// npm run screenshots -- [name pattern] [--url <running preview>] [--scheme dark] [--width 320] [--scale 2]

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    scheme: { type: 'string' },
    width: { type: 'string' },
    scale: { type: 'string', default: '1' },
  },
});
const nameFilter = new RegExp(namePatterns.join('|'));
const schemes = COLOR_SCHEMES.filter((scheme) => scheme === (options.scheme ?? scheme));
const sizes = SCREEN_SIZES.filter(({ width }) => width === Number(options.width ?? width));

function removeStackTrace(text: string): string {
  return text.replace(/\n\s+at .*/gs, '');
}

/** Writes one image per colour scheme, also of a fixture that failed. Returns the failures. */
async function captureFixture(page: Page, name: string, width: number): Promise<string[]> {
  const failures: string[] = [];
  for (const scheme of schemes) {
    const fileName = `${name}.${scheme}.${width}.png`;
    await showFixture(page, name, scheme).catch((error: Error) => {
      failures.push(`${fileName}: ${removeStackTrace(error.message)}`);
    });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    console.log(`screenshots/${fileName}`);
  }
  return failures;
}

runScript(async (script) => {
  const chromiumOptions = getChromiumOptions();
  const previewUrl = options.url ?? (await servePreviewExport(script));
  const browser = await chromium.launch(chromiumOptions);
  const failures = new Set<string>();

  for (const viewport of sizes) {
    const page = await browser.newPage({
      baseURL: previewUrl,
      viewport,
      deviceScaleFactor: Number(options.scale),
      reducedMotion: 'reduce',
    });
    const { fixtureNames, importErrors } = await openFixturePage(page);
    const selectedNames = fixtureNames.filter((name) => nameFilter.test(name));
    importErrors.forEach((message) => failures.add(message));
    if (selectedNames.length === 0) failures.add(`No fixture name matches ${nameFilter}.`);

    page.on('console', (message) => {
      if (message.type() === 'error')
        console.warn(`console.error: ${removeStackTrace(message.text())}`);
    });
    for (const name of selectedNames) {
      const fixtureFailures = await captureFixture(page, name, viewport.width);
      fixtureFailures.forEach((message) => failures.add(message));
    }
    await page.close();
  }

  await browser.close();
  if (failures.size > 0) throw new ScriptError([...failures].join('\n'));
});
