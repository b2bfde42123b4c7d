import type { StoreApi } from 'zustand';
import type { Preferences } from '../../domain/preferences/Preferences';

export interface PreferencesState {
  preferences: Preferences;
  isLoaded: boolean;
  /** How many saves have failed since the app started. */
  failedSaveCount: number;
  loadPreferences(): Promise<void>;
  /** Applies `changes` at once and saves them in the background. */
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;
