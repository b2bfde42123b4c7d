import type { CacheRepository } from '../application/ports/CacheRepository';
import type { EnergyApi } from '../application/ports/EnergyApi';
import type { SharingPort } from '../application/ports/SharingPort';
import { FetchQueryUseCase } from '../application/use-cases/FetchQueryUseCase';
import { ReadCachedQueryUseCase } from '../application/use-cases/ReadCachedQueryUseCase';
import { SavePreferencesUseCase } from '../application/use-cases/SavePreferencesUseCase';
import type { Clock } from '../domain/time/Clock';
import { AsyncStorageCacheRepository } from '../infrastructure/repositories/AsyncStorageCacheRepository';
import { AsyncStoragePreferencesRepository } from '../infrastructure/repositories/AsyncStoragePreferencesRepository';
import { createDeviceStore, type DeviceStore } from '../infrastructure/store/createDeviceStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from '../infrastructure/store/createPreferencesStore';
import { createQueryStore, type QueryStore } from '../infrastructure/store/createQueryStore';
import { createToastStore, type ToastStore } from '../infrastructure/store/createToastStore';
import type { LanguageList } from '../presentation/i18n/Language';
import type { SceneMapComponent } from '../presentation/map/SceneMap';

const DEFAULT_CACHE_LIMIT_BYTES = 20_000_000;

/** Whatever differs between the entry points. */
export interface AppEnvironment {
  api: EnergyApi;
  /** Null where no map can be mounted. The map screens then show their lists. */
  SceneMap: SceneMapComponent | null;
  sharing: SharingPort;
  clock: Clock;
  languages: LanguageList;
  cacheLimitBytes?: number;
  /** Labels every screen and everything shared, such as "Sample data". */
  notice?: string;
}

export interface Services extends Omit<AppEnvironment, 'api' | 'cacheLimitBytes'> {
  cache: CacheRepository;
  deviceStore: DeviceStore;
  preferencesStore: PreferencesStore;
  queryStore: QueryStore;
  toastStore: ToastStore;
}

export function createServices(environment: AppEnvironment): Services {
  const { api, cacheLimitBytes = DEFAULT_CACHE_LIMIT_BYTES, ...injectedServices } = environment;
  const { clock } = injectedServices;
  const cache = new AsyncStorageCacheRepository(cacheLimitBytes);
  const preferencesRepository = new AsyncStoragePreferencesRepository();
  const toastStore = createToastStore();

  return {
    ...injectedServices,
    cache,
    toastStore,
    deviceStore: createDeviceStore(clock),
    preferencesStore: createPreferencesStore({
      repository: preferencesRepository,
      savePreferences: new SavePreferencesUseCase(preferencesRepository, cache),
      onSaveFailed: () =>
        toastStore.getState().showToast('Settings could not be saved. Free some storage.'),
    }),
    queryStore: createQueryStore({
      fetchQuery: new FetchQueryUseCase(api, cache, clock),
      readCachedQuery: new ReadCachedQueryUseCase(cache),
      cache,
      clock,
    }),
  };
}
