import type { EnergyApi } from '../application/ports/EnergyApi';
import type { SharingPort } from '../application/ports/SharingPort';
import { FetchQueryUseCase } from '../application/use-cases/FetchQueryUseCase';
import { ReadCachedQueryUseCase } from '../application/use-cases/ReadCachedQueryUseCase';
import { SavePreferencesUseCase } from '../application/use-cases/SavePreferencesUseCase';
import type { Clock } from '../domain/time/Clock';
import { AsyncStorageCacheRepository } from '../infrastructure/repositories/AsyncStorageCacheRepository';
import { AsyncStoragePreferencesRepository } from '../infrastructure/repositories/AsyncStoragePreferencesRepository';
import { createDeviceStore } from '../infrastructure/store/createDeviceStore';
import { createPreferencesStore } from '../infrastructure/store/createPreferencesStore';
import { createQueryStore } from '../infrastructure/store/createQueryStore';
import { createToastStore } from '../infrastructure/store/createToastStore';
import type { Services } from '../application/Services';
import type { CalendarPort } from '../application/ports/CalendarPort';
import { watchDeviceLocale } from '../infrastructure/store/watchDeviceLocale';

const DEFAULT_CACHE_LIMIT_BYTES = 20_000_000;

/** The adapters that differ between the entry points. */
export interface ServiceOptions {
  api: EnergyApi;
  sharing: SharingPort;
  calendar: CalendarPort;
  clock: Clock;
  cacheLimitBytes?: number;
}

export function createServices({
  api,
  sharing,
  calendar,
  clock,
  cacheLimitBytes = DEFAULT_CACHE_LIMIT_BYTES,
}: ServiceOptions): Services {
  const cache = new AsyncStorageCacheRepository(cacheLimitBytes);
  const preferencesRepository = new AsyncStoragePreferencesRepository();
  const deviceStore = createDeviceStore(clock);
  const preferencesStore = createPreferencesStore({
    repository: preferencesRepository,
    savePreferences: new SavePreferencesUseCase(preferencesRepository, cache),
  });
  watchDeviceLocale(deviceStore, preferencesStore);

  return {
    sharing,
    calendar,
    clock,
    cache,
    toastStore: createToastStore(),
    deviceStore,
    preferencesStore,
    queryStore: createQueryStore({
      api,
      fetchQuery: new FetchQueryUseCase(api, cache, clock),
      readCachedQuery: new ReadCachedQueryUseCase(cache),
      cache,
      clock,
    }),
  };
}
