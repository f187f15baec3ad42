import type { z } from 'zod';
import type { KeyValueStorage } from '../adapters/storage';

/** Part of every key. A release that changes a stored shape migrates the rows to the next version. */
const STORAGE_FORMAT_VERSION = 1;

/** JSON rows under one key prefix. */
export interface ScopedStorage {
  read: <Schema extends z.ZodType>(key: string, schema: Schema) => Promise<z.output<Schema> | null>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  listKeys: (keyPrefix?: string) => Promise<string[]>;
}

function createScopedStorage(storage: KeyValueStorage, scope: string): ScopedStorage {
  const prefix = `wayfinch:v${STORAGE_FORMAT_VERSION}:${scope}:`;
  return {
    read: async (key, schema) => {
      const json = await storage.getItem(prefix + key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    remove: async (keys) => {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
    listKeys: async (keyPrefix = '') => {
      const allKeys = await storage.getAllKeys();
      return allKeys
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .map((key) => key.slice(prefix.length));
    },
  };
}

/** Sign-out clears these rows. An expired session does not. */
export function createUserStorage(storage: KeyValueStorage, userId: string): ScopedStorage {
  return createScopedStorage(storage, `user:${userId}`);
}

export function createDeviceStorage(storage: KeyValueStorage): ScopedStorage {
  return createScopedStorage(storage, 'device');
}
