import type { Preferences } from '../../domain/preferences/Preferences';
import type { CacheRepository } from '../ports/CacheRepository';
import type { PreferencesRepository } from '../ports/PreferencesRepository';

/** Saves preferences. When the device's storage is full, the cache is cleared to make room. */
export class SavePreferencesUseCase {
  constructor(
    private readonly preferences: PreferencesRepository,
    private readonly cache: CacheRepository,
  ) {}

  async execute(changes: Partial<Preferences>): Promise<void> {
    try {
      await this.preferences.writePreferences(changes);
    } catch {
      await this.cache.clearEntries();
      await this.preferences.writePreferences(changes);
    }
  }
}
