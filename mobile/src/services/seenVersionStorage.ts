import { z } from 'zod';
import type { KeyValueStorage } from '../adapters/storage';
import { createUserStorage } from './scopedStorage';

/** The last version of a plan that the user had on screen on this device. */
export function createSeenVersionStorage(storage: KeyValueStorage, userId: string, planId: string) {
  const userStorage = createUserStorage(storage, userId);
  const key = `planSeenVersion:${planId}`;
  return {
    readVersion: () => userStorage.read(key, z.int()),
    writeVersion: (version: number) => userStorage.write(key, version),
  };
}
