import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { ServerErrorCode } from '@/packages/shared';

const STATUS_BY_CODE: Record<ServerErrorCode, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'not-member': 'permission-denied',
  'not-organizer': 'permission-denied',
  'member-not-found': 'not-found',
  'crew-deleted': 'not-found',
  'crew-full': 'resource-exhausted',
  'crew-id-conflict': 'already-exists',
  'crew-limit-reached': 'resource-exhausted',
  'invitation-not-found': 'not-found',
  'invitation-expired': 'failed-precondition',
  'invitation-stopped': 'failed-precondition',
  'invitation-replaced': 'failed-precondition',
  'rate-limited': 'resource-exhausted',
};

/** A refusal that reaches the app with `code` as its `details.code`. */
export class ServerError extends HttpsError {
  constructor(code: ServerErrorCode) {
    super(STATUS_BY_CODE[code], `Request refused with code "${code}"`, { code });
  }
}
