import { moment } from './zonedMoment';

/** The device's current time and IANA time zone. */
export interface DeviceTime {
  nowMs: number;
  timeZone: string;
}

/** The `YYYY-MM-DD` date of an instant in `timeZone`. */
export function getZonedDate(instantMs: number, timeZone: string): string {
  return moment.tz(instantMs, timeZone).format('YYYY-MM-DD');
}
