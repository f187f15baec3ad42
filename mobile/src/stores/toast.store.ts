import { createStore, type StoreApi } from 'zustand/vanilla';

type ToastTone = 'success' | 'info' | 'error';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  message: string;
  detail?: string;
  /** Defaults to `info`. */
  tone?: ToastTone;
  /** At most two; the last is emphasized. */
  actions?: ToastAction[];
}

interface ToastState {
  toast: (ToastOptions & { id: number }) | null;
  /** The height of a card at the bottom edge that toasts must clear. */
  bottomOffset: number | null;
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
  dismissToast: () => void;
}

type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextToastId = 1;
  return createStore<ToastState>((set) => ({
    toast: null,
    bottomOffset: null,
    showToast: (options) => set({ toast: { ...options, id: nextToastId++ } }),
    dismissToast: () => set({ toast: null }),
  }));
}
