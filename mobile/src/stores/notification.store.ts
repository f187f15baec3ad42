import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionState } from '../adapters/locationSource';
import type { CoreRuntime } from '../runtime/createCoreRuntime';

interface NotificationState {
  /** Null until the first read. */
  permission: PermissionState | null;
  /** The place of a pressed notification, until a screen has shown it. */
  pressedPlaceId: string | null;
  /** Shows the system prompt, or opens the system settings when the permission is blocked. */
  requestPermission: () => Promise<void>;
  clearPress: () => void;
}

export function createNotificationStore(core: CoreRuntime): StoreApi<NotificationState> {
  const { guideNotifier, openSystemSettings, logError } = core.adapters;
  const store = createStore<NotificationState>((set, get) => ({
    permission: null,
    pressedPlaceId: null,
    requestPermission: () => (get().permission === 'blocked' ? openSystemSettings() : showPrompt()),
    clearPress: () => set({ pressedPlaceId: null }),
  }));

  async function refreshPermission(): Promise<void> {
    store.setState({ permission: await guideNotifier.getPermission() });
  }

  async function showPrompt(): Promise<void> {
    await guideNotifier.requestPermission();
    await refreshPermission();
  }

  // Only guides in the background need notifications, so the prompt follows that grant.
  core.locationStore.subscribe(({ permissions }, { permissions: previousPermissions }) => {
    const wasMissing = previousPermissions !== null && previousPermissions.background !== 'granted';
    if (wasMissing && permissions?.background === 'granted') showPrompt().catch(logError);
  });
  focusManager.subscribe((isFocused) => {
    if (isFocused) refreshPermission().catch(logError);
  });
  refreshPermission().catch(logError);
  guideNotifier
    .subscribeToPresses((pressedPlaceId) => store.setState({ pressedPlaceId }))
    .catch(logError);

  return store;
}
