import { openCrew } from './support/flows';
import { expect, test } from './support/test';

test('a removed member is told, and the old link no longer admits them', async ({
  crew,
  alex,
  sam,
}) => {
  await openCrew(alex);
  await alex.tap('Manage Sam');
  await alex.tapInSheet(/^Remove from crew/);
  await alex.tapInSheet('Remove from crew');

  await expect(alex.getCrewRow('Sam')).toHaveCount(0);
  await expect(sam.getText('You were removed from the crew')).toBeVisible();
  await sam.openLink(crew.link);
  await expect(sam.getText('Invitation replaced')).toBeVisible();
});

test('a phone that was offline learns on reconnect that the crew was deleted', async ({
  alex,
  sam,
}) => {
  await sam.setNetwork('Flight mode');
  await openCrew(alex);
  await alex.tap(/^Delete crew/);
  await alex.tapInSheet('Delete for everyone');
  await alex.expectHome();
  await sam.expectMap();

  await sam.setNetwork('Online');

  await expect(sam.getText('Crew deleted')).toBeVisible();
});

test('an organizer who leaves hands the crew to the longest-joined member', async ({
  alex,
  sam,
}) => {
  await openCrew(alex);
  await alex.tap(/^Leave crew/);
  await alex.tapInSheet('Hand over and leave');

  await alex.expectHome();
  await openCrew(sam);
  await expect(sam.getText("You're the organizer")).toBeVisible();
});
