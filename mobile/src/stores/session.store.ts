import type { SignInRequest, User, UserChanges } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from '../adapters/appAdapters';
import type { ApiClient } from '../services/apiClient';
import { createUserStorage } from '../services/scopedStorage';
import { createSessionStorage, type Session } from '../services/sessionStorage';
import {
  createSession,
  deleteSession,
  fetchCurrentUser,
  updateCurrentUser,
} from '../services/user.api';

type SignOutHandler = (userId: string) => Promise<void>;

interface SessionState {
  restoreStatus: 'pending' | 'done' | 'failed';
  session: Session | null;
  /** True from the API's rejection of the token until the next sign-in. */
  isExpired: boolean;
  restoreSession: () => Promise<void>;
  signIn: (credentials: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
  /** Ends the session on this device and deletes the user's data from it. */
  clearUserData: () => Promise<void>;
  /** Ends the session on this device, and keeps the user's data for the next sign-in. */
  expireSession: () => void;
  /** Registers the deletion of user data that is kept outside the user storage. */
  addSignOutHandler: (handler: SignOutHandler) => void;
  /** Resolves once the API has stored `changes`, and rejects otherwise. */
  saveProfile: (changes: UserChanges) => Promise<void>;
  /** Applies `changes` at once, offline too, and sends them when the API is reachable. */
  changeSettings: (changes: UserChanges) => void;
  /** Sends unsynced settings and loads the current user. Logs a failure instead of rejecting. */
  syncUser: () => Promise<void>;
}

type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  { storage, tokenStorage, logError }: Pick<AppAdapters, 'storage' | 'tokenStorage' | 'logError'>,
  apiClient: ApiClient,
): SessionStore {
  const sessionStorage = createSessionStorage(storage, tokenStorage);
  const signOutHandlers: SignOutHandler[] = [];
  let lastUserRequest = Promise.resolve();

  return createStore<SessionState>((set, get) => {
    function setProfile(session: Session, user: User, unsyncedChanges: UserChanges): void {
      const nextSession = { ...session, user: { ...user, ...unsyncedChanges }, unsyncedChanges };
      set({ session: nextSession });
      sessionStorage.writeProfile(nextSession).catch(logError);
    }

    async function sendUserChanges(token: string | undefined, changes: UserChanges): Promise<void> {
      const { session } = get();
      if (!session || session.token !== token) return;

      const body = { ...session.unsyncedChanges, ...changes };
      const user = await (Object.keys(body).length > 0
        ? updateCurrentUser(apiClient, body)
        : fetchCurrentUser(apiClient));

      const latestSession = get().session;
      if (latestSession?.token !== token) return;
      const hasNewerChanges = latestSession.unsyncedChanges !== session.unsyncedChanges;
      setProfile(latestSession, user, hasNewerChanges ? latestSession.unsyncedChanges : {});
    }

    /** Requests run one at a time, so that an older value never overwrites a newer one. */
    function enqueueUserChanges(changes: UserChanges): Promise<void> {
      const token = get().session?.token;
      const request = lastUserRequest.then(() => sendUserChanges(token, changes));
      lastUserRequest = request.catch(logError);
      return request;
    }

    return {
      restoreStatus: 'pending',
      session: null,
      isExpired: false,

      restoreSession: async () => {
        try {
          set({ session: await sessionStorage.readSession(), restoreStatus: 'done' });
        } catch (error) {
          logError(error);
          set({ restoreStatus: 'failed' });
        }
      },

      signIn: async (credentials) => {
        const session = { ...(await createSession(apiClient, credentials)), unsyncedChanges: {} };
        await sessionStorage.writeSession(session);
        set({ session, isExpired: false });
      },

      signOut: async () => {
        // Not awaited, so that sign-out also works offline.
        if (get().session) deleteSession(apiClient).catch(logError);
        await get().clearUserData();
      },

      clearUserData: async () => {
        const userId = get().session?.user.id;
        if (!userId) return;

        set({ session: null });
        await sessionStorage.clearSession();
        const userStorage = createUserStorage(storage, userId);
        await userStorage.remove(await userStorage.listKeys());
        await Promise.all(signOutHandlers.map((handler) => handler(userId)));
      },

      expireSession: () => {
        set({ session: null, isExpired: true, restoreStatus: 'done' });
        sessionStorage.clearSession().catch(logError);
      },

      addSignOutHandler: (handler) => {
        signOutHandlers.push(handler);
      },

      saveProfile: enqueueUserChanges,

      changeSettings: (changes) => {
        const { session, syncUser } = get();
        if (!session) return;
        setProfile(session, session.user, { ...session.unsyncedChanges, ...changes });
        void syncUser();
      },

      syncUser: () => {
        void enqueueUserChanges({});
        return lastUserRequest;
      },
    };
  });
}

/** Calls `listener` when a session starts (restore or sign-in) and, with null, when it ends. */
export function subscribeToSession(
  sessionStore: SessionStore,
  listener: (session: Session | null) => void,
): () => void {
  return sessionStore.subscribe(({ session }, previousState) => {
    if (session?.token !== previousState.session?.token) listener(session);
  });
}
