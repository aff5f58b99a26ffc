import { EMPTY_CREW_STATE, type CrewState } from '@/stores/crewStore';
import { DEFAULT_PROFILE, type Profile } from '@/stores/profileStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { createStorageCipher } from '../payloads';
import type { CrewKeyRecord, Records } from './records';
import { getFoundValue, type ReadResult } from './storedFormat';

export interface SavedState {
  profile: Profile;
  /** Null without a crew, and when the saved crew's key is gone. */
  credentials: CrewCredentials | null;
  crew: CrewState;
  /** True if a wipe was interrupted: the profile has no crew, but a key remains. */
  hasOrphanedKey: boolean;
}

function resolveProfile(
  context: ServiceContext,
  result: ReadResult<Profile>,
  keyRecord: CrewKeyRecord | null,
): Profile {
  if (result.status === 'found') return result.value;
  const newProfile = { ...DEFAULT_PROFILE, createdAtMs: context.adapters.clock.getNowMs() };
  if (result.status === 'missing') return newProfile;

  context.reportError('read-profile', result.error);
  // The pause flag and the sharing timer are lost, so only Resume may restart sharing.
  const pausedProfile = { ...newProfile, sharingPaused: true };
  if (!keyRecord) return pausedProfile;
  const { crewId, uid, joinedAtMs } = keyRecord;
  return { ...pausedProfile, activeCrewId: crewId, uid, joinedAtMs };
}

/** The cache only repeats the server's data, so the app opens without it if it is unreadable. */
async function loadCrewCache(
  context: ServiceContext,
  records: Records,
  credentials: CrewCredentials,
): Promise<CrewState> {
  const result = await records.crewCache
    .read(createStorageCipher('crew-cache', credentials, context.adapters.random))
    .catch((error: unknown) => ({ status: 'corrupt', error }) as const);
  if (result.status === 'corrupt') context.reportError('read-crew-cache', result.error);
  return getFoundValue(result) ?? EMPTY_CREW_STATE;
}

/** Only reads. Rejects if the profile, the pause marker or the key cannot be read. */
export async function loadSavedState(
  context: ServiceContext,
  records: Records,
): Promise<SavedState> {
  const [profileResult, pauseMarkerResult, keyResult] = await Promise.all([
    records.profile.read(),
    records.pauseMarker.read(),
    records.crewKey.read(),
  ]);
  const keyRecord = getFoundValue(keyResult);
  const savedProfile = resolveProfile(context, profileResult, keyRecord);
  const profile = {
    ...savedProfile,
    sharingPaused: savedProfile.sharingPaused || pauseMarkerResult.status !== 'missing',
  };

  const credentials =
    keyRecord?.crewId === profile.activeCrewId && keyRecord.uid === profile.uid ? keyRecord : null;
  return {
    profile,
    credentials,
    crew: credentials ? await loadCrewCache(context, records, credentials) : EMPTY_CREW_STATE,
    hasOrphanedKey: profileResult.status === 'found' && !profile.activeCrewId && keyRecord !== null,
  };
}
