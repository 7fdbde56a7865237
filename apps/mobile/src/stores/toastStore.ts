import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastState {
  message: string | null;
  showToast: (message: string) => void;
}

const TOAST_DURATION_MS = 3500;

export function createToastStore(): StoreApi<ToastState> {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (message) => {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => set({ message: null }), TOAST_DURATION_MS);
      set({ message });
    },
  }));
}
