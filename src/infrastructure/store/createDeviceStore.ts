import { getCalendars, getLocales } from 'expo-localization';
import { createStore } from 'zustand';
import type { Clock } from '../../domain/time/Clock';
import { moment } from '../../domain/time/zonedMoment';
import type { DeviceSnapshot, DeviceState, DeviceStore } from '../../application/ports/DeviceStore';

function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  // Android can report a bare offset such as "GMT+01:00", which is no IANA zone.
  return timeZone && moment.tz.zone(timeZone) ? timeZone : moment.tz.guess(true);
}

export function createDeviceStore(clock: Clock): DeviceStore {
  const readDevice = (): DeviceSnapshot => ({
    time: { nowMs: clock.now(), timeZone: getDeviceTimeZone() },
    // Android lists a per-app language first, and that can have no region.
    regionCode: getLocales().find((locale) => locale.regionCode)?.regionCode ?? null,
    languageCodes: getLocales().map((locale) => locale.languageCode),
  });
  return createStore<DeviceState>((set) => ({
    ...readDevice(),
    syncDevice: () => set(readDevice()),
  }));
}
