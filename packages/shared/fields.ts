import { z } from 'zod';

import { MAX_TEXT_ENVELOPE_BYTES } from './limits';

/** 16 random bytes in unpadded base64url. */
const randomIdSchema = z.string().regex(/^[\w-]{22}$/);

export const crewIdSchema = randomIdSchema;
export const invitationTokenSchema = randomIdSchema;
export const keySaltSchema = randomIdSchema;
export const uidSchema = z.string().regex(/^[\w-]{1,128}$/);
export const timestampMsSchema = z.number().int().nonnegative();

/** An encrypted name in unpadded base64url. Firestore stores the decoded bytes. */
export const encodedEnvelopeSchema = z
  .base64url()
  .min(1)
  .max(Math.floor((MAX_TEXT_ENVELOPE_BYTES * 4) / 3));

export const roleSchema = z.enum(['organizer', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const sharingStateSchema = z.enum(['sharing', 'paused', 'none']);
export type SharingState = z.infer<typeof sharingStateSchema>;

export const invitationStateSchema = z.enum(['active', 'replaced', 'stopped', 'expired']);
export type InvitationState = z.infer<typeof invitationStateSchema>;

export const notificationTypeSchema = z.enum([
  'joined',
  'arrived-at-meeting-point',
  'found-friend',
  'meeting-point-set',
  'meeting-point-cleared',
  'find-request',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The `target` of an arrival at the meeting point. Any other `target` is a member's uid. */
export const MEETING_TARGET = 'meeting';
