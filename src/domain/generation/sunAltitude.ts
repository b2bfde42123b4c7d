import { getPosition } from 'suncalc';
import type { Coordinates } from '../places/Country';
import { getEndMs } from '../time/intervals';
import type { ReportedInterval } from './generationIntervals';

/** Degrees above the horizon at the midpoint of `interval`. */
export function getSunAltitude(interval: ReportedInterval, { lat, lon }: Coordinates): number {
  const midpoint = new Date((interval.startMs + getEndMs(interval)) / 2);
  return getPosition(midpoint, lat, lon).altitude;
}

export function isDaylight(interval: ReportedInterval, position: Coordinates): boolean {
  return getSunAltitude(interval, position) > 0;
}
