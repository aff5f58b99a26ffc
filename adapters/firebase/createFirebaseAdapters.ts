import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { BackendAdapters } from '@/adapters/backend';
import { FUNCTIONS_REGION } from '@/packages/shared';

import { createCallables } from './createCallables';
import { createCrewListeners } from './createCrewListeners';
import { createCrewWriter } from './createCrewWriter';
import { createGuestAuth } from './createGuestAuth';
import { createNotifier } from './createNotifier';

interface FirebaseClient {
  app: FirebaseApp;
  /** From `initializeAuth(app, { persistence })`, because persistence differs by platform. */
  auth: Auth;
}

export function createFirebaseAdapters({ app, auth }: FirebaseClient): BackendAdapters {
  const firestore = getFirestore(app);
  const liteFirestore = getLiteFirestore(app);
  const callables = createCallables(getFunctions(app, FUNCTIONS_REGION), auth);

  return {
    auth: createGuestAuth(auth),
    callables,
    crewWriter: createCrewWriter(liteFirestore),
    crewListeners: createCrewListeners(firestore),
    notifier: createNotifier(firestore, liteFirestore),
    placeSearch: {
      searchPlaces: async (query) => (await callables.call('searchPlaces', { query })).places,
    },
  };
}
