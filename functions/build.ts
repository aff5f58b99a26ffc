import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from './package.json';
import { TITLE_FONT_FILE } from './src/linkPage/pageStyle';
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

copyFileSync(
  require.resolve(`@expo-google-fonts/plus-jakarta-sans/700Bold/${TITLE_FONT_FILE}`),
  path.join(outputDirectory, TITLE_FONT_FILE),
);
