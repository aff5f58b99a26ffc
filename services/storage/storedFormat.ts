import { base64 } from '@scure/base';
import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters';
import { AppError } from '@/lib/appError';

import { createTaskQueue } from '../concurrency';

const FORMAT_VERSION = 1;

export const keyBytesSchema = z.codec(z.base64(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (bytes) => base64.encode(bytes),
});

/** Transforms a record's JSON text on its way to and from storage. */
export interface TextCipher {
  encrypt(json: string): string;
  decrypt(storedText: string): string;
}

const NO_CIPHER: TextCipher = { encrypt: (json) => json, decrypt: (storedText) => storedText };

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'corrupt'; error: unknown };

/** Operations run in call order, and reject with `storage-failure` when the storage does. */
export interface StoredRecord<Value> {
  read(cipher?: TextCipher): Promise<ReadResult<Value>>;
  write(value: Value, cipher?: TextCipher): Promise<void>;
  remove(): Promise<void>;
}

/** A value that is stored under `key` as the JSON `{ version, data }`. */
export function createStoredRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredRecord<Value> {
  const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  const enqueue = createTaskQueue();

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue(operation).catch((cause: unknown) => {
      throw new AppError('storage-failure', { cause });
    });
  }

  return {
    async read(cipher = NO_CIPHER) {
      const storedText = await runOperation(() => storage.read(key));
      if (storedText === null) return { status: 'missing' };
      try {
        const record = recordSchema.parse(JSON.parse(cipher.decrypt(storedText)));
        return { status: 'found', value: record.data };
      } catch (error) {
        return { status: 'corrupt', error };
      }
    },

    write: (value, cipher = NO_CIPHER) =>
      runOperation(() => {
        const record = { version: FORMAT_VERSION, data: z.encode(schema, value) };
        return storage.write(key, cipher.encrypt(JSON.stringify(record)));
      }),

    remove: () => runOperation(() => storage.remove(key)),
  };
}

export function getFoundValue<Value>(result: ReadResult<Value>): Value | null {
  return result.status === 'found' ? result.value : null;
}
