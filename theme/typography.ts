import type { TextStyle } from 'react-native';

import type { fontAssets } from './fontAssets';

const fonts = {
  heading: 'PlusJakartaSans_700Bold',
  display: 'PlusJakartaSans_800ExtraBold',
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  /** The distance in Direct. */
  display: { fontFamily: fonts.display, fontSize: 76, lineHeight: 88, letterSpacing: -1.5 },
  displaySmall: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  hero: { fontFamily: fonts.heading, fontSize: 38, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 32, letterSpacing: -0.7 },
  sheetTitle: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  bar: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  buttonSmall: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22 },
  subline: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  sublineStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  /** The label under a map marker. */
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large type scales less with the system text size, so that a word still fits on one line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  displaySmall: 1.3,
  hero: 1.3,
  title: 1.5,
  sheetTitle: 1.6,
  bar: 1.6,
};
