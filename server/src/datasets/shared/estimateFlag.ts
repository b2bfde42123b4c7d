/** Null without `measure`, so that a reply which lacks the measure keeps its stored flag. */
export function toEstimateFlag(measure: number | null, isEstimated = false): boolean | null {
  return measure === null ? null : isEstimated;
}
