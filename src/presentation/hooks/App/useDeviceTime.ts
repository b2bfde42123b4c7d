import { useStore } from 'zustand';
import type { DeviceTime } from '../../../domain/time/DeviceTime';
import { useServices } from './useServices';

/** The time and time zone, updated every minute and on return to the foreground. */
export function useDeviceTime(): DeviceTime {
  return useStore(useServices().deviceStore, (state) => state.time);
}
