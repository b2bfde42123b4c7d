import type { Clock } from '../domain/time/Clock';
import type { CacheRepository } from './ports/CacheRepository';
import type { DeviceStore } from './ports/DeviceStore';
import type { PreferencesStore } from './ports/PreferencesStore';
import type { QueryStore } from './ports/QueryStore';
import type { SharingPort } from './ports/SharingPort';
import type { ToastStore } from './ports/ToastStore';
import type { CalendarPort } from './ports/CalendarPort';

/** What `createServices` builds, and the screens use. */
export interface Services {
  cache: CacheRepository;
  calendar: CalendarPort;
  clock: Clock;
  sharing: SharingPort;
  deviceStore: DeviceStore;
  preferencesStore: PreferencesStore;
  queryStore: QueryStore;
  toastStore: ToastStore;
}
