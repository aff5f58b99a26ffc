import { useTheme, type Colors } from '@/theme';

const TONE_COLORS = {
  primary: 'text',
  secondary: 'textSecondary',
  stale: 'textStale',
  accent: 'accentText',
  amber: 'amberText',
  destructive: 'destructive',
  inverse: 'background',
  onAccent: 'onAccent',
  onDestructive: 'onDestructive',
} as const satisfies Record<string, keyof Colors>;

/** The colour of text or of an icon. */
export type Tone = keyof typeof TONE_COLORS;

export function useToneColor(tone: Tone): string {
  return useTheme().colors[TONE_COLORS[tone]];
}

const TINTS = {
  neutral: { background: 'field', tone: 'primary' },
  accent: { background: 'accent', tone: 'onAccent' },
  accentSoft: { background: 'accentBackground', tone: 'accent' },
  amber: { background: 'amberBackground', tone: 'amber' },
  destructive: { background: 'destructiveBackground', tone: 'destructive' },
} as const satisfies Record<string, { background: keyof Colors; tone: Tone }>;

/** A background paired with the tone that is legible on it. */
export type Tint = keyof typeof TINTS;

export function useTint(tint: Tint): { backgroundColor: string; tone: Tone } {
  const { background, tone } = TINTS[tint];
  return { backgroundColor: useTheme().colors[background], tone };
}
