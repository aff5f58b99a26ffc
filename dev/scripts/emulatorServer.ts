import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '@/dev/emulators';

import { requireExecutable, requireFreePort } from './prerequisites';
import type { Script } from './runScript';

/** Builds the functions and starts the emulators, which run until the script ends. */
export async function startEmulators(
  script: Script,
  { configPath = 'firebase.json', env = {} } = {},
): Promise<void> {
  requireExecutable('java');
  const firebasePath = requireExecutable('firebase');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `${name} emulator`);
  }

  console.log('Starting the Firebase emulators…');
  await script.runCommand(['npm', 'run', '--silent', 'build:functions']);
  await script.startServer(
    [
      firebasePath,
      'emulators:start',
      `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    /All emulators ready/,
    { env },
  );
}
