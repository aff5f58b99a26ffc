import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ROOT_DIRECTORY } from './paths';
import { requireExecutable } from './prerequisites';
import { runScript } from './runScript';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const SOURCE_UNITS = 108;

const HIDE_ARROW = '#arrow { display: none }';
const HIDE_BACKGROUND = '#background { display: none }';
/** Android tints these icons itself, and reads only their alpha channel. */
const WHITE_SILHOUETTE = `${HIDE_BACKGROUND} #arrow { color: white }`;

/** `visibleUnits` is the side of the centred square of brand.svg that the image shows. */
const ICONS = [
  { name: 'icon', sizePx: 1024, visibleUnits: 72, css: '' },
  { name: 'adaptive-icon-background', sizePx: 1024, visibleUnits: 108, css: HIDE_ARROW },
  { name: 'adaptive-icon-foreground', sizePx: 1024, visibleUnits: 108, css: HIDE_BACKGROUND },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, visibleUnits: 108, css: WHITE_SILHOUETTE },
  { name: 'splash-icon', sizePx: 1024, visibleUnits: 50, css: HIDE_BACKGROUND },
  { name: 'notification-icon', sizePx: 96, visibleUnits: 54, css: WHITE_SILHOUETTE },
];

runScript(async () => {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'brand.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: requireExecutable('chromium') });
  const page = await browser.newPage();

  for (const { name, sizePx, visibleUnits, css } of ICONS) {
    const layoutCss = `svg { position: fixed; inset: 0; scale: ${SOURCE_UNITS / visibleUnits} }`;
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>${layoutCss} ${css}</style>${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
});
