import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from './package.json';
import { writePlaceIndex } from './src/places/writePlaceIndex';

const outputDirectory = path.join(__dirname, 'build');

writePlaceIndex(outputDirectory);

// Cloud Build installs `dependencies`; everything else, packages/shared included, is bundled.
buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
