import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '@/dev/emulators';
import { callableSchemas, FUNCTIONS_REGION } from '@/packages/shared';

const FUNCTIONS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;

/**
 * The emulator starts a process on the first call of each function, which on a busy machine can
 * exceed the app's request timeout. A CORS preflight starts it without running the handler.
 */
export default async function warmUpFunctions(): Promise<void> {
  for (const name of Object.keys(callableSchemas)) {
    await fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' });
  }
}
