import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { appSettingsSchema, parseSettings } from './appSettings';
import { releaseSettingsSchema } from './releaseSettings';

const VALID_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'AIzaSyA-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'thataway-4f2a1',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.eyJ1.abc',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://links.test',
  APP_IDENTIFIER: 'test.links.thataway',
};
const VARIABLE_NAMES = Object.keys(VALID_SETTINGS);

function parseRelease(overrides) {
  return parseSettings(releaseSettingsSchema, { ...VALID_SETTINGS, ...overrides });
}

test('valid settings pass unchanged', () => {
  expect(parseRelease({})).toEqual(VALID_SETTINGS);
});

test('a pasted origin gives the same result as a clean one', () => {
  const environment = { ...VALID_SETTINGS, EXPO_PUBLIC_LINK_ORIGIN: ' HTTPS://Links.test/\n' };
  const settings = parseSettings(appSettingsSchema, environment);
  expect(settings.EXPO_PUBLIC_LINK_ORIGIN).toBe('https://links.test');
});

test.each(VARIABLE_NAMES)('a missing %s is named', (name) => {
  expect(() => parseRelease({ [name]: undefined })).toThrow(`${name} is not set.`);
});

test('an unedited copy of .env.example names every variable', () => {
  const environment = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(environment)).toEqual(expect.arrayContaining(VARIABLE_NAMES));
  expect(() => parseSettings(releaseSettingsSchema, environment)).toThrow(
    VARIABLE_NAMES.map((name) => `${name} is not set`).join('; '),
  );
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'My Project'],
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'sk.secret'],
  ['EXPO_PUBLIC_LINK_ORIGIN', 'http://links.test'],
  ['EXPO_PUBLIC_LINK_ORIGIN', 'https://links.test/join'],
  ['APP_IDENTIFIER', 'thataway'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseRelease({ [name]: value })).toThrow(`${name} must be`);
});

test('the error does not quote a secret token', () => {
  expect(() => parseRelease({ EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'sk.secret' })).toThrow(
    /^(?!.*sk\.secret)/,
  );
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', 'demo-api-key'],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'demo-thataway'],
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'pk.demo'],
  ['EXPO_PUBLIC_LINK_ORIGIN', 'https://thataway.example'],
  ['EXPO_PUBLIC_LINK_ORIGIN', 'https://example.com'],
  ['EXPO_PUBLIC_LINK_ORIGIN', 'https://localhost'],
  ['APP_IDENTIFIER', 'com.example.thataway'],
])('%s=%s is refused as a demo value', (name, value) => {
  expect(() => parseRelease({ [name]: value })).toThrow(`${name} has a demo value`);
});
