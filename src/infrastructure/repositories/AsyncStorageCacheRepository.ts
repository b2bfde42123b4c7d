import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { CacheRepository } from '../../application/ports/CacheRepository';
import { cacheEntrySchema, type CacheEntry } from '../../domain/shared/CacheEntry';
import { readStoredJson } from './readStoredJson';

/** Android cannot read back a value of 2 MiB or more. */
const MAX_ENTRY_BYTES = 1_900_000;

const STORAGE_KEY_PATTERN = /^cache\/(\d+)\/(\d+)\/(.+)$/;

interface StoredItem {
  storageKey: string;
  key: string;
  fetchedAtMs: number;
  sizeBytes: number;
}

/** Oldest first. */
async function listItems(): Promise<StoredItem[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys
    .flatMap((storageKey) => {
      const [, fetchedAtMs, sizeBytes, key] = STORAGE_KEY_PATTERN.exec(storageKey) ?? [];
      if (key === undefined) return [];
      return { storageKey, key, fetchedAtMs: Number(fetchedAtMs), sizeBytes: Number(sizeBytes) };
    })
    .sort((a, b) => a.fetchedAtMs - b.fetchedAtMs);
}

function sumSizes(items: StoredItem[]): number {
  return items.reduce((total, item) => total + item.sizeBytes, 0);
}

async function removeItems(items: StoredItem[]): Promise<void> {
  await Promise.all(items.map((item) => AsyncStorage.removeItem(item.storageKey)));
}

/**
 * An entry's age and size are part of its storage key, `cache/<fetchedAtMs>/<sizeBytes>/<key>`.
 * The list of keys is therefore the index, and no interrupted write can make the two disagree.
 */
export class AsyncStorageCacheRepository implements CacheRepository {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly limitBytes: number) {}

  async readEntry(key: string): Promise<CacheEntry | null> {
    const items = await listItems().catch(() => []);
    const item = items.findLast((candidate) => candidate.key === key);
    if (!item) return null;
    const { data: entry } = cacheEntrySchema.safeParse(await readStoredJson(item.storageKey));
    return entry?.key === key ? entry : null;
  }

  writeEntry(entry: CacheEntry): Promise<void> {
    return this.runExclusively(() => this.replaceEntry(entry));
  }

  getSizeBytes(): Promise<number> {
    return this.runExclusively(async () => sumSizes(await listItems()));
  }

  clearEntries(): Promise<void> {
    return this.runExclusively(async () => removeItems(await listItems()));
  }

  private async replaceEntry(entry: CacheEntry): Promise<void> {
    const items = await listItems();
    const text = JSON.stringify(entry);
    const sizeBytes = new TextEncoder().encode(text).length;
    const storageKey = `cache/${Date.parse(entry.fetchedAt)}/${sizeBytes}/${entry.key}`;
    const olderVersions = items.filter(
      (item) => item.key === entry.key && item.storageKey !== storageKey,
    );
    const evictionQueue = items.filter((item) => item.key !== entry.key);

    if (sizeBytes <= Math.min(MAX_ENTRY_BYTES, this.limitBytes)) {
      while (sumSizes(evictionQueue) + sizeBytes > this.limitBytes) {
        await removeItems(evictionQueue.splice(0, 1));
      }
      await setItemEvicting(storageKey, text, evictionQueue);
    }
    // Last, so that an interrupted write leaves the previous version readable.
    await removeItems(olderVersions);
  }
}

/** The device can be full before the cache is, so a failed write evicts an entry and tries again. */
async function setItemEvicting(
  storageKey: string,
  text: string,
  evictionQueue: StoredItem[],
): Promise<void> {
  try {
    await AsyncStorage.setItem(storageKey, text);
  } catch (error) {
    if (evictionQueue.length === 0) throw error;
    await removeItems(evictionQueue.slice(0, 1));
    await setItemEvicting(storageKey, text, evictionQueue.slice(1));
  }
}
