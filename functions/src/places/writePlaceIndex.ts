import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildPlaceIndex } from './buildPlaceIndex';
import { PLACE_INDEX_FILE_NAME } from './placeIndex';

/** Build step. `outputDirectory` is the directory of the functions bundle. */
export function writePlaceIndex(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, PLACE_INDEX_FILE_NAME),
    JSON.stringify(buildPlaceIndex()),
  );
}
