import type { TFunction } from 'i18next';

import type { Tone } from '@/components/ui';
import { isolateRightToLeftText } from '@/lib/bidiText';
import { describeAge, type AgeTone } from '@/lib/lastSeen';
import type { Member } from '@/lib/model';
import { getMemberColor, MEMBER_COLORS } from '@/theme/memberColors';

// Each `t` is that of the default namespace: `useTranslation().t`.

const TEXT_TONES = { fresh: 'secondary', amber: 'amber', stale: 'stale' } as const;

interface LastSeen {
  /** "now", "4 min ago" or "stale 32 min". */
  label: string;
  ageTone: AgeTone;
  textTone: Tone;
}

export function describeLastSeen(t: TFunction, ageMs: number): LastSeen {
  const age = describeAge(ageMs);
  const label =
    age.tone === 'stale' ? t(`staleAge.${age.unit}`, { count: age.count }) : formatAge(t, ageMs);
  return { label, ageTone: age.tone, textTone: TEXT_TONES[age.tone] };
}

/** "now", "40 min ago" or "3 h ago": an age for use in a sentence. */
export function formatAge(t: TFunction, ageMs: number): string {
  const { unit, count } = describeAge(ageMs);
  return t(`age.${unit}`, { count });
}

/** Adds the member's colour to a name that is missing or that another of `members` has too. */
export function formatMemberName(
  t: TFunction,
  member: Member,
  members: Record<string, Member>,
): string {
  const name = isolateRightToLeftText(member.displayName ?? t('member.unnamed'));
  const isAmbiguous = Object.values(members).some(
    (other) =>
      other.uid !== member.uid &&
      other.displayName?.toLowerCase() === member.displayName?.toLowerCase(),
  );
  if (member.displayName !== null && !isAmbiguous) return name;

  const color = t(`colors.${getMemberColor(member.colorIndex).name}`);
  const paletteCycle = Math.floor(member.colorIndex / MEMBER_COLORS.length);
  return paletteCycle === 0
    ? t('member.withColor', { name, color })
    : t('member.withColorAndNumber', { name, color, number: paletteCycle + 1 });
}
