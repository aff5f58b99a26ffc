import { offsetCoordinates } from '@/lib/geo';

import { expandMapSheet, openDirect, ORGANIZER_POSITION } from './support/flows';
import { expect, test } from './support/test';

const FURTHER_NORTH = offsetCoordinates(ORGANIZER_POSITION, 0, 300);

test('a texted position opens Direct with both phones offline', async ({ alex, sam }) => {
  await alex.setNetwork('Flight mode');
  await sam.setNetwork('Flight mode');
  await sam.moveTo(FURTHER_NORTH);
  await expect(sam.getMapRow('Alex')).toContainText('300 m');

  await sam.tap('Text my position');
  const link = await sam.readSharedLink('/p');
  await alex.openLink(link);

  expect(link.length).toBeLessThanOrEqual(160);
  await expect(alex.app.getByRole('img', { name: /^Sam, 300 metres/ })).toBeVisible();
});

test('the sharing timer pauses the phone when it ends', async ({ alex, sam }) => {
  await sam.tap(/^Sharing/);
  await sam.app.getByRole('radio', { name: /^For 2 hours/ }).click();
  await expect(sam.getText(/^until \d/)).toBeVisible();

  await sam.setSlider('Clock', 121);

  await expect(sam.getText('Sharing is paused')).toBeVisible();
  await expect(alex.getMapRow('Sam')).toContainText('paused');
});

test('a friend who goes silent reads "last seen with 3% battery"', async ({ alex, sam }) => {
  await sam.setSlider('Battery', 3);
  await sam.restartApp();
  await expect(alex.getMapRow('Sam')).toContainText('3% battery');

  await sam.setAppState('Force-quit');
  await alex.setSlider('Clock', 35);

  await expect(alex.getMapRow('Sam')).toContainText('last seen with 3% battery');
});

test('"Come find me" shows on the marker, with a banner that opens Direct', async ({
  alex,
  sam,
}) => {
  await expandMapSheet(sam);
  await sam.app.getByRole('checkbox', { name: 'Come find me' }).click();

  await expect(alex.getMarker('Sam')).toContainText('Come find me');
  await alex.tap('Point me there');
  await expect(alex.app.getByRole('img', { name: /^Sam, 210 metres/ })).toBeVisible();
});

test('a saved spot opens in Direct after a restart in flight mode', async ({ alex }) => {
  await expandMapSheet(alex);
  await alex.tap(/^Save where I'm standing/);
  await alex.fillField('Name', 'Tent');
  await alex.tap('Save spot');
  await expect(alex.getText('Saved Tent')).toBeVisible();

  await alex.setNetwork('Flight mode');
  await alex.moveTo(offsetCoordinates(ORGANIZER_POSITION, 0, -100));
  await alex.restartApp();
  await expect(alex.app.getByTestId('map-marker').getByText('Tent')).toBeAttached();
  await expandMapSheet(alex);
  await alex.tap(/^Tent, /);

  await expect(alex.app.getByRole('img', { name: /^Tent, 100 metres/ })).toBeVisible();
});

test("a lit screen has the colour that the friend's Direct names", async ({ alex, sam }) => {
  await openDirect(sam, 'Alex');
  await sam.tap('Light up my screen');
  await openDirect(alex, 'Sam');

  await expect(alex.getText('Look for their violet screen')).toBeVisible();
  const lightScreen = sam.app.getByTestId('light-screen');
  await expect(lightScreen).toHaveCSS('background-color', 'rgb(185, 165, 255)');
  await expect(lightScreen.getByRole('heading')).toHaveText('Sam');
});
