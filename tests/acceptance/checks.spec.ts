import { offsetCoordinates } from '@/lib/geo';
import { findDatabaseTraces } from '@/tests/support/databaseScan';

import {
  createCrew,
  joinAs,
  MEMBER_POSITION,
  openCrew,
  openDirect,
  ORGANIZER_POSITION,
  pauseSharing,
  PIN_POSITION,
  setMeetingPoint,
} from './support/flows';
import { expect, test } from './support/test';

const LIGHT_AMBER_TEXT = 'rgb(138, 90, 0)';

test('check 1: creating a crew shows a QR code that expires in 24 h', async ({ openPhone }) => {
  const phone = await openPhone();

  await createCrew(phone, 'Main Stage');

  await expect(phone.app.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  await expect(phone.getText('expires in 24 h')).toBeVisible();
  await expect(phone.app.getByRole('textbox')).toHaveCount(0);
});

test('check 2: a new member is listed before any marker appears', async ({ crew, openPhone }) => {
  const sam = await openPhone();

  await sam.openLink(crew.link);
  await joinAs(sam, 'Sam');

  await expect(crew.alex.getMapRow('Sam')).toBeVisible();
  await expect(crew.alex.getMarker('Sam')).toHaveCount(0);
  await openCrew(crew.alex);
  await expect(crew.alex.getCrewRow('Sam')).toContainText('joined, no location yet');
});

test('check 3: a member who shares gets a marker labelled "now"', async ({ crew, openPhone }) => {
  const sam = await openPhone();
  await sam.moveTo(MEMBER_POSITION);
  await sam.openLink(crew.link);
  await joinAs(sam, 'Sam');

  await expect(sam.getText('Let your crew find you')).toBeVisible();
  await sam.tap('Continue');

  await expect(crew.alex.getMarker('Sam').getByText('now')).toBeInViewport();
});

test('check 4: a 12-minute-old position reads "12 min ago" in amber', async ({ alex, sam }) => {
  await sam.setAppState('Force-quit');

  await alex.setSlider('Clock', 12);

  await expect(alex.getMarker('Sam').getByText('12 min ago')).toHaveCSS('color', LIGHT_AMBER_TEXT);
});

test('check 5: a stopped invitation refuses a join and keeps the members', async ({
  crew,
  alex,
  sam,
  openPhone,
}) => {
  await openCrew(alex);
  await alex.tap('Invite');
  await alex.tap('Stop invitations');
  await alex.tapInSheet('Stop invitations');
  await expect(alex.getText('Invitations are stopped')).toBeVisible();

  const thirdPhone = await openPhone();
  await thirdPhone.openLink(crew.link);

  await expect(thirdPhone.getText('Invitation stopped')).toBeVisible();
  await alex.tap('Back');
  await expect(alex.getCrewRow('Sam')).toBeVisible();
  await sam.expectMap();
});

test('check 6: a search result becomes a pin that members cannot edit', async ({ alex, sam }) => {
  await alex.tap(/^Set a meeting point/);
  await alex.fillField('Search for a venue or address', 'arena');
  await alex.tap(/^Kezar Pavilion/);
  await alex.tap('Use Kezar Pavilion');
  await alex.tap('Set meeting point');

  await expect(alex.getPin()).toContainText('Kezar Pavilion');
  await expect(sam.getPin()).toContainText('Kezar Pavilion');
  await sam.tap('Show more');
  await sam.tap(/^View the meeting point/);
  await expect(sam.getText('Only the organizer can change this pin.')).toBeVisible();
  await expect(sam.getButton(/^(Move|Clear)$/)).toHaveCount(0);
});

test('check 7: Direct to a pin 540 m away shows distance, arrow, estimate and note', async ({
  alex,
}) => {
  await setMeetingPoint(alex, PIN_POSITION, 'Sound desk');

  await alex.getPin().click();

  await expect(alex.getText(/^540\sm$/)).toBeVisible();
  await expect(alex.app.getByRole('img', { name: /540 metres, to your right/ })).toBeVisible();
  await expect(alex.getText('≈ 8 min')).toBeVisible();
  await expect(alex.getText('not a route')).toBeVisible();
});

test('check 8: Pause survives a force-quit and sends no position', async ({ alex, sam }) => {
  await setMeetingPoint(alex, PIN_POSITION, 'Sound desk');
  await pauseSharing(sam);
  await expect(alex.getMapRow('Sam')).toContainText('paused');
  const requests = sam.recordRequests();

  await sam.page.reload();
  await expect(sam.getButton('Paused')).toBeVisible();
  await sam.moveTo(PIN_POSITION);
  // Sam's phone is online and in sync once it has received a change that was made after its move.
  await pauseSharing(alex);
  await expect(sam.getMapRow('Alex')).toContainText('paused');

  await expect(sam.getButton('Crew: Main Stage, 2 people')).toBeVisible();
  await expect(sam.getPin()).toContainText('Sound desk');
  expect(requests.filter((request) => /:commit.*\/locations\//s.test(request))).toEqual([]);
  await expect(alex.getMapRow('Sam')).toContainText('paused');
});

test('check 9: a start in flight mode shows the cached crew, and blocks create and join', async ({
  alex,
  sam,
  openPhone,
}) => {
  await setMeetingPoint(alex, PIN_POSITION, 'Sound desk');
  await expect(sam.getPin()).toContainText('Sound desk');
  await sam.setAppState('Locked');
  const newPhone = await openPhone();

  for (const phone of [sam, newPhone]) {
    await phone.setNetwork('Flight mode');
    await phone.restartApp();
  }

  await expect(sam.getText("You're offline")).toBeVisible();
  await expect(sam.getMarker('Alex')).toBeInViewport();
  await expect(sam.getPin()).toContainText('Sound desk');
  await expect(newPhone.getText('Needs internet')).toBeVisible();
  await expect(newPhone.getButton('Create crew')).toBeDisabled();
  await expect(newPhone.getButton('Join crew')).toBeDisabled();
});

test('check 10: phones within 5 m are "very close" until one is backgrounded', async ({
  alex,
  sam,
}) => {
  await openDirect(alex, 'Sam');
  await openDirect(sam, 'Alex');
  await sam.moveTo(offsetCoordinates(ORGANIZER_POSITION, 0, 4));
  for (const phone of [alex, sam]) {
    await phone.tap('Radar');
    await phone.tap('Allow Bluetooth');
  }

  await expect(alex.getButton(/^Sam, very close/)).toBeVisible();
  await expect(sam.getButton(/^Alex, very close/)).toBeVisible();

  await sam.setAppState('Locked');
  await expect(alex.getButton(/^Sam, /)).toHaveCount(0);
});

test('check 11: "I\'m here" tells the crew and closes Direct', async ({ alex, sam }) => {
  await setMeetingPoint(alex, PIN_POSITION, 'Sound desk');
  await sam.getPin().click();
  await sam.moveTo(PIN_POSITION);

  await sam.tap("I'm here");

  await sam.expectMap();
  await expect(alex.getText('Sam is at the meeting point')).toBeVisible();
  await openCrew(alex);
  await expect(alex.getCrewRow('Sam')).toContainText('arrived');
});

test('check 12: deleting the account returns to Home and leaves no record', async ({
  alex,
  sam,
}) => {
  const uid = await sam.readUid();
  expect(await findDatabaseTraces(uid)).toContainEqual(expect.stringContaining(`/members/${uid}`));

  await openCrew(sam);
  await sam.tap('Settings');
  await sam.tap(/^Delete account and data/);
  await sam.tapInSheet(/^Delete/);

  await sam.expectHome();
  expect(await findDatabaseTraces(uid)).toEqual([]);
  await expect(alex.getButton('Crew: Main Stage, 1 person')).toBeVisible();
});
