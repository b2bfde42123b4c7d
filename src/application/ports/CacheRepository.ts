import type { CacheEntry } from '../../domain/shared/CacheEntry';

/** A size-limited store of API replies. The oldest entries are evicted first. */
export interface CacheRepository {
  /** Null when the entry is absent or unreadable. */
  readEntry(key: string): Promise<CacheEntry | null>;
  writeEntry(entry: CacheEntry): Promise<void>;
  getSizeBytes(): Promise<number>;
  clearEntries(): Promise<void>;
}
