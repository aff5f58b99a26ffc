import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteFirestoreEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { BackendAdapters } from '@/adapters/backend';
import { createFirebaseAdapters } from '@/adapters/firebase/createFirebaseAdapters';
import { emulators } from '@/firebase.json';
import { FUNCTIONS_REGION } from '@/packages/shared';

/** The `demo-` prefix keeps the Firebase CLI from contacting any real project. */
export const EMULATOR_PROJECT_ID = 'demo-thataway';
export const EMULATOR_HOST = emulators.firestore.host;
export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

interface EmulatorOptions {
  /** Unique per phone in a process. It keys the saved account: reuse it to simulate a restart. */
  appName: string;
  host?: string;
  ports?: Partial<typeof EMULATOR_PORTS>;
  persistence?: Persistence;
}

export interface EmulatorBackend extends BackendAdapters {
  /** Closes all connections and frees `appName`. The saved account stays. */
  dispose(): Promise<void>;
}

/** The production Firebase adapters, connected to the local emulators. */
export function createEmulatorBackend({
  appName,
  host = EMULATOR_HOST,
  ports: portOverrides,
  persistence = inMemoryPersistence,
}: EmulatorOptions): EmulatorBackend {
  const ports = { ...EMULATOR_PORTS, ...portOverrides };
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, ports.firestore);
  connectLiteFirestoreEmulator(getLiteFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, ports.functions);

  return { ...createFirebaseAdapters({ app, auth }), dispose: () => deleteApp(app) };
}
