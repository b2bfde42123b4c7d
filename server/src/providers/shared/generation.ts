import type { GenerationSeries } from '../../../../src/domain/entities/Series';
import type { GenerationBatch } from '../../store/batch';
import { VALUE_RANGES } from '../limits';
import { assertPossiblePoints, hasValues } from './values';

/** Negative net output is an idle plant's own use, or storage that charges: it generates 0 MW. */
function removeNegativeOutput(series: GenerationSeries): GenerationSeries {
  const points = series.points.map((point) =>
    point.value !== null && point.value <= 0 ? { ...point, value: 0 } : point,
  );
  return { ...series, points };
}

export function buildGenerationBatches(
  country: string,
  series: GenerationSeries[],
): GenerationBatch[] {
  for (const { name, isStorage, points } of series) {
    const range = isStorage ? VALUE_RANGES.storageOutput : VALUE_RANGES.generation;
    assertPossiblePoints(points, range, name);
  }
  if (!series.some(hasValues)) return [];
  return [{ kind: 'generation', country, series: series.map(removeNegativeOutput) }];
}
