import { z } from 'zod';

/** The `details.code` of a callable's `HttpsError`. */
export const serverErrorCodeSchema = z.enum([
  'invalid-request',
  'unauthenticated',
  'account-deleted',
  'not-member',
  'not-organizer',
  'member-not-found',
  'crew-deleted',
  'crew-full',
  'crew-id-conflict',
  'crew-limit-reached',
  'invitation-not-found',
  'invitation-expired',
  'invitation-stopped',
  'invitation-replaced',
  'rate-limited',
]);

export type ServerErrorCode = z.infer<typeof serverErrorCodeSchema>;
