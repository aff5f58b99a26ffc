import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { AppError, type AppErrorCode } from '@/lib/appError';
import { serverErrorCodeSchema } from '@/packages/shared';

const serverErrorSchema = z.object({ details: z.object({ code: serverErrorCodeSchema }) });

/** Firestore's codes have no prefix. */
const APP_CODE_BY_FIREBASE_CODE: Record<string, AppErrorCode> = {
  'auth/network-request-failed': 'no-connection',
  'auth/quota-exceeded': 'sign-up-quota',
  'auth/too-many-requests': 'sign-up-quota',
  'auth/user-disabled': 'account-deleted',
  'auth/user-token-expired': 'account-deleted',

  // The SDK reports a failed fetch as `internal`. Our functions report their faults as `unknown`.
  'functions/internal': 'no-connection',
  'functions/deadline-exceeded': 'no-connection',
  'functions/resource-exhausted': 'no-connection',
  'functions/unavailable': 'no-connection',
  'functions/unauthenticated': 'unauthenticated',

  // The lite SDK reports a failed fetch as `unknown`.
  unknown: 'no-connection',
  aborted: 'no-connection',
  'deadline-exceeded': 'no-connection',
  'resource-exhausted': 'no-connection',
  unavailable: 'no-connection',
  'not-found': 'refused',
  'permission-denied': 'refused',
  unauthenticated: 'unauthenticated',
};

function getAppErrorCode(error: unknown): AppErrorCode {
  if (!(error instanceof FirebaseError)) return 'unknown';
  const serverError = serverErrorSchema.safeParse(error);
  if (serverError.success) return serverError.data.details.code;
  return APP_CODE_BY_FIREBASE_CODE[error.code] ?? 'unknown';
}

/** Runs `request`, and rethrows any failure as an `AppError`. */
export async function withAppErrors<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw new AppError(getAppErrorCode(error), { cause: error });
  }
}
