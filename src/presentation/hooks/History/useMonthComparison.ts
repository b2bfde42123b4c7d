import type { DatedRequest } from '../../../application/queries/matchesStep';
import type { Query } from '../../../application/queries/Query';
import {
  compareMonth,
  compareRunningMonth,
  type MonthComparison,
} from '../../../domain/history/monthComparison';
import type { RollUp, TimedMean } from '../../../domain/history/periodMean';
import { getMonthDates } from '../../../domain/time/months';
import { useQueries, type QueryResult } from '../Query/useQuery';

/** How a dataset is compared by month. */
export interface MonthSource<Row, Mean> {
  /** The five-year response. */
  months: QueryResult<Row>;
  /** The last day that `months` was requested for. */
  lastDate: string;
  createDailyQuery(request: Required<DatedRequest<'day'>>): Query<Row> | null;
  listMeans(rows: readonly Row[]): Mean[];
  rollUp: RollUp<Mean>;
}

/** An ended month is read from the five-year response. A running one needs the days of both years. */
export function useMonthComparison<Row, Mean extends TimedMean>(
  { months, lastDate, createDailyQuery, listMeans, rollUp }: MonthSource<Row, Mean>,
  month: string,
): { comparison: MonthComparison<Mean> | null; queries: QueryResult[] } {
  const { from, to } = getMonthDates(month);
  const isRunning = lastDate < to;
  const monthly = compareMonth(listMeans(months.rows), month, rollUp);
  const dailyPeriods = isRunning && monthly ? [monthly.yearAgo, monthly.current] : [];
  const days = useQueries(
    dailyPeriods.map((period) => period && createDailyQuery({ ...period.dates, step: 'day' })),
  );
  if (days.length === 0) return { comparison: monthly, queries: [months] };

  const means = days.some(({ isLoading }) => isLoading)
    ? []
    : days.flatMap(({ rows }) => listMeans(rows));
  return { comparison: compareRunningMonth(means, { from, to: lastDate }, rollUp), queries: days };
}
