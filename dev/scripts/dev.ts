import path from 'node:path';

import { build } from 'esbuild';

import { startEmulators } from './emulatorServer';
import { ROOT_DIRECTORY } from './paths';
import { requireFreePort } from './prerequisites';
import { PREVIEW_PORT, startPreviewDevServer } from './previewServers';
import { runScript, type Script } from './runScript';

/** Starts the demo crew's process. Resolves with its invitation link. */
async function startDemoCrew(script: Script): Promise<string> {
  const outfile = path.join(ROOT_DIRECTORY, 'dev/demo/dist/main.js');
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/demo/main.ts')],
    outfile,
    bundle: true,
    format: 'cjs',
    // Firestore's browser build has the phone's transport. Its gRPC build loses updates on the emulator.
    platform: 'browser',
  });
  const line = await script.startServer([process.execPath, outfile], /(?<=Invitation: )\S+\n/);
  return line.trim();
}

runScript(async (script) => {
  await requireFreePort(PREVIEW_PORT, 'preview');
  await startEmulators(script);
  console.log('Seeding the demo crew…');
  const demoLink = await startDemoCrew(script);
  const previewUrl = await startPreviewDevServer(script, demoLink);
  console.log(`\nThataway is running at ${previewUrl}`);
  console.log('Each browser tab is one phone. The first load bundles the app. Ctrl-C stops all.');
  await script.waitForInterrupt();
});
