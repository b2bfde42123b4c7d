import { useStore } from 'zustand';
import type { Preferences } from '../../../domain/preferences/Preferences';
import { useServices } from '../App/useServices';

/** One stored preference and its setter, in the manner of `useState`. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (state) => state.preferences[name]);
  return [value, (newValue) => preferencesStore.getState().updatePreferences({ [name]: newValue })];
}
