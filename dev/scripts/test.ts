import { parseArgs } from 'node:util';

import { startEmulators } from './emulatorServer';
import { requireExecutable } from './prerequisites';
import { servePreviewExport } from './previewServers';
import { runScript } from './runScript';

// In a run this short, Java's optimizing compiler costs more CPU time than it saves.
const EMULATOR_ENVIRONMENT = { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' };

// `npm test -- --running-emulators` uses emulators that are already up, such as `npm run dev`'s.
const { values: options } = parseArgs({ options: { 'running-emulators': { type: 'boolean' } } });

runScript(async (script) => {
  requireExecutable('chromium');
  const [, previewUrl] = await Promise.all([
    options['running-emulators']
      ? undefined
      : startEmulators(script, { env: EMULATOR_ENVIRONMENT }),
    servePreviewExport(script),
  ]);

  await script.runCommand(['jest']);
  await script.runCommand(['playwright', 'test'], { env: { PREVIEW_URL: previewUrl } });
});
