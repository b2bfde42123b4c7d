import type { StoreApi } from 'zustand';
import type { DeviceTime } from '../../domain/time/DeviceTime';

export interface DeviceSnapshot {
  time: DeviceTime;
  /** From the locale, so no location permission is needed. */
  regionCode: string | null;
  /** In the user's order of preference. */
  languageCodes: (string | null)[];
}

export interface DeviceState extends DeviceSnapshot {
  /** Reads the clock, time zone, region and languages again. */
  syncDevice(): void;
}

export type DeviceStore = StoreApi<DeviceState>;
