import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { PreferencesRepository } from '../../application/ports/PreferencesRepository';
import type { SavePreferencesUseCase } from '../../application/use-cases/SavePreferencesUseCase';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences/Preferences';

interface PreferencesState {
  preferences: Preferences;
  isLoaded: boolean;
  loadPreferences(): Promise<void>;
  /** Applies `changes` at once and saves them in the background. */
  updatePreferences(changes: Partial<Preferences>): void;
}

interface Options {
  repository: PreferencesRepository;
  savePreferences: SavePreferencesUseCase;
  onSaveFailed(): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(options: Options): PreferencesStore {
  // Saves run in order, so that a retried one cannot overwrite a later one.
  const runInOrder = pLimit(1);

  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,
    isLoaded: false,

    async loadPreferences(): Promise<void> {
      const preferences = await options.repository.readPreferences();
      set({ preferences, isLoaded: true });
      if (preferences.installId === null) get().updatePreferences({ installId: randomUUID() });
    },

    updatePreferences(changes): void {
      set({ preferences: { ...get().preferences, ...changes } });
      runInOrder(() => options.savePreferences.execute(changes)).catch(options.onSaveFailed);
    },
  }));
}
