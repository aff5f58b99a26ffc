import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { parseInvitationLink } from '@/lib/invitationLink';
import {
  createCrew,
  getInvitationLink,
  getPointEast,
  getState,
  GRANTED,
  joinCrew,
  startPhone,
} from '@/tests/support/crewScenario';

export const PHONE_COUNT = 3;
export const FIX_SPACING_M = 20;

/**
 * Phones on the real services, each beside a model of what its user did. The phones have no GPS
 * signal between moves, so each fix has its own coordinates and one true time.
 */
export async function createWorld() {
  const server = createFakeServer();
  const users = [];
  for (let index = 0; index < PHONE_COUNT; index++) {
    const phone = await startPhone(server, { ...GRANTED, position: null });
    if (index === 0) await createCrew(phone);
    else await joinCrew(phone, users[0].phone, `Friend ${index}`);
    users.push({
      phone,
      isPaused: false,
      hasLeft: false,
      wasRemoved: false,
      /** The length of the request log at the last clock change. */
      clockChangeRequestIndex: 0,
      checkedRequestCount: 0,
    });
  }
  const organizer = users[0].phone;
  const { crewKey } = parseInvitationLink(await getInvitationLink(organizer));
  return { server, users, crewKey, crewId: getState(organizer, 'profile').activeCrewId, fixes: [] };
}

export function getServerMembers({ server, crewId }) {
  return [...(server.database.crews.get(crewId)?.members.values() ?? [])];
}

/** True once a membership check that was sent after the last clock change got a prompt reply. */
export function isClockSynced({ phone, clockChangeRequestIndex }) {
  return phone.link.requests
    .slice(clockChangeRequestIndex)
    .some(({ name, mode }) => name === 'getMembershipStatus' && mode === 'online');
}

export function emitFix(world, user, ageMs) {
  const coordinates = getPointEast(world.fixes.length * FIX_SPACING_M);
  const trueTimeMs = world.server.clock.getNowMs() - ageMs;
  world.fixes.push({ trueTimeMs, wasSenderSynced: isClockSynced(user) });
  user.phone.location.emitFix({ ...coordinates, timestampMs: user.phone.clock.getNowMs() - ageMs });
  return coordinates;
}
