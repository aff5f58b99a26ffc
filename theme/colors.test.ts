import { colorsByScheme, type Colors } from './colors';
import { getMemberColor, MEMBER_COLORS } from './memberColors';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of an `#RRGGBB` colour. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: (keyof Colors)[] = ['background', 'card', 'field'];

/** Each text token, with the tokens that it is drawn on. */
const BACKGROUNDS_BY_TEXT: Partial<Record<keyof Colors, (keyof Colors)[]>> = {
  text: SURFACES,
  textSecondary: SURFACES,
  textStale: ['background', 'card'],
  accentText: [...SURFACES, 'accentBackground'],
  amberText: [...SURFACES, 'amberBackground'],
  destructive: [...SURFACES, 'destructiveBackground'],
  onAccent: ['accent', 'avatarStale'],
  onDestructive: ['destructive'],
  background: ['text'],
  qrForeground: ['qrBackground'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

test('black on white has the contrast ratio that WCAG defines', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(MEMBER_COLORS)('initials on $name have a contrast of at least 4.5:1', ({ fill }) => {
    expect(computeContrastRatio(colors.onAccent, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test('the member palette repeats after its last colour', () => {
  expect([7, 8, 49].map((index) => getMemberColor(index).name)).toEqual([
    'white',
    'pink',
    'violet',
  ]);
});
