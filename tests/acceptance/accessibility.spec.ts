import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCREEN_SIZES } from '@/dev/preview/gallery/galleryApi';
import { openFixturePage, showFixture } from '@/dev/scripts/fixturePage';

/** Fixture names are known only in the browser, so each test takes every nth fixture. */
const SHARD_COUNT = 4;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ viewport: SCREEN_SIZES[0] });

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`axe finds no violation in the fixtures, part ${shardIndex + 1} of ${SHARD_COUNT}`, async ({
    page,
  }) => {
    test.slow();
    const { fixtureNames, importErrors } = await openFixturePage(page);
    const shardNames = fixtureNames.filter((_name, index) => index % SHARD_COUNT === shardIndex);
    const findings: string[] = [];

    for (const name of shardNames) {
      await showFixture(page, name, 'light');
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();
      for (const { id, nodes } of violations) {
        findings.push(`${name}: ${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
      }
    }

    expect(importErrors).toEqual([]);
    expect(shardNames).not.toEqual([]);
    expect(findings).toEqual([]);
  });
}
