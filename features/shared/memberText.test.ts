import { createSampleMember } from '@/dev/fixtures/sampleCrew';
import type { Member } from '@/lib/model';
import { createI18n } from '@/locales/createI18n';
import { HOUR_MS, MINUTE_MS } from '@/packages/shared';

import { describeLastSeen, formatAge, formatMemberName } from './memberText';

const { t } = createI18n('en');

function formatNames(...names: [displayName: string | null, colorIndex: number][]): string[] {
  const members: Member[] = names.map(([displayName, colorIndex]) =>
    createSampleMember(`uid-${colorIndex}`, displayName, colorIndex),
  );
  const membersByUid = Object.fromEntries(members.map((member) => [member.uid, member]));
  return members.map((member) => formatMemberName(t, member, membersByUid));
}

describe('formatMemberName', () => {
  test('leaves a unique name as it is', () => {
    expect(formatNames(['Sam', 0], ['Kofi', 1])).toEqual(['Sam', 'Kofi']);
  });

  test('field case 10: two members called Sam differ by colour', () => {
    expect(formatNames(['Sam', 0], ['sam', 2])).toEqual(['Sam (pink)', 'sam (blue)']);
  });

  test('two members with the same name and colour differ by number', () => {
    expect(formatNames(['Sam', 0], ['Sam', 8])).toEqual(['Sam (pink)', 'Sam (pink 2)']);
  });

  test('a name that failed to decrypt is replaced', () => {
    expect(formatNames([null, 4])).toEqual(['Crew member (green)']);
  });

  test('a right-to-left name is isolated from the text around it', () => {
    expect(formatNames(['ليلى', 0])).toEqual(['\u2068ليلى\u2069']);
  });
});

test.each([
  [59_000, 'now', 'secondary'],
  [4 * MINUTE_MS, '4 min ago', 'secondary'],
  [12 * MINUTE_MS, '12 min ago', 'amber'],
  [32 * MINUTE_MS, 'stale 32 min', 'stale'],
  [3 * HOUR_MS, 'stale 3 h', 'stale'],
  [48 * HOUR_MS, 'stale 2 days', 'stale'],
])('a position %d ms old reads "%s" in the %s tone', (ageMs, label, textTone) => {
  expect(describeLastSeen(t, ageMs)).toMatchObject({ label, textTone });
});

test('an age in a sentence omits "stale"', () => {
  expect(formatAge(t, 40 * MINUTE_MS)).toBe('40 min ago');
});
