import { type Auth, beforeAuthStateChanged, signInAnonymously, signOut } from 'firebase/auth';

import type { GuestAuth } from '@/adapters/backend';
import { SECOND_MS } from '@/packages/shared';

import { withAppErrors } from './errors';

/** A sign-up that has been pending this long no longer holds back a new one. */
const SIGN_UP_TIMEOUT_MS = 10 * SECOND_MS;

interface SignUpAttempt {
  uid: Promise<string>;
  startedAtMs: number;
}

export function createGuestAuth(auth: Auth): GuestAuth {
  let pendingSignUp: SignUpAttempt | null = null;
  let signedUpUid: string | null = null;

  // A timed-out sign-up can still complete. The first account stays; throwing rejects a later one.
  beforeAuthStateChanged(auth, (nextUser) => {
    if (nextUser && signedUpUid !== null && nextUser.uid !== signedUpUid) {
      throw new Error('A guest account is already signed in');
    }
    signedUpUid = nextUser?.uid ?? null;
  });

  async function signUp(): Promise<string> {
    try {
      return (await signInAnonymously(auth)).user.uid;
    } catch (error) {
      if (auth.currentUser) return auth.currentUser.uid;
      throw error;
    }
  }

  async function signUpOnce(): Promise<string> {
    if (pendingSignUp && performance.now() - pendingSignUp.startedAtMs < SIGN_UP_TIMEOUT_MS) {
      return pendingSignUp.uid;
    }
    const attempt = { uid: signUp(), startedAtMs: performance.now() };
    pendingSignUp = attempt;
    try {
      return await attempt.uid;
    } finally {
      if (pendingSignUp === attempt) pendingSignUp = null;
    }
  }

  return {
    signIn: () =>
      withAppErrors(async () => {
        // The SDK keeps the saved account when its start-up reload fails on the network.
        await auth.authStateReady();
        // A refresh inside a write would delay it past the caller's last check for Pause.
        await auth.currentUser?.getIdToken();
        return auth.currentUser?.uid ?? signUpOnce();
      }),
    signOut: () => withAppErrors(() => signOut(auth)),
  };
}
