import { createStore } from 'zustand';
import type { ToastState, ToastStore } from '../../application/ports/ToastStore';

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
