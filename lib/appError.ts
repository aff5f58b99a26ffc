import type { ServerErrorCode } from '@/packages/shared';

export type AppErrorCode =
  | ServerErrorCode
  /** The request failed in transit or timed out. It may still reach the server. */
  | 'no-connection'
  /** Firestore answered `permission-denied`, which alone proves nothing about membership. */
  | 'refused'
  | 'sign-up-quota'
  | 'invitation-malformed'
  | 'storage-failure'
  | 'sharing-paused'
  | 'no-position'
  | 'geocoder-needs-location'
  | 'spot-limit-reached'
  | 'position-link-malformed'
  | 'position-link-foreign'
  | 'position-link-own'
  | 'unknown';

/** A failure that a screen can explain: `errors:<code>` in `locales/` is its text. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Operation failed with code "${code}"`, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
