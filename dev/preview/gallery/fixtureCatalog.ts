import type { ScreenFixture } from '@/dev/fixtures/screenFixture';

/** Imports each fixture file on its own, so that one that throws leaves the others usable. */
export function loadFixtures(): { fixtures: ScreenFixture[]; importErrors: string[] } {
  const fixtureFiles = require.context('../../fixtures', false, /(?<!\.test)\.tsx$/);
  const fixtures: ScreenFixture[] = [];
  const importErrors: string[] = [];
  for (const filePath of fixtureFiles.keys()) {
    try {
      fixtures.push(...fixtureFiles<{ default: ScreenFixture[] }>(filePath).default);
    } catch (error) {
      importErrors.push(`dev/fixtures: importing ${filePath} threw ${String(error)}`);
    }
  }
  return { fixtures, importErrors };
}
