import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ToastOptions } from '../stores/toast.store';

export function useShowToast(): (options: ToastOptions) => void {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}
