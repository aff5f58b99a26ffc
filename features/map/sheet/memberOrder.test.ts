import {
  createSamplePosition,
  OWN_COORDINATES,
  OWN_UID,
  SAMPLE_CREW,
} from '@/dev/fixtures/sampleCrew';

import { sortFriendUids } from './memberOrder';

test('lists friends nearest first, then those without a position', () => {
  const uids = sortFriendUids(SAMPLE_CREW, OWN_UID, OWN_COORDINATES);

  expect(uids).toEqual(['sam', 'ines', 'kofi', 'yu', 'bo']);
});

test('keeps the join order without an own position', () => {
  expect(sortFriendUids(SAMPLE_CREW, OWN_UID, null)).toEqual(['sam', 'ines', 'yu', 'kofi', 'bo']);
});

test('keeps the join order for distances a few metres apart', () => {
  const positions = { sam: createSamplePosition(102, 0, 0), ines: createSamplePosition(98, 0, 0) };

  const uids = sortFriendUids({ ...SAMPLE_CREW, positions }, OWN_UID, OWN_COORDINATES);

  expect(uids.slice(0, 2)).toEqual(['sam', 'ines']);
});
