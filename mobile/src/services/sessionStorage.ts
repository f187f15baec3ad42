import { userChangesSchema, userSchema } from '@wayfinch/common';
import { z } from 'zod';
import type { KeyValueStorage, TokenStorage } from '../adapters/storage';
import { createDeviceStorage } from './scopedStorage';

const PROFILE_KEY = 'profile';

const storedProfileSchema = z.object({
  user: userSchema,
  /** Settings that `user` already shows and that the API has not confirmed. */
  unsyncedChanges: userChangesSchema,
});
type StoredProfile = z.infer<typeof storedProfileSchema>;

export interface Session extends StoredProfile {
  token: string;
}

/** Keeps the token in `tokenStorage` and the profile, which exceeds its size limit, in `storage`. */
export function createSessionStorage(storage: KeyValueStorage, tokenStorage: TokenStorage) {
  const deviceStorage = createDeviceStorage(storage);

  async function readSession(): Promise<Session | null> {
    const profile = await deviceStorage.read(PROFILE_KEY, storedProfileSchema);
    // The iOS keychain outlives an uninstall, so a token with no profile is not a session.
    if (!profile) return null;
    const token = await tokenStorage.readToken();
    return token === null ? null : { ...profile, token };
  }

  function writeProfile({ user, unsyncedChanges }: StoredProfile): Promise<void> {
    return deviceStorage.write(PROFILE_KEY, { user, unsyncedChanges });
  }

  async function writeSession(session: Session): Promise<void> {
    await tokenStorage.writeToken(session.token);
    await writeProfile(session);
  }

  async function clearSession(): Promise<void> {
    await deviceStorage.remove([PROFILE_KEY]);
    await tokenStorage.deleteToken();
  }

  return { readSession, writeProfile, writeSession, clearSession };
}
