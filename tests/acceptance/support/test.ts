import { test as base, expect } from '@playwright/test';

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

export const test = base.extend<Fixtures>({
  async openPhone({ context }, provide) {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));

    await provide(async (path = '/') => {
      const page = await context.newPage();
      await page.goto(path);
      return new Phone(page);
    });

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
