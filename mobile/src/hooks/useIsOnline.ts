import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useRuntime().networkStore, (state) => state.isOnline);
}
