import type { GenerationSample } from '../../../../src/domain/generation/GenerationSample';
import { getCountry } from '../../../../src/domain/places/countries';
import { removeFuturePoints } from '../../../../src/domain/generation/generationIntervals';
import { toGenerationSamples } from '../../../../src/domain/generation/generationRollup';
import { listAcceptedMixes } from '../../../../src/domain/generation/generationVerdict';
import { judgeSeries } from '../../../../src/domain/generation/judgeGeneration';
import { carbonRoute } from '../carbon/carbonRoute';
import type { Dataset } from '../Dataset';
import { retainReports } from '../rollups/retainReports';
import { compactGeneration } from './compactedDays';
import type { GenerationBatch } from './GenerationBatch';
import { generationRoute } from './generationRoute';
import { judgePendingDays } from './judgePendingDays';
import { writeGeneration } from './writeGeneration';

function previewGeneration(
  { country, series }: GenerationBatch,
  nowMs: number,
): GenerationSample[] {
  const intervals = judgeSeries(removeFuturePoints(series, nowMs), getCountry(country));
  return toGenerationSamples(country, listAcceptedMixes(intervals));
}

export const generationDataset: Dataset<GenerationBatch, GenerationSample> = {
  targetKind: 'area',
  getPartition: (batch) => batch.country,
  write: writeGeneration,
  preview: previewGeneration,
  getRowTime: (row) => row.timestamp,
  routes: [generationRoute, carbonRoute],
  compactDays: compactGeneration,
  retainDays(client, { country, series }, provider) {
    const points = series.flatMap((each) => each.points);
    return retainReports(client, 'generation_reports', { country, provider }, points);
  },
  runBackgroundStep: judgePendingDays,
};
