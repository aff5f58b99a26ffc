import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 30;
const INITIAL_BACKOFF_MS = 50;
const MAX_BACKOFF_MS = 1500;

const CONFLICT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

function isConflict(error: unknown): boolean {
  return CONFLICT_STATUSES.includes((error as { code: GrpcStatus }).code);
}

/**
 * Repeats `operation`, with jittered backoff, while a precondition of its writes fails.
 * A transaction would hold read locks instead, and simultaneous joins would time out on them.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!isConflict(error) || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * Math.min(INITIAL_BACKOFF_MS * 2 ** attempt, MAX_BACKOFF_MS));
    }
  }
}
