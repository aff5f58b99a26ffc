import fc from 'fast-check';

import { isMapLinkWithoutCoordinates, parseCoordinates } from './coordinateParser';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

function expectCoordinates(text: string, lat: number, lon: number): void {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
}

describe('parseCoordinates', () => {
  it.each([
    '37.7669, -122.4561',
    '37.7669,-122.4561',
    '  +37.7669\t-122.4561\r\n',
    '37.7669\u00a0−122.4561',
    '\u200e(37.7669, –122.4561)',
    '[37.7669; -122.4561]',
    '"37.7669, -122.4561"',
    '37,7669 -122,4561',
    '37,7669, -122,4561',
    '37,7669,-122,4561',
    '37.7669° N, 122.4561° W',
    '37,76690° N, 122,45610° W',
    'n37.7669 w122.4561',
    '122.4561W 37.7669N',
    '37.7669 North, 122.4561 West',
    `37°46'00.8"N 122°27'22.0"W`,
    '37°46′00.8″N, 122°27′22″W',
    '37º 46’ 00,8” N 122º 27’ 22” W',
    "37°46'00.8''N 122°27'22''W",
    `37°46'00.8", -122°27'22"`,
    '37 46 0.8 N 122 27 22 W',
    'N 37° 46.014 W 122° 27.366',
    'Latitude: 37.7669\nLongitude: -122.4561',
    'lng=-122.4561, lat=37.7669',
    "[20:15] Sam: it's 37.7669, -122.4561, 8pm 🎉",
  ])('reads the written coordinates %j', (text) => {
    expectCoordinates(text, 37.7669, -122.4561);
  });

  it.each([
    'geo:37.7669,-122.4561',
    'geo:37.7669,-122.4561,12;u=35?z=17',
    'geo:0,0?q=37.7669,-122.4561(Main+stage)',
    'https://maps.apple.com/?ll=37.7669,-122.4561&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=37.7669%2C-122.4561&name=Kezar',
    'https://www.google.com/maps/@37.7669,-122.4561,17z',
    'https://www.google.com/maps/search/?api=1&query=37.7669%2C-122.4561',
    'https://www.google.com/maps/search/37.7669,+-122.4561?entry=tts',
    'https://maps.google.co.uk/?q=37.7669, -122.4561',
    'https://www.openstreetmap.org/#map=17/37.7669/-122.4561',
    'Meet here (https://maps.google.com/?q=37.7669,-122.4561). See you at 8!',
  ])('reads the link %j', (text) => {
    expectCoordinates(text, 37.7669, -122.4561);
  });

  it.each([
    'https://www.google.com/maps/place/Kezar/@37.7,-122.4,17z/data=!8m2!3d37.7669!4d-122.4561',
    `https://www.google.com/maps/place/37%C2%B046'00.8%22N+122%C2%B027'22.0%22W/@37.7,-122.4,17z`,
    'https://www.openstreetmap.org/?mlat=37.7669&mlon=-122.4561#map=12/37.7/-122.4',
    'https://maps.apple.com/?sll=37.7,-122.4&ll=37.7669,-122.4561',
  ])('prefers the pin to the viewport in %j', (text) => {
    expectCoordinates(text, 37.7669, -122.4561);
  });

  it('reads a whole degree after a comma', () => {
    expectCoordinates('51.4779, 0', 51.4779, 0);
  });

  it.each(['', 'O2 Arena', '10 Downing Street', 'Pier 39', '12 34', 'N1 W2', 'Beer 4.50, 6.50'])(
    'returns null for the ordinary query %j',
    (text) => expect(parseCoordinates(text)).toBeNull(),
  );

  it.each(['91.5, 10.5', '10.5, -180.5', `37°61'00"N 122°27'22"W`, 'geo:95,10'])(
    'returns null for the out-of-range %j',
    (text) => expect(parseCoordinates(text)).toBeNull(),
  );

  it.each([
    '12,34',
    '12,34,56',
    '37.7669 N, 12.4561 S',
    '37.7669, 122.4561 W',
    '40.4168 N, 3.7038 O',
    '37.7669, -122.4561 or 37.7700, -122.4600',
    'https://example.com/map/2.2945,48.8584',
  ])('returns null for the ambiguous %j', (text) => expect(parseCoordinates(text)).toBeNull());

  it('returns null for oversized text', () => {
    expect(parseCoordinates('37.7669, -122.4561'.padEnd(10_001))).toBeNull();
  });
});

describe('parseCoordinates on generated input', () => {
  const generateAngle = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const formatDecimal = (angle: number) => angle.toFixed(5);
  const formatComma = (angle: number) => formatDecimal(angle).replace('.', ',');

  function formatSexagesimal(angle: number, hemispheres: string): string {
    const centiseconds = Math.round(Math.abs(angle) * 360_000);
    const degrees = Math.floor(centiseconds / 360_000);
    const minutes = Math.floor(centiseconds / 6000) % 60;
    return `${degrees}°${minutes}′${(centiseconds % 6000) / 100}″${hemispheres[angle < 0 ? 1 : 0]}`;
  }

  const formatters: Record<string, (lat: number, lon: number) => string> = {
    decimal: (lat, lon) => `${formatDecimal(lat)}, ${formatDecimal(lon)}`,
    'decimal comma': (lat, lon) => `${formatComma(lat)},${formatComma(lon)}`,
    sexagesimal: (lat, lon) => `${formatSexagesimal(lat, 'NS')} ${formatSexagesimal(lon, 'EW')}`,
    'geo link': (lat, lon) => `geo:${lat},${lon}`,
    'Apple link': (lat, lon) => `https://maps.apple.com/?ll=${lat},${lon}`,
    'Google link': (lat, lon) => `https://www.google.com/maps/@${lat},${lon},17z`,
    'OpenStreetMap link': (lat, lon) => `https://osm.org/#map=17/${lat}/${lon}`,
  };

  it.each(Object.entries(formatters))('round-trips the %s format', (_name, formatPair) => {
    fc.assert(
      fc.property(generateAngle(90), generateAngle(180), fc.boolean(), (lat, lon, isInMessage) => {
        const text = formatPair(lat, lon);
        expectCoordinates(isInMessage ? `We're at ${text} until late` : text, lat, lon);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or an in-range position for arbitrary text', () => {
    const unit = fc.constantFrom(...`0159.,-°'" NW%`, '12.345', 'geo:', '?q=');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const position = parseCoordinates(text);
        return position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isMapLinkWithoutCoordinates', () => {
  it.each([
    'Here: https://maps.app.goo.gl/Xy12AbCd',
    'https://maps.apple/p/AbC.123',
    'https://osm.org/go/TZHvH',
    'geo:0,0?q=Kezar+Stadium',
    'https://www.google.com/maps/dir/Oakland/Kezar/@37.79,-122.36,12z',
  ])('is true for %j', (text) => expect(isMapLinkWithoutCoordinates(text)).toBe(true));

  it.each(['Kezar Stadium', 'geo:37.7669,-122.4561'])('is false for %j', (text) =>
    expect(isMapLinkWithoutCoordinates(text)).toBe(false),
  );
});
