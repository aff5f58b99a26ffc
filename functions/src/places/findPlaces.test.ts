import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_SEARCH_RESULTS, placeSchema } from '@/packages/shared';

import { findPlaces } from './findPlaces';
import { createPlaceIndexLoader, type PlaceIndex } from './placeIndex';
import { readVenues } from './venues';
import { writePlaceIndex } from './writePlaceIndex';

let index: PlaceIndex;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'place-index-'));
  writePlaceIndex(outputDirectory);
  index = createPlaceIndexLoader(outputDirectory)();
  rmSync(outputDirectory, { recursive: true });
});

/** The names that can come first after the phone has sorted by distance. */
function findBestNames(query: string): string[] {
  const places = findPlaces(index, query);
  return places.filter((place) => place.matchRank === places[0]?.matchRank).map(({ name }) => name);
}

describe('findPlaces', () => {
  it.each([
    ['kezar stadium', 'Kezar Stadium'],
    ['  KEZAR   Stadium ', 'Kezar Stadium'],
    ['kezar stad', 'Kezar Stadium'],
    ['wembley', 'Wembley Stadium'],
    ['wembly', 'Wembley Stadium'],
    ['wembely stadium', 'Wembley Stadium'],
    ['wembley arena', 'OVO Arena Wembley'],
    ['glastonbury', 'Worthy Farm'],
    ['glastonberry', 'Worthy Farm'],
    ['coachella 2027', 'Empire Polo Club'],
    ['outside lands', 'Polo Field'],
    ['staples centre', 'Crypto.com Arena'],
    ['madison sqaure garden', 'Madison Square Garden'],
    ['msg nyc', 'Madison Square Garden'],
    ['the hollywood bowl', 'Hollywood Bowl'],
    ['fillmore, sf', 'The Fillmore'],
    ['o2 london', 'The O2'],
    ['red rocks', 'Red Rocks Amphitheatre'],
    ['maracana', 'Maracanã'],
    ['bernabéu', 'Estadio Santiago Bernabéu'],
    ['toyenparken', 'Tøyenparken'],
    ['levi’s stadium', "Levi's Stadium"],
    ['att stadium', 'AT&T Stadium'],
    ['met life stadium', 'MetLife Stadium'],
    ['hydepark', 'Hyde Park'],
    ['olympic stadium in berlin', 'Olympiastadion Berlin'],
    ['東京ドーム', 'Tokyo Dome'],
    ['sao paulo', 'São Paulo'],
    ['cologne', 'Köln'],
    ['new york', 'New York City'],
    ['bristol uk', 'Bristol'],
  ])('ranks one place first for %j: %s', (query, expectedName) => {
    expect(findBestNames(query)).toEqual([expectedName]);
  });

  it('ranks every venue first for each of its names with its city', () => {
    const failedQueries = readVenues().flatMap(({ name, aliases, city }) =>
      [name, ...aliases]
        .map((text) => `${text} ${city}`)
        .filter((query) => !findBestNames(query).includes(name)),
    );
    expect(failedQueries).toEqual([]);
  });

  it('gives every arena, by name or kind, one rank', () => {
    const arenaNames = readVenues()
      .filter(({ name, kind }) => kind === 'arena' || /\barena\b/i.test(name))
      .map(({ name }) => name);
    expect(findBestNames('arena')).toEqual(expect.arrayContaining(arenaNames));
  });

  it('matches the plural of a kind', () => {
    expect(findBestNames('stadiums san francisco')).toEqual(['Kezar Stadium', 'Oracle Park']);
  });

  it('lists a town below the venue of the same name', () => {
    expect(findPlaces(index, 'wembley')[1]).toMatchObject({ name: 'Wembley', kind: 'town' });
  });

  it('lists the venues of a city for the name of the city', () => {
    expect(findPlaces(index, 'san francisco').map(({ name }) => name)).toContain('Kezar Stadium');
  });

  it('tells US towns of one name apart by state', () => {
    expect(findPlaces(index, 'springfield il')[0]).toMatchObject({ kind: 'town', city: 'IL' });
  });

  it('reports the alias that matched', () => {
    expect(findPlaces(index, 'tomorrowland')[0]?.matchedAlias).toBe('Tomorrowland');
  });

  it('reports no alias when the name matches equally well', () => {
    expect(findPlaces(index, 'wembley stadium')[0]?.matchedAlias).toBeNull();
  });

  it('returns places in the shape of the shared schema', () => {
    const places = findPlaces(index, 'park');
    expect(placeSchema.array().min(1).parse(places)).toEqual(places);
  });

  it('limits the result count', () => {
    expect(findPlaces(index, 's')).toHaveLength(MAX_SEARCH_RESULTS);
  });

  it.each(['', '  ', '?!', '🎉', 'zzqqxxjj', '10 Downing Street', 'constructor', 'x'.repeat(200)])(
    'finds nothing for %j',
    (query) => expect(findPlaces(index, query)).toEqual([]),
  );
});

describe('createPlaceIndexLoader', () => {
  it('reads the file only when the index is requested', () => {
    const loadIndex = createPlaceIndexLoader(path.join(__dirname, 'missing-directory'));
    expect(loadIndex).toThrow('ENOENT');
  });
});
