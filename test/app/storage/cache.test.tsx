import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AsyncStorageCacheRepository } from '../../../src/infrastructure/repositories/AsyncStorageCacheRepository';
import { buildPrices, CURRENT_HOUR, NOW } from '../support/fixtures';
import { renderApp, restartApp } from '../support/renderApp';

/** About 1,100 bytes by default. */
function buildEntry(key: string, minute: number, payload = 'x'.repeat(1000)) {
  return {
    key,
    fetchedAt: new Date(Date.UTC(2027, 0, 7, 12, minute)).toISOString(),
    payload,
    source: '',
  };
}

async function listCachedKeys(cache: AsyncStorageCacheRepository) {
  const entries = await Promise.all(['a', 'b', 'c'].map((key) => cache.readEntry(key)));
  return entries.flatMap((entry) => entry?.key ?? []);
}

test('past the limit, the oldest entry is evicted first', async () => {
  const cache = new AsyncStorageCacheRepository(2500);

  await Promise.all(
    [buildEntry('a', 2), buildEntry('b', 1), buildEntry('c', 3)].map((entry) =>
      cache.writeEntry(entry),
    ),
  );

  expect(await listCachedKeys(cache)).toEqual(['a', 'c']);
  expect(await cache.getSizeBytes()).toBeLessThanOrEqual(2500);
});

test('an entry larger than the limit evicts nothing', async () => {
  const cache = new AsyncStorageCacheRepository(2500);
  await cache.writeEntry(buildEntry('a', 1));

  await cache.writeEntry(buildEntry('b', 2, 'ü'.repeat(1300)));

  expect(await listCachedKeys(cache)).toEqual(['a']);
});

test('a write to a full device evicts the oldest entry and succeeds', async () => {
  const cache = new AsyncStorageCacheRepository(1e6);
  await cache.writeEntry(buildEntry('a', 1));
  await cache.writeEntry(buildEntry('b', 2));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await cache.writeEntry(buildEntry('c', 3));

  expect(await listCachedKeys(cache)).toEqual(['b', 'c']);
});

test('an entry written after the clock was set back replaces the earlier one', async () => {
  const cache = new AsyncStorageCacheRepository(1e6);
  await cache.writeEntry(buildEntry('a', 30, 'old'));

  await cache.writeEntry(buildEntry('a', 1, 'new'));

  expect((await cache.readEntry('a'))?.payload).toBe('new');
});

test.each([
  ['setItem', 'old'],
  ['removeItem', 'new'],
] as const)('a kill during %s leaves the %s version whole', async (step, expectedPayload) => {
  const killedCache = new AsyncStorageCacheRepository(1e6);
  await killedCache.writeEntry(buildEntry('a', 1, 'old'));
  await new Promise<void>((onStepReached) => {
    jest
      .mocked(AsyncStorage[step])
      .mockImplementationOnce(() => new Promise(() => onStepReached()));
    void killedCache.writeEntry(buildEntry('a', 2, 'new'));
  });

  const entry = await new AsyncStorageCacheRepository(1e6).readEntry('a');

  expect(entry?.payload).toBe(expectedPayload);
});

test.each([
  ['cut off', (text: string) => text.slice(0, text.length / 2)],
  ['not an entry', () => '[1]'],
  ['of the wrong shape', (text: string) => text.replace('"bodies":[', '"bodies":["[{}]",')],
])('cache entries that are %s are requested again', async (_name, corruptText) => {
  const { api: firstApi } = await renderApp();
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
  const items = await AsyncStorage.multiGet(cacheKeys);
  await AsyncStorage.multiSet(items.map(([key, text]) => [key, corruptText(text!)]));

  const { api } = await restartApp();

  expect(api.calls).toEqual(firstApi.calls);
  expect(screen.getByText('8.54 ct/kWh')).toBeVisible();
});

test("version 1's entries, which hold rows, are shown offline", async () => {
  await new AsyncStorageCacheRepository(1e6).writeEntry({
    key: 'prices/DE/DE-LU/current',
    fetchedAt: NOW,
    payload: { rows: buildPrices('DE', CURRENT_HOUR, [91.2]) },
    source: 'energy-charts',
  });

  await renderApp({ isOffline: true });

  expect(screen.getByText('9.12 ct/kWh')).toBeVisible();
});
