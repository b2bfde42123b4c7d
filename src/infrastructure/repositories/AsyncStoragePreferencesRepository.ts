import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PreferencesRepository } from '../../application/ports/PreferencesRepository';
import { preferencesSchema, type Preferences } from '../../domain/preferences/Preferences';
import { readStoredJson } from './readStoredJson';

const KEY_PREFIX = 'preferences/';
const FORMAT_VERSION = 1;

/** Each preference has its own storage key, so a corrupt value cannot affect another. */
export class AsyncStoragePreferencesRepository implements PreferencesRepository {
  async readPreferences(): Promise<Preferences> {
    const entries = await Promise.all(
      Object.keys(preferencesSchema.shape).map(async (name) => [
        name,
        await readStoredJson(KEY_PREFIX + name),
      ]),
    );
    return preferencesSchema.parse(Object.fromEntries(entries));
  }

  async writePreferences(changes: Partial<Preferences>): Promise<void> {
    const values = { formatVersion: FORMAT_VERSION, ...changes };
    await AsyncStorage.multiSet(
      Object.entries(values).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
    );
  }
}
