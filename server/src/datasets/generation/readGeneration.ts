import type { GenerationSample } from '../../../../src/domain/generation/GenerationSample';
import { toGenerationSamples } from '../../../../src/domain/generation/generationRollup';
import type { Queryable } from '../../database/pool';
import { readSeries, type SeriesQuery } from '../rollups/readSeries';
import { toReadResult, type ReadResult } from '../shared/results';
import { GENERATION_MIXES } from './generationMixes';

/** A source that the provider did not report has no row. */
export async function readGeneration(
  database: Queryable,
  query: SeriesQuery,
): Promise<ReadResult<GenerationSample>> {
  const { rows, sources } = await readSeries(database, GENERATION_MIXES, query);
  return toReadResult(toGenerationSamples(query.country, rows), sources);
}
