import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Services } from '../../../application/Services';
import { MINUTE_MS } from '../../../domain/time/durations';

/** Syncs the device state on each minute boundary and on return to the foreground. */
function startDeviceSync({ deviceStore, clock }: Services): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleSync(): void {
    timer = setTimeout(syncDevice, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  function syncDevice(): void {
    deviceStore.getState().syncDevice();
    scheduleSync();
  }

  scheduleSync();
  const subscription = AppState.addEventListener('change', (appState) => {
    clearTimeout(timer);
    if (appState === 'active') syncDevice();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Loads the preferences and starts the clock. Returns whether the first screen can render. */
export function useAppStartup(services: Services): boolean {
  const arePreferencesLoaded = useStore(services.preferencesStore, (state) => state.isLoaded);

  useEffect(() => {
    void services.preferencesStore.getState().loadPreferences();
    return startDeviceSync(services);
  }, [services]);

  return arePreferencesLoaded;
}
