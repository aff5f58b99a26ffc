import fc from 'fast-check';

import {
  expectAgreementOnceOnline,
  expectKeyKept,
  expectNoLabelFresherThanTruth,
  expectNoPositionWhileStopped,
} from './invariants';
import { ACTIONS, sequenceArbitrary } from './steps';
import { createWorld } from './world';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 5000;

async function runSequence(steps) {
  const world = await createWorld();
  for (const { action, userIndex, value, waitMs } of steps) {
    await ACTIONS[action](world, world.users[userIndex], value);
    await world.server.clock.advance(waitMs);
    for (const user of world.users) {
      expectNoPositionWhileStopped(user);
      expectNoLabelFresherThanTruth(world, user);
      expectKeyKept(user);
    }
  }
  await expectAgreementOnceOnline(world);
  world.users.forEach(expectNoPositionWhileStopped);
}

test(
  `the invariants hold in ${SEQUENCE_COUNT} random sequences over three phones`,
  () =>
    fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    }),
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
