import { expect, test } from '@playwright/test';
import type { RunOptions } from 'axe-core';

import { SCREEN_SIZES } from '@/dev/preview/gallery/galleryApi';
import { openFixturePage, showFixture } from '@/dev/scripts/fixturePage';

declare const axe: typeof import('axe-core');

/** Fixture names are known only in the browser, so each test takes every nth fixture. */
const SHARD_COUNT = 4;
const AXE_OPTIONS: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

test.use({ viewport: SCREEN_SIZES[0] });

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`axe finds no violation in the fixtures, part ${shardIndex + 1} of ${SHARD_COUNT}`, async ({
    page,
  }) => {
    test.slow();
    const { fixtureNames, importErrors } = await openFixturePage(page);
    await page.addScriptTag({ path: require.resolve('axe-core') });
    const shardNames = fixtureNames.filter((_name, index) => index % SHARD_COUNT === shardIndex);
    const findings: string[] = [];

    for (const name of shardNames) {
      await showFixture(page, name, 'light');
      const violations = await page.evaluate(
        async (options) => (await axe.run(options)).violations,
        AXE_OPTIONS,
      );
      for (const { id, nodes } of violations) {
        findings.push(`${name}: ${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
      }
    }

    expect(importErrors).toEqual([]);
    expect(shardNames).not.toEqual([]);
    expect(findings).toEqual([]);
  });
}
