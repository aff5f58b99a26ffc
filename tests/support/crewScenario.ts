import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { createFakePhone } from '@/dev/fakes/createFakePhone';
import { offsetCoordinates } from '@/lib/geo';
import { parseInvitationLink } from '@/lib/invitationLink';
import { describeAge } from '@/lib/lastSeen';

export const ORIGIN = { lat: 37.7694, lon: -122.458 };
export const GRANTED = { foreground: 'granted', background: 'granted' };

export function getPointEast(eastM) {
  return offsetCoordinates(ORIGIN, eastM, 0);
}

export async function startPhone(server, location = {}) {
  const phone = createFakePhone({ server, location: { position: ORIGIN, ...location } });
  await phone.services.start();
  await server.clock.advance(0);
  return phone;
}

export function getState(phone, storeName) {
  return phone.services.stores[storeName].getState();
}

export async function getInvitationLink(organizer) {
  await organizer.services.invitations.loadInvitation();
  return organizer.services.invitations.buildLink(getState(organizer, 'crew').invitation.token);
}

export async function joinCrew(phone, organizer, displayName) {
  const secret = parseInvitationLink(await getInvitationLink(organizer));
  await phone.services.admission.joinCrew(secret, displayName);
  await phone.server.clock.advance(0);
}

export async function createCrew(phone, crewName = 'Main Stage') {
  await phone.services.admission.createCrew({ crewName, displayName: 'Alex' });
  await phone.server.clock.advance(0);
}

/** Alex organizes "Main Stage", and Sam has joined. Both are in the foreground. */
export async function createCrewScenario(samLocation = GRANTED) {
  const server = createFakeServer();
  const alex = await startPhone(server, GRANTED);
  const sam = await startPhone(server, samLocation);
  await createCrew(alex);
  await server.clock.advance(1000);
  await joinCrew(sam, alex, 'Sam');
  await server.clock.advance(2000);
  return { server, clock: server.clock, alex, sam };
}

export async function relaunch(phone) {
  await phone.server.clock.advance(0);
  await phone.restart().start();
  await phone.server.clock.advance(0);
}

export async function setForeground(phone, isForeground) {
  phone.lifecycle.setForeground(isForeground);
  await phone.server.clock.advance(0);
}

/** Emits one fix a second, each `stepM` further east. */
export async function walk(phone, fixCount, stepM) {
  for (let index = 0; index < fixCount; index++) {
    phone.location.moveTo(offsetCoordinates(phone.location.getState().position, stepM, 0));
    await phone.server.clock.advance(1000);
  }
}

/** Returns a function that lists the requests named `name` that `phone` sent from now on. */
export function recordRequests(phone, name) {
  const startIndex = phone.link.requests.length;
  return () => phone.link.requests.slice(startIndex).filter((request) => request.name === name);
}

/** Returns a function that lists the position writes of `phone` that are accepted from now on. */
export function recordPositionWrites(phone) {
  const { acceptedWrites } = phone.server;
  const startIndex = acceptedWrites.length;
  return () =>
    acceptedWrites
      .slice(startIndex)
      .filter((write) => write.name === 'writeLocation' && write.uid === phone.account.uid);
}

export function getSeenMember(viewer, friend) {
  return getState(viewer, 'crew').members[friend.account.uid];
}

export function getSeenPosition(viewer, friend) {
  return getState(viewer, 'crew').positions[friend.account.uid];
}

export function getSeenAge(viewer, friend) {
  return describeAge(getState(viewer, 'time').labelNowMs - getSeenPosition(viewer, friend).fixAtMs);
}

export function expectSeenAt(viewer, friend, { lat, lon }) {
  expect(getSeenPosition(viewer, friend)).toMatchObject({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
}

export function hasCrewKey(phone) {
  return 'crewKey' in phone.secureStorage.getEntries();
}

/** Resolves with the code that `action` rejects with once its request has timed out. */
export async function waitForErrorCode(clock, action) {
  const errorCode = action.then(
    () => null,
    (error) => error.code,
  );
  await clock.advance(21_000);
  return errorCode;
}
