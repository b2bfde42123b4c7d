import { sum } from 'd3-array';
import type { Country } from '../places/Country';
import { groupBy } from '../shared/groupBy';
import type { GenerationSeries } from '../shared/Series';
import { splitOverlaps } from './generationIntervals';
import { lacksMajorSeries, type JudgedInterval } from './generationVerdict';
import { judgeSeries } from './judgeGeneration';

/** A zone's placeholder or missing series would no longer show in the sum. */
function isReported({ verdict }: JudgedInterval): boolean {
  return verdict !== 'zero-total' && !lacksMajorSeries(verdict);
}

/**
 * The country's series, for the intervals that every one of its zones reports. `seriesByZone` has
 * one list of series per zone.
 */
export function sumZones(
  seriesByZone: readonly (readonly GenerationSeries[])[],
  country: Country,
): GenerationSeries[] {
  const zoneIntervals = seriesByZone.flatMap((series) =>
    judgeSeries(series, country).filter(isReported),
  );
  const seriesByName = new Map<string, GenerationSeries>();

  for (const { startMs, minutes, items } of splitOverlaps(zoneIntervals)) {
    if (items.length < country.zones.length) continue;
    const values = items.flatMap((interval) => interval.values);
    for (const [name, zoneValues] of groupBy(values, ({ series }) => series.name)) {
      const series = seriesByName.get(name) ?? { ...zoneValues[0]!.series, points: [] };
      series.points.push({ startMs, minutes, value: sum(zoneValues, ({ mw }) => mw) });
      seriesByName.set(name, series);
    }
  }
  return [...seriesByName.values()];
}
