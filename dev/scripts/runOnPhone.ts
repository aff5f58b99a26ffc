import { writeFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import path from 'node:path';

import { EMULATOR_HOST } from '@/dev/emulators';
import firebaseConfig from '@/firebase.json';

import { startEmulators } from './emulatorServer';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './prerequisites';
import { runScript } from './runScript';

/** The address at which an Android virtual device reaches this computer's loopback. */
const ANDROID_VIRTUAL_DEVICE_HOST = '10.0.2.2';
/** Beside firebase.json, because the paths inside it are relative to the file. */
const GENERATED_CONFIG_PATH = 'firebase.phone.json';

/** Writes a copy of firebase.json whose emulators listen on `host`. Returns its path. */
function writeEmulatorConfig(host: string): string {
  if (!isIPv4(host)) {
    throw new ScriptError(`EMULATOR_HOST is "${host}"; expected this computer's IPv4 address.`);
  }
  const config = structuredClone(firebaseConfig);
  const { auth, firestore, functions } = config.emulators;
  for (const emulator of [auth, firestore, functions]) emulator.host = host;
  writeFileSync(path.join(ROOT_DIRECTORY, GENERATED_CONFIG_PATH), JSON.stringify(config));
  return GENERATED_CONFIG_PATH;
}

// Further arguments go to `expo run`, as in `npm run ios -- --device`.
const [platform, ...expoArguments] = process.argv.slice(2);
// The emulators have no authentication, so they leave loopback only when this is set.
const networkHost = process.env.EMULATOR_HOST?.trim();

runScript(async (script) => {
  await startEmulators(script, networkHost ? { configPath: writeEmulatorConfig(networkHost) } : {});

  const loopbackHost = platform === 'android' ? ANDROID_VIRTUAL_DEVICE_HOST : EMULATOR_HOST;
  await script.runCommand(['expo', `run:${platform}`, ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/phone'),
    env: { EXPO_PUBLIC_EMULATOR_HOST: networkHost || loopbackHost },
  });
});
