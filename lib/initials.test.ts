import { getInitials } from './initials';

test.each([
  ['sam', 'S'],
  ['  mary   jane watson ', 'MJ'],
  ['e\u0301lodie', 'É'],
  ['ßeta', 'S'],
  ['山田\u3000太郎', '山太'],
  ['\u200Fمريم علي', 'مع'],
  ['\u3164 \u200Csam', 'S'],
  ['', ''],
])('the initials of %j are %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

test.each(['👩‍👩‍👧‍👦', '🏳️‍🌈', '👍🏽', '🇳🇿'])(
  'field case 10: the initial of a name that starts with %s is the whole grapheme',
  (emoji) => {
    expect(getInitials(`${emoji}Sam`)).toBe(emoji);
  },
);
