import { z } from 'zod';

import type { Adapters } from '@/adapters';
import { crewStateSchema, type CrewState } from '@/stores/crewStore';
import { personalStateSchema, type PersonalState } from '@/stores/personalStore';
import { membershipSchema, profileSchema, type Profile } from '@/stores/profileStore';

import { createStoredRecord, keyBytesSchema, type StoredRecord } from './storedFormat';

/** Repeats the membership, so that a corrupt profile can be rebuilt from it. */
const crewKeyRecordSchema = membershipSchema.extend({ crewKey: keyBytesSchema });
export type CrewKeyRecord = z.infer<typeof crewKeyRecordSchema>;

/** A create (`token` is null) or a join that was sent and may yet reach the server. */
const pendingAdmissionSchema = z.object({
  crewId: z.string(),
  crewKey: keyBytesSchema,
  crewName: z.string(),
  displayName: z.string(),
  token: z.string().nullable(),
  sentAtMs: z.number(),
});
export type PendingAdmission = z.infer<typeof pendingAdmissionSchema>;

/** Everything that the app saves on the phone, apart from Firebase's own sign-in record. */
export interface Records {
  profile: StoredRecord<Profile>;
  /** Encrypted with the crew key. */
  crewCache: StoredRecord<CrewState>;
  /** Encrypted with the device key. */
  personalData: StoredRecord<PersonalState>;
  crewKey: StoredRecord<CrewKeyRecord>;
  pendingAdmission: StoredRecord<PendingAdmission>;
  deviceKey: StoredRecord<Uint8Array>;
  /** A second copy of the pause flag, which keeps the phone paused if the profile was not saved. */
  pauseMarker: StoredRecord<true>;
}

export function createRecords({ storage, secureStorage }: Adapters): Records {
  return {
    profile: createStoredRecord(storage, 'profile', profileSchema),
    crewCache: createStoredRecord(storage, 'crewCache', crewStateSchema),
    personalData: createStoredRecord(storage, 'personalData', personalStateSchema),
    crewKey: createStoredRecord(secureStorage, 'crewKey', crewKeyRecordSchema),
    pendingAdmission: createStoredRecord(secureStorage, 'pendingAdmission', pendingAdmissionSchema),
    deviceKey: createStoredRecord(secureStorage, 'deviceKey', keyBytesSchema),
    pauseMarker: createStoredRecord(secureStorage, 'pauseMarker', z.literal(true)),
  };
}
