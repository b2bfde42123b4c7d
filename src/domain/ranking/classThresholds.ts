import { extent, quantileSorted, sort, tickStep } from 'd3-array';
import { removeBinaryError } from '../shared/precision';

const CLASS_QUANTILES = [0.2, 0.4, 0.6, 0.8];

/** How many round steps the middle 80% of the values span. */
const STEP_COUNT = 12;

/**
 * Up to four round, ascending thresholds that split `values` into classes of about equal size. Each
 * is a multiple of `resolution`, and neither outer class is empty.
 */
export function findClassThresholds(values: readonly number[], resolution: number): number[] {
  const [minimum, maximum] = extent(values);
  if (minimum === undefined) return [];
  // `quantile` passes an iterator to `Float64Array.from`, which Hermes can read as empty.
  const sortedValues = sort(values);
  const [low, high] = [quantileSorted(sortedValues, 0.1)!, quantileSorted(sortedValues, 0.9)!];
  const step = high > low ? Math.max(tickStep(low, high, STEP_COUNT), resolution) : resolution;
  const thresholds = CLASS_QUANTILES.map((fraction) =>
    removeBinaryError(Math.round(quantileSorted(sortedValues, fraction)! / step) * step),
  );
  return [...new Set(thresholds)].filter(
    (threshold) => threshold > minimum && threshold <= maximum,
  );
}
