import { findPlaces } from './places/findPlaces';
import { createPlaceIndexLoader } from './places/placeIndex';
import { defineCallable } from './runtime/defineCallable';

// In the bundle, `__dirname` is the directory into which the build writes the index.
const loadPlaceIndex = createPlaceIndexLoader(__dirname);

/** The query reveals where a crew may meet, so it is never logged or stored. */
export const searchPlaces = defineCallable('searchPlaces', async ({ query }) => ({
  places: findPlaces(loadPlaceIndex(), query),
}));
