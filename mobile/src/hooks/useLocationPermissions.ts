import { useStore } from 'zustand';
import type { LocationPermissions } from '../adapters/locationSource';
import { useRuntime } from '../runtime/RuntimeContext';

/** Null until the permissions have been read. */
export function useLocationPermissions(): LocationPermissions | null {
  return useStore(useRuntime().locationStore, (state) => state.permissions);
}
