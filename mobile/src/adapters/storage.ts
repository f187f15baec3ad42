import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'
>;

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
