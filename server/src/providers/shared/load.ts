import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { LoadBatch } from '../../datasets/load/LoadBatch';
import type { DecodeContext } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { clearImpossiblePoints, hasValues } from './values';

/** A load of 0 MW is a placeholder for an interval that is not reported yet. */
export function buildLoadBatches(
  country: string,
  reportedPoints: readonly SeriesPoint[],
  context: DecodeContext,
): LoadBatch[] {
  const series = {
    name: 'load',
    points: reportedPoints.map((point) => (point.value === 0 ? { ...point, value: null } : point)),
  };
  return clearImpossiblePoints([series], () => VALUE_RANGES.load, context)
    .filter(hasValues)
    .map(({ points }) => ({ dataset: 'load', country, points }));
}
