import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PreferencesRepository } from '../../application/ports/PreferencesRepository';
import { preferencesSchema, type Preferences } from '../../domain/preferences/Preferences';
import { readStoredJson } from './readStoredJson';
import { migratePreferences, VERSION_1_NAMES } from './migratePreferences';

const KEY_PREFIX = 'preferences/';
const FORMAT_VERSION = 2;

/** Each preference has its own storage key, so a corrupt value cannot affect another. */
export class AsyncStoragePreferencesRepository implements PreferencesRepository {
  async readPreferences(): Promise<Preferences> {
    const entries = await Promise.all(
      [...Object.keys(preferencesSchema.shape), ...VERSION_1_NAMES].map(async (name) => [
        name,
        await readStoredJson(KEY_PREFIX + name),
      ]),
    );
    return preferencesSchema.parse(migratePreferences(Object.fromEntries(entries)));
  }

  async writePreferences(changes: Partial<Preferences>): Promise<void> {
    const values = { formatVersion: FORMAT_VERSION, ...changes };
    await AsyncStorage.multiSet(
      Object.entries(values).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
    );
  }
}
