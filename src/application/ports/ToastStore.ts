import type { StoreApi } from 'zustand';

export interface ToastState {
  toast: { message: string } | null;
  showToast(message: string): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;
