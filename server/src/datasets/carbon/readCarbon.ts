import { getCarbonIntensity } from '../../../../src/domain/generation/carbon';
import type { CarbonSample } from '../../../../src/domain/generation/CarbonSample';
import { getIncompleteFields } from '../../../../src/domain/generation/generationRollup';
import type { Queryable } from '../../database/pool';
import { GENERATION_MIXES } from '../generation/generationMixes';
import { readSeries, type SeriesQuery } from '../rollups/readSeries';
import { toReadResult, type ReadResult } from '../shared/results';
import { toTimestamp } from '../shared/upsert';

/** One row for each mix of /generation in which a source with a factor generated. */
export async function readCarbon(
  database: Queryable,
  query: SeriesQuery,
): Promise<ReadResult<CarbonSample>> {
  const { country } = query;
  const { rows: intervals, sources } = await readSeries(database, GENERATION_MIXES, query);
  const samples = intervals.flatMap((interval) => {
    const intensity = getCarbonIntensity(interval.mix, country);
    if (!intensity) return [];
    const timestamp = toTimestamp(interval.startMs);
    return {
      country,
      timestamp,
      minutes: interval.minutes,
      ...intensity,
      ...getIncompleteFields(interval),
    };
  });
  return toReadResult(samples, sources);
}
