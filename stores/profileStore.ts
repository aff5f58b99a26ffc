import { z } from 'zod';

import { appearanceSchema } from '@/lib/model';
import { sharingStateSchema } from '@/packages/shared';

export const membershipSchema = z.object({
  crewId: z.string(),
  uid: z.string(),
  joinedAtMs: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The device profile. It is saved unencrypted, so it holds no name, coordinate or key. */
export const profileSchema = z.object({
  /** Null until the first sign-in. While there is a crew, the uid that joined it. */
  uid: z.string().nullable(),
  createdAtMs: z.number(),
  activeCrewId: z.string().nullable(),
  joinedAtMs: z.number(),
  /** Why the last crew ended, until the user dismisses the message. */
  crewEndReason: z.enum(['removed', 'crew-deleted']).nullable(),
  /** Memberships that were left on this phone and that the server has yet to delete. */
  pendingLeaves: z.array(membershipSchema),

  sharingPaused: z.boolean(),
  /** When the sharing timer pauses the phone; null for "until I pause". */
  sharingEndsAtMs: z.number().nullable(),
  /** Null from the start of a sharing-state write until it is acknowledged. */
  acknowledgedSharingState: sharingStateSchema.nullable(),
  sharingRevision: z.number(),
  /** When the latest position write started, and when the latest acknowledged one did. */
  lastSentAtMs: z.number().nullable(),
  lastDeliveredAtMs: z.number().nullable(),
  backgroundUpdateCount: z.number(),
  /** The `createdAtMs` of the newest notification that was handled. */
  notificationCursorMs: z.number(),
  /** Server time minus the phone's time. */
  clockOffsetMs: z.number(),

  appearance: appearanceSchema,
  isSetupCardDismissed: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that belong to one membership, as they are without a crew. */
export const NO_CREW_PROFILE_FIELDS = {
  activeCrewId: null,
  joinedAtMs: 0,
  sharingEndsAtMs: null,
  acknowledgedSharingState: null,
  lastSentAtMs: null,
  lastDeliveredAtMs: null,
  backgroundUpdateCount: 0,
  notificationCursorMs: 0,
  isSetupCardDismissed: false,
} satisfies Partial<Profile>;

export function getMembership({ activeCrewId, uid, joinedAtMs }: Profile): Membership | null {
  return activeCrewId && uid ? { crewId: activeCrewId, uid, joinedAtMs } : null;
}

export const DEFAULT_PROFILE: Profile = {
  ...NO_CREW_PROFILE_FIELDS,
  uid: null,
  createdAtMs: 0,
  crewEndReason: null,
  pendingLeaves: [],
  sharingPaused: false,
  sharingRevision: 0,
  clockOffsetMs: 0,
  appearance: 'system',
};
