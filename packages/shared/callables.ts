import { z } from 'zod';

import {
  crewIdSchema,
  encodedEnvelopeSchema,
  invitationStateSchema,
  invitationTokenSchema,
  keySaltSchema,
  roleSchema,
  sharingStateSchema,
  timestampMsSchema,
  uidSchema,
} from './fields';
import { MAX_SEARCH_QUERY_LENGTH } from './limits';

export const invitationSchema = z.object({
  token: invitationTokenSchema,
  expiresAtMs: timestampMsSchema,
  state: invitationStateSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const placeKindSchema = z.enum([
  'festival-ground',
  'arena',
  'stadium',
  'concert-hall',
  'park',
  'town',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  kind: placeKindSchema,
  city: z.string(),
  country: z.string(),
  /** The alias that matched the query, such as "Glastonbury" for Worthy Farm. */
  matchedAlias: z.string().nullable(),
  /** 0 is the best match. The phone sorts places of equal rank by distance. */
  matchRank: z.number().int(),
});
export type Place = z.infer<typeof placeSchema>;

/** Every response carries the server's time, from which the phone measures its clock offset. */
const baseResponseSchema = z.object({ serverTimeMs: timestampMsSchema });

/** The crew's newest invitation after the call, whether or not the call changed it. */
const invitationResponseSchema = baseResponseSchema.extend({ invitation: invitationSchema });

const membershipResponseSchema = baseResponseSchema.extend({
  keySalt: keySaltSchema,
  member: z.object({
    uid: uidSchema,
    encDisplayName: encodedEnvelopeSchema,
    role: roleSchema,
    colorIndex: z.number().int(),
    joinedAtMs: timestampMsSchema,
    sharingState: sharingStateSchema,
    sharingRevision: z.number().int(),
  }),
});

const crewRequestSchema = z.strictObject({ crewId: crewIdSchema });
const supersededInvitationSchema = invitationSchema.pick({ token: true, state: true });

/** Request and response of each callable. Any call may arrive late, twice, or out of order. */
export const callableSchemas = {
  createCrew: {
    request: crewRequestSchema.extend({
      encName: encodedEnvelopeSchema,
      encDisplayName: encodedEnvelopeSchema,
    }),
    response: membershipResponseSchema,
  },
  /** With `supersedes: null` it creates the first invitation, or returns the newest unchanged. */
  createInvitation: {
    request: crewRequestSchema.extend({ supersedes: supersededInvitationSchema.nullable() }),
    response: invitationResponseSchema,
  },
  replaceInvitation: {
    request: crewRequestSchema.extend({ supersedes: supersededInvitationSchema }),
    response: invitationResponseSchema,
  },
  /** Stops the active invitation, unless the one that `token` names is already stopped. */
  stopInvitations: {
    request: crewRequestSchema.extend({ token: invitationTokenSchema }),
    response: invitationResponseSchema,
  },
  previewInvitation: {
    request: z.strictObject({ token: invitationTokenSchema }),
    response: baseResponseSchema.extend({
      crewId: crewIdSchema,
      encName: encodedEnvelopeSchema,
      memberCount: z.number().int(),
    }),
  },
  /** Returns an existing member's record unchanged. */
  joinCrew: {
    request: z.strictObject({
      token: invitationTokenSchema,
      encDisplayName: encodedEnvelopeSchema,
    }),
    response: membershipResponseSchema,
  },
  /** With `crewId: null` it reads nothing and answers `status: null`: a connectivity probe. */
  getMembershipStatus: {
    request: z.strictObject({ crewId: crewIdSchema.nullable() }),
    response: baseResponseSchema.extend({
      status: z.enum(['member', 'removed', 'crew-deleted']).nullable(),
    }),
  },
  /** Succeeds without a change if the membership with that `joinedAtMs` no longer exists. */
  leaveCrew: {
    request: crewRequestSchema.extend({ joinedAtMs: timestampMsSchema }),
    response: baseResponseSchema,
  },
  removeMember: {
    request: crewRequestSchema.extend({ uid: uidSchema, joinedAtMs: timestampMsSchema }),
    response: baseResponseSchema,
  },
  transferOrganizerRole: {
    request: crewRequestSchema.extend({ uid: uidSchema }),
    response: baseResponseSchema,
  },
  deleteCrew: { request: crewRequestSchema, response: baseResponseSchema },
  deleteAccount: { request: z.strictObject({}), response: baseResponseSchema },
  searchPlaces: {
    request: z.strictObject({ query: z.string().max(MAX_SEARCH_QUERY_LENGTH) }),
    response: baseResponseSchema.extend({ places: z.array(placeSchema) }),
  },
  sendFindRequest: { request: crewRequestSchema, response: baseResponseSchema },
} as const;

export type CallableName = keyof typeof callableSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof callableSchemas)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof callableSchemas)[Name]['response']
>;
