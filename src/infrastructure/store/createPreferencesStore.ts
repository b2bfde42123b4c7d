import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { PreferencesRepository } from '../../application/ports/PreferencesRepository';
import type { SavePreferencesUseCase } from '../../application/use-cases/SavePreferencesUseCase';
import { DEFAULT_PREFERENCES } from '../../domain/preferences/Preferences';
import type { PreferencesState, PreferencesStore } from '../../application/ports/PreferencesStore';

interface Options {
  repository: PreferencesRepository;
  savePreferences: SavePreferencesUseCase;
}

export function createPreferencesStore(options: Options): PreferencesStore {
  // Saves run in order, so that a retried one cannot overwrite a later one.
  const runInOrder = pLimit(1);

  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,
    isLoaded: false,
    failedSaveCount: 0,

    async loadPreferences(): Promise<void> {
      const preferences = await options.repository.readPreferences();
      set({ preferences, isLoaded: true });
      if (preferences.installId === null) get().updatePreferences({ installId: randomUUID() });
    },

    updatePreferences(changes): void {
      set({ preferences: { ...get().preferences, ...changes } });
      runInOrder(() => options.savePreferences.execute(changes)).catch(() =>
        set({ failedSaveCount: get().failedSaveCount + 1 }),
      );
    },
  }));
}
