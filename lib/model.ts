import { z } from 'zod';

import { roleSchema, sharingStateSchema } from '@/packages/shared';

// The decrypted domain model. Every `…AtMs` is in server-corrected epoch milliseconds.

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const fixSchema = coordinatesSchema.extend({
  /** Null when the provider reports none. */
  accuracyM: z.number().nonnegative().nullable(),
  fixAtMs: z.number(),
});
export type Fix = z.infer<typeof fixSchema>;

export const memberStatusSchema = z.enum(['staying-here', 'on-my-way', 'come-find-me']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const statusUpdateSchema = z.object({
  status: memberStatusSchema.nullable(),
  /** When `status` was set or cleared; 0 if never. */
  statusAtMs: z.number(),
});
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;

export const positionSchema = z.object({
  ...fixSchema.shape,
  ...statusUpdateSchema.shape,
  batteryPercent: z.number().min(0).max(100).nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export const memberSchema = z.object({
  uid: z.string(),
  /** Null when the name failed to decrypt. */
  displayName: z.string().nullable(),
  role: roleSchema,
  colorIndex: z.number(),
  joinedAtMs: z.number(),
  sharingState: sharingStateSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const labeledCoordinatesSchema = coordinatesSchema.extend({
  /** Empty when there is no label. */
  label: z.string(),
});
export type LabeledCoordinates = z.infer<typeof labeledCoordinatesSchema>;

export const meetingPointSchema = labeledCoordinatesSchema.extend({ setAtMs: z.number() });
export type MeetingPoint = z.infer<typeof meetingPointSchema>;

export const arrivalSchema = z.object({
  arrivalId: z.string(),
  /** `MEETING_TARGET`, or the uid of the member who was found. */
  target: z.string(),
  /** The `setAtMs` of the meeting point that was reached; null when a member was found. */
  meetingPointSetAtMs: z.number().nullable(),
  atMs: z.number(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const spotSchema = labeledCoordinatesSchema.extend({ id: z.string() });
export type Spot = z.infer<typeof spotSchema>;

export const searchHistoryEntrySchema = z.object({ text: z.string(), atMs: z.number() });

export type SharingDuration = 'two-hours' | 'until-6am' | 'three-days' | 'until-paused';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

/** What an invitation link carries in its fragment. */
export interface InvitationSecret {
  token: string;
  crewKey: Uint8Array;
}
