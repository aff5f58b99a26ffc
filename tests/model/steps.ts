import fc from 'fast-check';

import { MINUTE_MS } from '@/packages/shared';
import { getState } from '@/tests/support/crewScenario';

import { emitFix, getServerMembers, PHONE_COUNT } from './world';

function findOrganizer(world) {
  return getServerMembers(world).find((member) => member.role === 'organizer');
}

function setForeground({ phone }, isForeground) {
  phone.lifecycle.setForeground(isForeground);
}

/** Each takes the world, the acting user and the step's value. */
export const ACTIONS = {
  move: emitFix,

  async pause(world, user) {
    user.isPaused = true;
    await user.phone.services.sharing.pauseSharing();
  },

  async resume(world, user) {
    user.isPaused = false;
    await user.phone.services.sharing.resumeSharing();
  },

  setForeground: (world, user, isForeground) => setForeground(user, isForeground),

  setNetwork(world, { phone }, mode) {
    phone.link.setMode(mode === 'flight-mode' ? 'failing' : mode);
    phone.network.setConnected(mode !== 'flight-mode');
  },

  restart: (world, { phone }) => phone.restart().start(),

  setClock(world, user, skewMs) {
    user.phone.clock.setSkewMs(skewMs);
    user.clockChangeRequestIndex = user.phone.link.requests.length;
  },

  async leave(world, user) {
    user.hasLeft = true;
    await user.phone.services.membership.leaveCrew();
  },

  async remove(world, user) {
    const member = getServerMembers(world).find(({ uid }) => uid === user.phone.account.uid);
    if (member?.role !== 'member') return;
    const request = { crewId: world.crewId, uid: member.uid, joinedAtMs: member.joinedAtMs };
    await world.server.call('removeMember', request, findOrganizer(world).uid);
    user.wasRemoved = true;
  },

  async rejoin(world, user) {
    const { phone } = user;
    const others = getServerMembers(world).filter(({ uid }) => uid !== phone.account.uid);
    const isOut = getState(phone, 'session').status === 'no-crew';
    if (!isOut || others.length === 0 || phone.link.getMode() !== 'online') return;
    const request = { crewId: world.crewId, supersedes: null };
    const { invitation } = await world.server.call(
      'createInvitation',
      request,
      findOrganizer(world).uid,
    );
    await phone.services.admission.joinCrew(
      { token: invitation.token, crewKey: world.crewKey },
      'Back',
    );
    user.hasLeft = false;
    user.wasRemoved = false;
  },
};

function createStepArbitrary(action, weight, values = [null]) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    userIndex: fc.nat(PHONE_COUNT - 1),
    value: fc.constantFrom(...values),
    waitMs: fc.constantFrom(0, 0, 500, 2000, 2000, 11_000, 16_000, 62_000),
  });
  return { arbitrary, weight };
}

export const sequenceArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary('move', 8, [0, 0, 0, 35 * MINUTE_MS]),
    createStepArbitrary('pause', 2),
    createStepArbitrary('resume', 2),
    createStepArbitrary('setForeground', 3, [true, false]),
    createStepArbitrary('setNetwork', 5, [
      'online',
      'online',
      'flight-mode',
      'failing',
      'hanging',
      'delayed',
      'reply-lost',
    ]),
    createStepArbitrary('restart', 2),
    createStepArbitrary('setClock', 2, [0, -60 * MINUTE_MS, -15 * MINUTE_MS, 90 * MINUTE_MS]),
    createStepArbitrary('leave', 1),
    createStepArbitrary('remove', 1),
    createStepArbitrary('rejoin', 3),
  ),
  { minLength: 1, maxLength: 30, size: 'max' },
);
