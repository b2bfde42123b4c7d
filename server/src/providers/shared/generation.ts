import type { GenerationSeries } from '../../../../src/domain/shared/Series';
import type { GenerationBatch } from '../../datasets/generation/GenerationBatch';
import type { DecodeContext } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { sanitizeText } from './text';
import { clearImpossiblePoints, hasValues } from './values';

/** Negative net output is an idle plant's own use, or storage that charges: it generates 0 MW. */
function removeNegativeOutput(series: GenerationSeries): GenerationSeries {
  const points = series.points.map((point) =>
    point.value !== null && point.value <= 0 ? { ...point, value: 0 } : point,
  );
  return { ...series, points };
}

/** An unknown series is kept, uncounted, so that the rules can tell whether it would be major. */
export function buildGenerationBatches(
  country: string,
  reportedSeries: GenerationSeries[],
  context: DecodeContext,
): GenerationBatch[] {
  const knownSeries = clearImpossiblePoints(
    reportedSeries.filter(({ source }) => source !== null),
    ({ isStorage }) => (isStorage ? VALUE_RANGES.storageOutput : VALUE_RANGES.generation),
    context,
  );
  const unknownSeries = reportedSeries
    .filter(({ source }) => source === null)
    .map((series) => ({ ...series, name: sanitizeText(series.name) }));
  const series = [...knownSeries, ...unknownSeries];
  if (!series.some(hasValues)) return [];
  return [{ dataset: 'generation', country, series: series.map(removeNegativeOutput) }];
}
