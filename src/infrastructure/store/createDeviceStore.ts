import { getCalendars, getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceTime } from '../../domain/time/DeviceTime';
import type { Clock } from '../../domain/time/Clock';
import { moment } from '../../domain/time/zonedMoment';

interface DeviceSnapshot {
  time: DeviceTime;
  /** From the locale, so no location permission is needed. */
  regionCode: string | null;
  /** In the user's order of preference. */
  languageCodes: (string | null)[];
}

interface DeviceState extends DeviceSnapshot {
  /** Reads the clock, time zone, region and languages again. */
  syncDevice(): void;
}

export type DeviceStore = StoreApi<DeviceState>;

function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  // Android can report a bare offset such as "GMT+01:00", which is no IANA zone.
  return timeZone && moment.tz.zone(timeZone) ? timeZone : moment.tz.guess(true);
}

export function createDeviceStore(clock: Clock): DeviceStore {
  const readDevice = (): DeviceSnapshot => ({
    time: { nowMs: clock.now(), timeZone: getDeviceTimeZone() },
    regionCode: getLocales()[0].regionCode,
    languageCodes: getLocales().map((locale) => locale.languageCode),
  });
  return createStore<DeviceState>((set) => ({
    ...readDevice(),
    syncDevice: () => set(readDevice()),
  }));
}
