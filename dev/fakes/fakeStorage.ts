import type { KeyValueStorage } from '@/adapters';

/** The part of the Web Storage interface that the fake needs, so `sessionStorage` fits. */
export interface BackingStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface FakeStorage extends KeyValueStorage {
  /** Makes the next `count` reads reject, as a locked keychain does. 0 ends the failures. */
  failReads(count?: number): void;
  /** Makes the next `count` writes and removals reject, as a full disk does. 0 ends the failures. */
  failWrites(count?: number): void;
  /** The current value of each key written through this fake, regardless of injected failures. */
  getEntries(): Record<string, string>;
}

function createMemoryBackingStore(): BackingStore {
  const entries = new Map<string, string>();
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
  };
}

export function createFakeStorage(
  backingStore: BackingStore = createMemoryBackingStore(),
): FakeStorage {
  const writtenKeys = new Set<string>();
  const remainingFailures = { read: 0, write: 0 };

  function throwInjectedFailure(operation: 'read' | 'write', key: string): void {
    if (remainingFailures[operation] === 0) return;
    remainingFailures[operation] -= 1;
    throw new Error(`Injected ${operation} failure for key "${key}"`);
  }

  return {
    async read(key) {
      throwInjectedFailure('read', key);
      return backingStore.getItem(key);
    },
    async write(key, value) {
      throwInjectedFailure('write', key);
      backingStore.setItem(key, value);
      writtenKeys.add(key);
    },
    async remove(key) {
      throwInjectedFailure('write', key);
      backingStore.removeItem(key);
    },
    failReads(count = Infinity) {
      remainingFailures.read = count;
    },
    failWrites(count = Infinity) {
      remainingFailures.write = count;
    },
    getEntries() {
      const entries: Record<string, string> = {};
      for (const key of writtenKeys) {
        const value = backingStore.getItem(key);
        if (value !== null) entries[key] = value;
      }
      return entries;
    },
  };
}
