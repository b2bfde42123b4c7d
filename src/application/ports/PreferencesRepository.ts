import type { Preferences } from '../../domain/preferences/Preferences';

export interface PreferencesRepository {
  /** A preference that is absent or unreadable takes its default. */
  readPreferences(): Promise<Preferences>;
  /** Leaves the preferences that are not in `changes` untouched. */
  writePreferences(changes: Partial<Preferences>): Promise<void>;
}
