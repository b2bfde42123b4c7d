import { getPosition } from 'suncalc';
import type { Coordinates } from '../places/Country';
import { getEndMs } from '../time/intervals';

export interface TimedInterval {
  startMs: number;
  minutes: number;
}

/** Degrees above the horizon at the midpoint of `interval`. */
export function getSunAltitude(interval: TimedInterval, { lat, lon }: Coordinates): number {
  const midpoint = new Date((interval.startMs + getEndMs(interval)) / 2);
  return getPosition(midpoint, lat, lon).altitude;
}

export function isDaylight(interval: TimedInterval, position: Coordinates): boolean {
  return getSunAltitude(interval, position) > 0;
}
