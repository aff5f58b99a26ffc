import { resolveSystemPath } from './resolveSystemPath';

const SECRET_LINKS = [
  'https://thataway.example/join#token.key',
  'https://thataway.example/join%23token.key',
  'thataway://join#token.key',
  'https://thataway.example/p#envelope',
  'thataway://p#envelope',
];

test.each(SECRET_LINKS)('%s launches the app at its first screen', (path) => {
  expect(resolveSystemPath({ path, initial: true })).toBe('/');
});

test.each(SECRET_LINKS)('%s leaves a running app on its current screen', (path) => {
  expect(resolveSystemPath({ path, initial: false })).toBeNull();
});

test.each(['#', '%23'])('any other URL loses everything from %s on', (separator) => {
  const path = `thataway://jion${separator}token.key`;

  expect(resolveSystemPath({ path, initial: false })).toBe('thataway://jion');
});

test('a URL without a fragment is unchanged', () => {
  const path = 'thataway://radar?uid=sam';

  expect(resolveSystemPath({ path, initial: true })).toBe(path);
});
