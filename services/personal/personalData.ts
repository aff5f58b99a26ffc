import type { Unsubscribe } from '@/adapters';
import { CREW_KEY_BYTES } from '@/packages/shared';
import { EMPTY_PERSONAL_STATE, type PersonalState } from '@/stores/personalStore';

import { createTaskQueue } from '../concurrency';
import type { ServiceContext } from '../context';
import { createStorageCipher } from '../payloads';
import type { Records } from '../storage/records';
import { getFoundValue, type TextCipher } from '../storage/storedFormat';

/** The saved spots and the search history, encrypted with a key that never leaves the phone. */
export interface PersonalData {
  /** Never rejects: `update` loads again before it writes. */
  load(): Promise<void>;
  /** The store changes only once the change is saved. */
  update(getChanges: (state: PersonalState) => Partial<PersonalState>): Promise<void>;
  wipe(): Promise<void>;
  /** Repeats a failed load whenever the app comes to the foreground. */
  start(): Unsubscribe;
}

export function createPersonalData(context: ServiceContext, records: Records): PersonalData {
  const { adapters, stores } = context;
  const enqueue = createTaskQueue();
  let isLoaded = false;
  let deviceKey: Uint8Array | null = null;

  function createCipher(key: Uint8Array): TextCipher {
    return createStorageCipher('personal-data', { crewId: '', crewKey: key }, adapters.random);
  }

  async function loadOnce(): Promise<void> {
    if (isLoaded) return;
    deviceKey = getFoundValue(await records.deviceKey.read());
    if (deviceKey) {
      const result = await records.personalData.read(createCipher(deviceKey));
      if (result.status === 'corrupt') context.reportError('read-personal-data', result.error);
      stores.personal.setState(getFoundValue(result) ?? EMPTY_PERSONAL_STATE);
    }
    isLoaded = true;
  }

  async function getDeviceKey(): Promise<Uint8Array> {
    if (deviceKey) return deviceKey;
    const newKey = adapters.random.getBytes(CREW_KEY_BYTES);
    await records.deviceKey.write(newKey);
    deviceKey = newKey;
    return newKey;
  }

  function load(): Promise<void> {
    return enqueue(loadOnce).catch((error: unknown) =>
      context.reportError('read-personal-data', error),
    );
  }

  return {
    load,

    start: () =>
      stores.device.subscribe((current, previous) => {
        if (current.isForeground && !previous.isForeground) void load();
      }),

    update: (getChanges) =>
      enqueue(async () => {
        // Writing over data that could not be read would lose it.
        await loadOnce();
        const current = stores.personal.getState();
        const updated = { ...current, ...getChanges(current) };
        await records.personalData.write(updated, createCipher(await getDeviceKey()));
        stores.personal.setState(updated);
      }),

    wipe: () =>
      enqueue(async () => {
        deviceKey = null;
        stores.personal.setState(EMPTY_PERSONAL_STATE);
        await Promise.all([records.deviceKey.remove(), records.personalData.remove()]);
      }),
  };
}
