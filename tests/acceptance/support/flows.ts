import { expect } from '@playwright/test';

import { offsetCoordinates } from '@/lib/geo';
import type { Coordinates } from '@/lib/model';

import type { Phone } from './phone';

export const ORGANIZER_POSITION = { lat: 37.7682, lon: -122.4583 };
export const MEMBER_POSITION = offsetCoordinates(ORGANIZER_POSITION, 0, 210);
export const PIN_POSITION = offsetCoordinates(ORGANIZER_POSITION, 540, 0);

/** From Home to Invite. */
export async function createCrew(phone: Phone, crewName = 'Main Stage', displayName = 'Alex') {
  await phone.tap('Create crew');
  await phone.fillField('Crew name', crewName);
  await phone.fillField('Your name', displayName);
  await phone.tap('Create crew');
}

/** From Invite to the Map. Returns the invitation link. */
export async function shareInvitation(phone: Phone): Promise<string> {
  await phone.tap('Share link');
  const link = await phone.readSharedLink('/join');
  await phone.tap('Go to map');
  return link;
}

/** Submits the Join screen. */
export async function joinAs(phone: Phone, displayName: string) {
  await phone.fillField('Your name', displayName);
  await phone.tap('Join crew');
}

export async function openCrew(phone: Phone) {
  await phone.tap(/^Crew: /);
}

export async function openDirect(phone: Phone, displayName: string) {
  await phone.getMarker(displayName).click();
}

export async function expandMapSheet(phone: Phone) {
  await phone.tap('Show more');
}

/** From the Map and back to it, by pasting coordinates into the search field. */
export async function setMeetingPoint(phone: Phone, { lat, lon }: Coordinates, label: string) {
  await phone.tap(/^Set a meeting point/);
  await phone.fillField('Search for a venue or address', `${lat.toFixed(7)}, ${lon.toFixed(7)}`);
  await phone.tap(/^These coordinates/);
  await phone.tap('Use this position');
  await phone.fillField('Label (optional)', label);
  await phone.tap('Set meeting point');
  await phone.expectMap();
  await expect(phone.getPin()).toContainText(label);
}

export async function pauseSharing(phone: Phone) {
  await phone.tap(/^Sharing/);
  await phone.tap('Pause sharing');
  await expect(phone.getButton('Paused')).toBeVisible();
}
