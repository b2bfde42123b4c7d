import type { LoadSample } from '../../../../src/domain/generation/LoadSample';
import type { Queryable } from '../../database/pool';
import { readSeries, type SeriesQuery } from '../rollups/readSeries';
import type { ReadResult } from '../shared/results';
import { LOAD_MEANS, toLoadSamples } from './loadMeans';

export async function readLoad(
  database: Queryable,
  query: SeriesQuery,
): Promise<ReadResult<LoadSample>> {
  const { rows, sources } = await readSeries(database, LOAD_MEANS, query);
  return { rows: toLoadSamples(query.country, rows), sources };
}
