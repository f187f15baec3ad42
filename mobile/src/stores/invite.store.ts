import { findInviteCode } from '@wayfinch/common';
import { Linking } from 'react-native';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { createDeviceStorage } from '../services/scopedStorage';

const INVITE_CODE_KEY = 'pendingInviteCode';

interface InviteState {
  /** The code of an opened invite link, until a signed-in screen has shown it. */
  pendingInviteCode: string | null;
  setPendingInviteCode: (inviteCode: string | null) => void;
}

export function createInviteStore({ adapters }: CoreRuntime): StoreApi<InviteState> {
  // Stored, because the system may end the app while the user fetches the sign-in code.
  const deviceStorage = createDeviceStorage(adapters.storage);
  const inviteStore = createStore<InviteState>((set) => ({
    pendingInviteCode: null,
    setPendingInviteCode: (pendingInviteCode) => {
      set({ pendingInviteCode });
      deviceStorage.write(INVITE_CODE_KEY, pendingInviteCode).catch(adapters.logError);
    },
  }));

  function receiveUrl(url: string | null): void {
    const inviteCode = url && findInviteCode(url);
    if (inviteCode) inviteStore.getState().setPendingInviteCode(inviteCode);
  }

  async function restoreInvite(): Promise<void> {
    const storedCode = await deviceStorage.read(INVITE_CODE_KEY, z.string().nullable());
    inviteStore.setState((state) => ({ pendingInviteCode: state.pendingInviteCode ?? storedCode }));
    receiveUrl(await Linking.getInitialURL());
  }

  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  restoreInvite().catch(adapters.logError);
  return inviteStore;
}
