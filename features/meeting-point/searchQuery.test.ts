import { parseSearchQuery } from './searchQuery';

test.each([
  ['  kezar   stadium\n', 'kezar stadium'],
  ['O2', 'O2'],
  ['3Arena', '3Arena'],
  ['94117', '94117'],
  ['670 Kezar Dr.', '670 Kezar Dr.'],
  ['1. Mai Platz', '1. Mai Platz'],
  ['St. Jakob-Park', 'St. Jakob-Park'],
  ['東京', '東京'],
  ['a'.repeat(200), 'a'.repeat(200)],
])('searches for %j', (input, text) => {
  expect(parseSearchQuery(input)).toEqual({ kind: 'text', text });
});

test.each([
  ['37.7', 'partial-coordinates'],
  ['-33.8688,', 'partial-coordinates'],
  ['37.7669 N', 'partial-coordinates'],
  [`37°46'01"N 122°`, 'partial-coordinates'],
  ['lat 37.7669 lon', 'partial-coordinates'],
  ['97.7669, -122.456', 'partial-coordinates'],
  ['https://maps.app.goo.gl/abc', 'map-link'],
  ['Join us https://thataway.example/join#token.key', 'other-link'],
  ['thataway://join#token.key', 'other-link'],
  ['thataway.example/join#token.key', 'other-link'],
  ['a'.repeat(201), 'too-long'],
])('keeps %j on the phone as "%s"', (input, reason) => {
  expect(parseSearchQuery(input)).toEqual({ kind: 'rejected', reason });
});

test('reads a map link that is longer than a query may be', () => {
  const link = `https://maps.apple.com/?ll=37.7669,-122.456&q=${'a'.repeat(200)}`;

  expect(parseSearchQuery(link)).toEqual({
    kind: 'coordinates',
    coordinates: { lat: 37.7669, lon: -122.456 },
  });
});

test('treats invisible characters as an empty query', () => {
  expect(parseSearchQuery(' \u200B ')).toEqual({ kind: 'empty' });
});
