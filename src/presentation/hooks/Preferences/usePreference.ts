import { useStore } from 'zustand';
import type { Preferences } from '../../../domain/preferences/Preferences';
import { useServices } from '../App/useServices';

type Updater<Value> = (current: Value) => Value;

/** A list or record takes only an updater: a copy made while rendering can be out of date. */
type Update<Value> = [Value] extends [object] ? Updater<Value> : Value | Updater<Value>;

/** One stored preference and its setter, in the manner of `useState`. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (update: Update<Preferences[Name]>) => void] {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (state) => state.preferences[name]);

  function setValue(update: Preferences[Name] | Updater<Preferences[Name]>): void {
    const { preferences, updatePreferences } = preferencesStore.getState();
    updatePreferences({
      [name]: typeof update === 'function' ? update(preferences[name]) : update,
    });
  }

  return [value, setValue];
}
