import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import { ProviderError } from '../ProviderError';
import { STEP_MINUTES, assertPossibleInstant } from '../shared/values';

export interface Interval extends Omit<SeriesPoint, 'value'> {
  /** The position of the interval's values in the response. */
  rowIndex: number;
}

/**
 * The longest that a row can last. A wider gap after it than before it is a change of step if the
 * next gap is as wide, and otherwise missing rows, which the row must not cover.
 */
function inferMaxMinutes(gapMinutes: number[], index: number): number {
  const gapBefore = gapMinutes[index - 1] ?? Infinity;
  const gapAfter = gapMinutes[index] ?? Infinity;
  const isRegular = STEP_MINUTES.includes(gapAfter) && gapAfter === gapMinutes[index + 1];
  return isRegular ? gapAfter : Math.min(gapBefore, gapAfter);
}

/** Sorts the rows and gives each its length: `statedMinutes`, or else what its neighbours imply. */
export function buildIntervals(startsMs: number[], statedMinutes: number | undefined): Interval[] {
  startsMs.forEach(assertPossibleInstant);
  const rows = startsMs
    .map((startMs, rowIndex) => ({ startMs, rowIndex }))
    .sort((rowA, rowB) => rowA.startMs - rowB.startMs);
  const gapMinutes = rows.map(
    (row, index) => ((rows[index + 1]?.startMs ?? Infinity) - row.startMs) / MINUTE_MS,
  );
  const steps = STEP_MINUTES.filter((step) => step === (statedMinutes ?? step));

  return rows.map(({ startMs, rowIndex }, index) => {
    const maxMinutes = statedMinutes
      ? (gapMinutes[index] ?? Infinity)
      : inferMaxMinutes(gapMinutes, index);
    const minutes = steps.find((step) => step <= maxMinutes && startMs % (step * MINUTE_MS) === 0);
    if (minutes) return { startMs, minutes, rowIndex };
    throw new ProviderError(
      'transient',
      `The row at ${new Date(startMs).toISOString()} overlaps another or has an unsupported step`,
    );
  });
}
