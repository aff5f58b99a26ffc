import { expect, test } from './support/test';

const CREW_PATHS = [
  '/map',
  '/crew',
  '/invite',
  '/location',
  '/meeting-point',
  '/direct/member/unknown',
  '/direct/meeting-point',
  '/direct/spot/unknown',
  '/radar',
  '/light',
];

test('every route that needs a crew shows Home without one', async ({ openPhone }) => {
  const phone = await openPhone();
  for (const path of CREW_PATHS) {
    await test.step(path, async () => {
      await phone.page.goto(path);
      await phone.expectHome();
    });
  }
});

test('an unknown route shows the not-found screen, which leads Home', async ({ openPhone }) => {
  const phone = await openPhone('/no/such/route');

  await expect(phone.getText('Nothing this way')).toBeVisible();
  await phone.tap('Go to start');

  await phone.expectHome();
});

test('a member who opens Invite directly gets the Map', async ({ sam }) => {
  await sam.page.goto('/invite');

  await sam.expectMap();
});

test('Direct to an unknown member says so', async ({ alex }) => {
  await alex.page.goto('/direct/member/unknown');

  await expect(alex.getText("This person isn't in your crew")).toBeVisible();
});
