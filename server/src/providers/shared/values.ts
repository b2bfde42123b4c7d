import type { SeriesPoint } from '../../../../src/domain/entities/Series';
import type { DecodeContext } from '../endpoint';
import { MAX_IMPOSSIBLE_ROW_SHARE, VALUE_RANGES, type ValueRange } from '../limits';
import { ProviderError } from '../ProviderError';

/** The interval lengths of Europe's power markets, longest first. */
export const STEP_MINUTES = [60, 30, 15];

export function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

function describeImpossibleValue(subject: string, value: number, range: ValueRange): string {
  return `Impossible value for ${subject}: ${value} is outside ${range.min} to ${range.max} ${range.unit}`;
}

export function assertPossibleInstant(instantMs: number): void {
  const year = new Date(instantMs).getUTCFullYear();
  if (isInRange(year, VALUE_RANGES.year)) return;
  const message = describeImpossibleValue('a timestamp', year, VALUE_RANGES.year);
  throw new ProviderError('transient', message);
}

export function assertPossiblePoints(
  points: SeriesPoint[],
  range: ValueRange,
  seriesName: string,
): void {
  for (const { startMs, value } of points) {
    if (value === null || isInRange(value, range)) continue;
    const subject = `${seriesName} at ${new Date(startMs).toISOString()}`;
    throw new ProviderError('transient', describeImpossibleValue(subject, value, range));
  }
}

export function hasValues({ points }: { points: SeriesPoint[] }): boolean {
  return points.some((point) => point.value !== null);
}

export interface RowRules<Row> {
  /** Identifies a row. It starts with the row's period, if any, so that keys sort oldest first. */
  getKey(row: Row): string;
  ranges: { [Field in keyof Row]?: ValueRange };
}

function findRowProblem<Row>(row: Row, { getKey, ranges }: RowRules<Row>): string | undefined {
  for (const field in ranges) {
    const range = ranges[field];
    const value = row[field];
    if (range && typeof value === 'number' && !isInRange(value, range)) {
      return describeImpossibleValue(`${field} of ${getKey(row)}`, value, range);
    }
  }
  return undefined;
}

/**
 * Sorts a table's rows by key and keeps the last of each. A rare row with an impossible value is
 * dropped with a warning, so that one reporter's error does not block the others. More than that
 * suggests a changed unit, and refuses the reply.
 */
export function normalizeRows<Row>(
  rows: Row[],
  rules: RowRules<Row>,
  context: DecodeContext,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  const problems: string[] = [];
  for (const row of rows) {
    const problem = findRowProblem(row, rules);
    if (problem === undefined) {
      rowsByKey.set(rules.getKey(row), row);
      continue;
    }
    problems.push(problem);
    if (problems.length > rows.length * MAX_IMPOSSIBLE_ROW_SHARE) {
      throw new ProviderError('transient', problem);
    }
  }
  for (const problem of problems) context.logWarning(`Skipped a row. ${problem}`);
  return [...rowsByKey].sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1)).map(([, row]) => row);
}
