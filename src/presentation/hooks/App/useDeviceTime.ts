import { createContext, use, useLayoutEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { DeviceTime } from '../../../domain/time/DeviceTime';
import { useServices } from './useServices';

type TimeStore = StoreApi<{ time: DeviceTime }>;

/** `QueryScope` provides it. Outside a screen, the device's own time applies. */
export const ScreenTimeContext = createContext<TimeStore | null>(null);

/** A copy of the device time that stands still unless `isFocused`, so hidden screens do not render. */
export function useScreenTimeStore(isFocused: boolean): TimeStore {
  const { deviceStore } = useServices();
  const [timeStore] = useState(() => createStore(() => ({ time: deviceStore.getState().time })));

  // A layout effect, so that a screen that returns to the front never shows its old time.
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const copyTime = (): void => timeStore.setState({ time: deviceStore.getState().time });
    copyTime();
    return deviceStore.subscribe(copyTime);
  }, [isFocused, deviceStore, timeStore]);

  return timeStore;
}

/** A value derived from the time. The component renders only when that value changes. */
export function useTimeSelector<Value>(select: (time: DeviceTime) => Value): Value {
  const { deviceStore } = useServices();
  return useStore(use(ScreenTimeContext) ?? deviceStore, ({ time }) => select(time));
}

/** The time and time zone, updated every minute and on return to the foreground. */
export function useDeviceTime(): DeviceTime {
  return useTimeSelector((time) => time);
}
