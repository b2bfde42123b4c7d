import { useStore } from 'zustand';
import { useServices } from '../App/useServices';

/** Unlike `useScreenStatus`, this causes no render on a refresh. */
export function useIsOffline(): boolean {
  return useStore(useServices().queryStore, ({ connection }) => connection === 'offline');
}
