import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { DecodeContext } from '../endpoint';
import { MAX_IMPOSSIBLE_SHARE, VALUE_RANGES, type ValueRange } from '../limits';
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

function isImpossiblePoint({ value }: SeriesPoint, range: ValueRange): boolean {
  return value !== null && !isInRange(value, range);
}

function describeImpossiblePoint(
  point: SeriesPoint,
  range: ValueRange,
  seriesName: string,
): string {
  const subject = `${seriesName} at ${new Date(point.startMs).toISOString()}`;
  return describeImpossibleValue(subject, point.value!, range);
}

/** For auction results, which have no metering errors: one impossible value refuses the response. */
export function assertPossiblePoints(
  points: SeriesPoint[],
  range: ValueRange,
  seriesName: string,
): void {
  const point = points.find((candidate) => isImpossiblePoint(candidate, range));
  if (!point) return;
  throw new ProviderError('transient', describeImpossiblePoint(point, range, seriesName));
}

/**
 * A reporter's error can stay at the provider for years, so a rare impossible value must not block
 * the rest of its response. Frequent ones suggest a changed unit, which makes the rest wrong too.
 */
function assertRareProblems(problems: readonly string[], totalCount: number): void {
  if (problems.length <= totalCount * MAX_IMPOSSIBLE_SHARE) return;
  throw new ProviderError('transient', problems[0]!);
}

interface NamedSeries {
  name: string;
  points: SeriesPoint[];
}

function countValues(seriesList: readonly NamedSeries[]): number {
  return seriesList.reduce(
    (count, { points }) => count + points.filter(({ value }) => value !== null).length,
    0,
  );
}

/** Makes the rare impossible values among one response's metered series missing, with a warning. */
export function clearImpossiblePoints<Series extends NamedSeries>(
  seriesList: readonly Series[],
  getRange: (series: Series) => ValueRange,
  context: DecodeContext,
): Series[] {
  const valueCount = countValues(seriesList);
  const problems: string[] = [];
  const clearedSeries = seriesList.map((series) => {
    const range = getRange(series);
    const points = series.points.map((point) => {
      if (!isImpossiblePoint(point, range)) return point;
      problems.push(describeImpossiblePoint(point, range, series.name));
      assertRareProblems(problems, valueCount);
      return { ...point, value: null };
    });
    return { ...series, points };
  });
  if (problems.length > 0) {
    context.logWarning(`Skipped ${problems.length} of ${valueCount} values. ${problems[0]}`);
  }
  return clearedSeries;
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

/** Sorts a table's rows by key and keeps the last of each. Drops rare rows with an impossible value. */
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
    assertRareProblems(problems, rows.length);
  }
  for (const problem of problems) context.logWarning(`Skipped a row. ${problem}`);
  return [...rowsByKey].sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1)).map(([, row]) => row);
}
