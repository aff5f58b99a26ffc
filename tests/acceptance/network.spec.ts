import { offsetCoordinates } from '@/lib/geo';

import { ORGANIZER_POSITION } from './support/flows';
import { expect, test } from './support/test';

test('a jammed phone says that it is offline, then catches up by itself', async ({ alex, sam }) => {
  await sam.setNetwork('Jammed');
  await sam.moveTo(offsetCoordinates(ORGANIZER_POSITION, 0, 300));
  await alex.moveTo(offsetCoordinates(ORGANIZER_POSITION, 0, -100));

  await expect(sam.getText("You're offline")).toBeVisible();
  await expect(alex.getMapRow('Sam')).toContainText('310 m');
  await expect(sam.getMapRow('Alex')).toContainText('300 m');

  await sam.setNetwork('Online');

  await expect(alex.getMapRow('Sam')).toContainText('400 m');
  await expect(sam.getMapRow('Alex')).toContainText('400 m');
  await expect(sam.getText("You're offline")).toBeHidden();
});

test('a locked phone keeps sharing through the background task', async ({ alex, sam }) => {
  await sam.allowPermission('Background location');
  await expect(sam.getButton('Sharing')).toBeVisible();
  await sam.setAppState('Locked');

  await sam.moveTo(offsetCoordinates(ORGANIZER_POSITION, 0, 300));
  // Past the background interval of 60 s.
  await sam.setSlider('Clock', 2);

  await expect(alex.getMapRow('Sam')).toContainText('300 m');
});
