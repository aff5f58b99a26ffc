import type { Unsubscribe } from '@/adapters';
import { EMPTY_CREW_STATE, type CrewState } from '@/stores/crewStore';
import { NO_CREW_PROFILE_FIELDS, type Profile } from '@/stores/profileStore';

import type { CrewCredentials, ServiceContext } from '../context';
import { createStorageCipher } from '../payloads';
import { combineSubscriptions } from '../runWhile';
import { createAutosave } from '../storage/autosave';
import { loadSavedState } from '../storage/loadSavedState';
import type { CrewKeyRecord, Records } from '../storage/records';

/** The one owner of the crew key, the session's status, and their saved copies. */
export interface Session {
  getCredentials(): CrewCredentials | null;
  /** Fills the stores from storage, and saves their changes until unsubscribed. */
  load(): Promise<Unsubscribe>;
  /** Replaces any current crew. Resolves with whether the profile was saved. */
  enterCrew(
    keyRecord: CrewKeyRecord,
    crew: CrewState,
    profileChanges: Partial<Profile>,
  ): Promise<boolean>;
  /** Stops everything at once, then deletes the key and the cache. False if a restart would undo it. */
  wipeCrew(profileChanges: Partial<Profile>): Promise<boolean>;
  saveProfile(): Promise<boolean>;
  saveCrewCache(): Promise<boolean>;
}

/** Friends move every few seconds; any other change is rare enough to save at once. */
function isOnlyMovement(current: CrewState, previous: CrewState): boolean {
  return (
    current.positions !== previous.positions &&
    current.members === previous.members &&
    Object.keys(current.positions).length === Object.keys(previous.positions).length
  );
}

export function createSession(context: ServiceContext, records: Records): Session {
  const { adapters, stores } = context;
  let credentials: CrewCredentials | null = null;

  const profileAutosave = createAutosave(context, 'save-profile', () =>
    records.profile.write(stores.profile.getState()),
  );
  const cacheAutosave = createAutosave(context, 'save-crew-cache', async () => {
    if (!credentials) return;
    const cipher = createStorageCipher('crew-cache', credentials, adapters.random);
    await records.crewCache.write(stores.crew.getState(), cipher);
  });

  function setCredentials(newCredentials: CrewCredentials | null): void {
    credentials = newCredentials;
    const statusWithoutKey = stores.profile.getState().activeCrewId ? 'rejoin-required' : 'no-crew';
    stores.session.setState({ status: credentials ? 'in-crew' : statusWithoutKey });
  }

  async function deleteCrewRecords(): Promise<boolean> {
    try {
      await Promise.all([records.crewKey.remove(), records.crewCache.remove()]);
      return true;
    } catch (error) {
      // The next launch finds the key orphaned, and deletes both.
      context.reportError('delete-crew-records', error);
      return false;
    }
  }

  function handleSignIn(signedInUid: string): void {
    const { uid, activeCrewId } = stores.profile.getState();
    if (signedInUid === uid) return;
    // The saved uid and key stay: only Rejoin or Leave replaces them.
    if (activeCrewId) setCredentials(null);
    else stores.profile.setState({ uid: signedInUid });
  }

  return {
    getCredentials: () => credentials,
    saveProfile: profileAutosave.saveNow,
    saveCrewCache: cacheAutosave.saveNow,

    async load() {
      const saved = await loadSavedState(context, records);
      if (saved.hasOrphanedKey) await deleteCrewRecords();
      stores.profile.setState(saved.profile);
      stores.crew.setState(saved.crew);
      setCredentials(saved.credentials);

      return combineSubscriptions([
        profileAutosave.start(),
        cacheAutosave.start(),
        stores.profile.subscribe(() => void profileAutosave.saveNow()),
        stores.crew.subscribe((current, previous) => {
          if (isOnlyMovement(current, previous)) cacheAutosave.saveSoon();
          else void cacheAutosave.saveNow();
        }),
        stores.connection.subscribe(({ signedInUid }, previous) => {
          if (signedInUid && signedInUid !== previous.signedInUid) handleSignIn(signedInUid);
        }),
      ]);
    },

    async enterCrew(keyRecord, crew, profileChanges) {
      await records.crewKey.write(keyRecord);
      const { crewId, uid, joinedAtMs } = keyRecord;
      // No service may see the old crew's key beside the new crew's state.
      credentials = null;
      stores.inbox.setState({ findRequestUid: null });
      stores.profile.setState({
        ...NO_CREW_PROFILE_FIELDS,
        activeCrewId: crewId,
        uid,
        joinedAtMs,
        crewEndReason: null,
        ...profileChanges,
      });
      stores.crew.setState(crew);
      setCredentials(keyRecord);
      return profileAutosave.saveNow();
    },

    async wipeCrew(profileChanges) {
      credentials = null;
      stores.profile.setState({ ...NO_CREW_PROFILE_FIELDS, ...profileChanges });
      setCredentials(null);
      stores.crew.setState(EMPTY_CREW_STATE);
      stores.inbox.setState({ findRequestUid: null, toasts: [] });
      const saveResults = await Promise.all([profileAutosave.saveNow(), deleteCrewRecords()]);
      await adapters.localNotifications
        .dismissAll()
        .catch((error: unknown) => context.reportError('dismiss-notifications', error));
      return saveResults.includes(true);
    },
  };
}
