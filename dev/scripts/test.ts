import { parseArgs } from 'node:util';

import { startEmulators } from './emulatorServer';
import { requireExecutable } from './prerequisites';
import { servePreviewExport } from './previewServers';
import { runScript } from './runScript';

// `npm test -- --running-emulators` uses emulators that are already up, such as `npm run dev`'s.
const { values: options } = parseArgs({ options: { 'running-emulators': { type: 'boolean' } } });

runScript(async (script) => {
  requireExecutable('chromium');
  if (!options['running-emulators']) await startEmulators(script);

  await script.runCommand(['jest']);
  const previewUrl = await servePreviewExport(script);
  await script.runCommand(['playwright', 'test'], { env: { PREVIEW_URL: previewUrl } });
});
