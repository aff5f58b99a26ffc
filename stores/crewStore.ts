import { z } from 'zod';

import {
  arrivalSchema,
  meetingPointSchema,
  memberSchema,
  positionSchema,
  statusUpdateSchema,
} from '@/lib/model';
import { invitationSchema } from '@/packages/shared';

/** The decrypted crew. The encrypted cache holds exactly this, so a change needs a migration. */
export const crewStateSchema = z.object({
  /** Null until the first sync if the cache was lost. */
  name: z.string().nullable(),
  /** The current salt, then the previous one if there is one. */
  keySalts: z.array(z.string()),
  /** By uid, including this phone's member. An unchanged entry keeps its object identity. */
  members: z.record(z.string(), memberSchema),
  /** By uid, friends only: the own fix is in the device store. Unchanged entries keep identity. */
  positions: z.record(z.string(), positionSchema),
  meetingPoint: meetingPointSchema.nullable(),
  arrivals: z.record(z.string(), arrivalSchema),
  /** This phone's arrival that the server has not acknowledged. */
  pendingArrival: arrivalSchema.nullable(),
  ownStatus: statusUpdateSchema,
  /** The newest invitation; only an organizer has it. */
  invitation: invitationSchema.nullable(),
});
export type CrewState = z.infer<typeof crewStateSchema>;

export const EMPTY_CREW_STATE: CrewState = {
  name: null,
  keySalts: [],
  members: {},
  positions: {},
  meetingPoint: null,
  arrivals: {},
  pendingArrival: null,
  ownStatus: { status: null, statusAtMs: 0 },
  invitation: null,
};
