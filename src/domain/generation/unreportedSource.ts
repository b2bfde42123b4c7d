import type { Country } from '../places/Country';
import type { EnergySource } from './GenerationSample';
import { isDaylight, type TimedInterval } from './sunAltitude';

/** Whether the country table marks the interval. `getSourceMw` gives 0 for an absent source. */
export function hasUnreportedSource(
  interval: TimedInterval,
  getSourceMw: (source: EnergySource) => number,
  { unreportedSource, unreportedWhen, centroid }: Country,
): boolean {
  if (unreportedSource === null) return false;
  if (unreportedWhen === 'always') return true;
  return getSourceMw(unreportedSource) === 0 && isDaylight(interval, centroid);
}
