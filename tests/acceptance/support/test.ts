import { test as base, expect, type BrowserContext, type WebError } from '@playwright/test';

import { getNewPhoneUrl } from '@/dev/preview/panel/newPhoneUrl';

import { createCrew, joinAs, MEMBER_POSITION, ORGANIZER_POSITION, shareInvitation } from './flows';
import { Phone } from './phone';

interface Fixtures {
  /** Opens a fresh install in a new tab, at `path`. */
  openPhone(path?: string): Promise<Phone>;
  /** Alex on the Map of the new crew "Main Stage", sharing, and its invitation link. */
  crew: { alex: Phone; link: string };
  alex: Phone;
  /** Sam on the Map of that crew, sharing from 210 m north of Alex. */
  sam: Phone;
}

interface WorkerFixtures {
  /** Keeps the bundle cached between tests. They stay apart, since a phone's storage is its tab's. */
  sharedContext: BrowserContext;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  sharedContext: [
    async ({ browser }, provide, { project }) => {
      const { actionTimeout, baseURL, contextOptions, permissions, viewport } = project.use;
      const context = await browser.newContext({
        ...contextOptions,
        baseURL,
        permissions,
        viewport,
      });
      context.setDefaultTimeout(actionTimeout ?? 0);
      await provide(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  async openPhone({ sharedContext }, provide) {
    const uncaughtErrors: string[] = [];
    const recordError = (webError: WebError) => uncaughtErrors.push(String(webError.error().stack));
    sharedContext.on('weberror', recordError);

    await provide(async (path = '/') => {
      const page = await sharedContext.newPage();
      await page.goto(path);
      return new Phone(page);
    });

    for (const page of sharedContext.pages()) await page.close();
    sharedContext.off('weberror', recordError);
    expect(uncaughtErrors).toEqual([]);
  },

  async crew({ openPhone }, provide) {
    const alex = await openPhone();
    await alex.moveTo(ORGANIZER_POSITION);
    await createCrew(alex);
    const link = await shareInvitation(alex);
    await alex.tap('Continue');
    await alex.expectMap();
    await provide({ alex, link });
  },

  alex: ({ crew }, provide) => provide(crew.alex),

  async sam({ crew, openPhone }, provide) {
    const sam = await openPhone(getNewPhoneUrl(crew.link));
    await sam.moveTo(MEMBER_POSITION);
    await joinAs(sam, 'Sam');
    await sam.tap('Continue');
    await expect(sam.getMarker('Alex')).toBeAttached();
    await expect(crew.alex.getMarker('Sam')).toBeAttached();
    await provide(sam);
  },
});

export { expect };
