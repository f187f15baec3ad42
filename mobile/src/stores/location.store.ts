import type { LocationSample } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from '../adapters/appAdapters';
import type { LocationPermissions } from '../adapters/locationSource';

interface LocationState {
  /** Null until the first read. */
  permissions: LocationPermissions | null;
  lastReading: LocationSample | null;
  refreshPermissions: () => Promise<void>;
  /** Shows the system prompt, or opens the system settings when the permission is blocked. */
  requestPermission: (scope: 'foreground' | 'background') => Promise<void>;
  /** Requests the foreground permission unless it is granted. Resolves to whether it is now. */
  ensureForegroundPermission: () => Promise<boolean>;
  readCurrentLocation: () => Promise<LocationSample>;
  /** Keeps `lastReading` current until the returned function is called. */
  watchLocation: () => () => void;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({
  locationSource,
  openSystemSettings,
  logError,
}: AppAdapters): LocationStore {
  return createStore<LocationState>((set, get) => ({
    permissions: null,
    lastReading: null,

    refreshPermissions: async () => {
      const permissions = await locationSource.getPermissions();
      set({
        permissions,
        lastReading: permissions.foreground === 'granted' ? get().lastReading : null,
      });
    },

    requestPermission: async (scope) => {
      if (get().permissions?.[scope] === 'blocked') return openSystemSettings();

      if (scope === 'foreground') await locationSource.requestForegroundPermission();
      else await locationSource.requestBackgroundPermission();
      await get().refreshPermissions();
    },

    ensureForegroundPermission: async () => {
      const isGranted = () => get().permissions?.foreground === 'granted';
      if (!isGranted()) await get().requestPermission('foreground');
      return isGranted();
    },

    readCurrentLocation: async () => {
      const lastReading = await locationSource.getCurrentReading();
      set({ lastReading });
      return lastReading;
    },

    watchLocation: () => {
      const subscription = locationSource
        .watchReadings((lastReading) => set({ lastReading }))
        .catch(logError);
      return () => void subscription.then((stopUpdates) => stopUpdates?.());
    },
  }));
}
