import type { DeviceStore } from '../../application/ports/DeviceStore';
import type { PreferencesStore } from '../../application/ports/PreferencesStore';
import { trackDeviceLocale } from '../../domain/preferences/deviceLocale';

/** Applies `trackDeviceLocale` as soon as either store changes, and so before any screen renders. */
export function watchDeviceLocale(
  deviceStore: DeviceStore,
  preferencesStore: PreferencesStore,
): void {
  function saveLocale(): void {
    const { isLoaded, preferences, updatePreferences } = preferencesStore.getState();
    if (!isLoaded) return;
    const { regionCode, languageCodes } = deviceStore.getState();
    const changes = trackDeviceLocale(preferences, {
      regionCode,
      languageCode: languageCodes[0] ?? null,
    });
    if (changes) updatePreferences(changes);
  }

  deviceStore.subscribe(saveLocale);
  preferencesStore.subscribe(saveLocale);
}
