export type ColorScheme = 'light' | 'dark';

const INK = '#0C1114';
const ACCENT = '#5CF0CF';

const lightColors = {
  background: '#F5F8F7',
  card: '#FFFFFF',
  field: '#E7EDEB',
  divider: '#D9E1DF',
  outline: '#A9B5B4',
  text: INK,
  textSecondary: '#4C5B5C',
  textStale: '#636E70',
  /** A fill. Text on it is always `onAccent`. */
  accent: ACCENT,
  /** Text on `accent`, on a member colour and on `avatarStale`. */
  onAccent: INK,
  accentText: '#00695A',
  accentBackground: '#D5F8EE',
  /** The own position on the map, and the "Sharing" indicator. */
  accentStrong: '#00A389',
  amberText: '#8A5A00',
  amberBackground: '#FBEFD0',
  amberStrong: '#D98E00',
  destructive: '#B23A26',
  destructiveBackground: '#FBE6E1',
  onDestructive: '#FFFFFF',
  avatarStale: '#C3CBCD',
  /** Separates a pale member colour from a light surface. */
  avatarOutline: 'rgba(12, 17, 20, 0.1)',
  markerBorder: '#FFFFFF',
  scrim: 'rgba(12, 17, 20, 0.6)',
  qrForeground: INK,
  qrBackground: '#FFFFFF',
};

export type Colors = Record<keyof typeof lightColors, string>;

const darkColors: Colors = {
  ...lightColors,
  background: INK,
  card: '#1A2226',
  field: '#232D32',
  divider: '#2B363B',
  outline: '#4A585E',
  text: '#EDF3F2',
  textSecondary: '#B2BFC1',
  textStale: '#8E9A9D',
  accentText: ACCENT,
  accentBackground: '#143A35',
  accentStrong: '#19C2A3',
  amberText: '#FFC457',
  amberBackground: '#3A2E10',
  amberStrong: '#FFC457',
  destructive: '#FF8A80',
  destructiveBackground: '#3D1E1C',
  onDestructive: INK,
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
