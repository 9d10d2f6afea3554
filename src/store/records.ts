import { z } from 'zod';

import type { KeyValueStorage } from '../platform/types';

/** A change to a stored shape needs a new version and a migration in `decodeRecord`. */
const FORMAT_VERSION = 1;

/** Before Android 12, SQLite accepts at most 999 keys in one statement. */
const MAX_KEYS_PER_CALL = 500;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null for a missing or corrupt record, so that it affects no other record. */
function decodeRecord<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).data);
  } catch {
    return null;
  }
}

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(splitKeys(keys).map((batch) => storage.removeMany(batch)));
}

export interface StoredRecord<Value> {
  read(storage: KeyValueStorage): Promise<Value | null>;
  write(storage: KeyValueStorage, value: Value): Promise<void>;
}

export function defineRecord<Value>(key: string, schema: z.ZodType<Value>): StoredRecord<Value> {
  return {
    read: async (storage) => decodeRecord(await storage.getItem(key), schema),
    write: (storage, value) => storage.setItem(key, encodeRecord(value)),
  };
}

/** Records of one kind, each under its own storage key. */
export interface StoredCollection<Value> {
  getRecord(id: string): StoredRecord<Value>;
  readAll(storage: KeyValueStorage): Promise<Value[]>;
  remove(storage: KeyValueStorage, ids: string[]): Promise<void>;
  removeAllExcept(storage: KeyValueStorage, retainedIds: string[]): Promise<void>;
}

export function defineCollection<Value>(
  name: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  const getKey = (id: string): string => `${name}/${id}`;
  const listKeys = async (storage: KeyValueStorage): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(getKey('')));

  return {
    getRecord: (id) => defineRecord(getKey(id), schema),
    async readAll(storage) {
      const batches = splitKeys(await listKeys(storage));
      const results = await Promise.all(batches.map((batch) => storage.getMany(batch)));
      const texts = results.flatMap((result) => Object.values(result));
      return texts.map((text) => decodeRecord(text, schema)).filter((value) => value !== null);
    },
    remove: (storage, ids) => removeKeys(storage, ids.map(getKey)),
    async removeAllExcept(storage, retainedIds) {
      const retainedKeys = new Set(retainedIds.map(getKey));
      const staleKeys = (await listKeys(storage)).filter((key) => !retainedKeys.has(key));
      await removeKeys(storage, staleKeys);
    },
  };
}
