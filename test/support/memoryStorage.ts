import type { KeyValueStorage, TokenStorage } from '@wayfinch/mobile/src/adapters/storage';

export function createMemoryStorage(): KeyValueStorage {
  const rows = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(rows.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...rows.keys()]),
    setItem: (key, value) => {
      rows.set(key, value);
      return Promise.resolve();
    },
    multiRemove: (keys) => {
      for (const key of keys) rows.delete(key);
      return Promise.resolve();
    },
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    readToken: () => storage.getItem('token'),
    writeToken: (token) => storage.setItem('token', token),
    deleteToken: () => storage.multiRemove(['token']),
  };
}
