import { createStore, type StoreApi } from 'zustand';

interface ToastState {
  toast: { message: string } | null;
  showToast(message: string): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
