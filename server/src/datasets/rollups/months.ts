import { groupBy } from '../../../../src/domain/shared/groupBy';
import { addMonths, getMonth } from '../../../../src/domain/time/calendar';
import {
  getMarketDate,
  getMarketDayStart,
  type TimeSpan,
} from '../../../../src/domain/time/marketTime';
import type { Mean, RollupTable } from './RollupTable';

function getMarketMonth(instantMs: number): string {
  return getMonth(getMarketDate(instantMs));
}

function getMonthStart(month: string): number {
  return getMarketDayStart(`${month}-01`);
}

/** The Central European month that includes the instant. */
export function getMonthSpan(instantMs: number): TimeSpan {
  const month = getMarketMonth(instantMs);
  return { startMs: getMonthStart(month), endMs: getMonthStart(addMonths(month, 1)) };
}

/** One mean per month of `days`. It starts on the 1st, whichever days it covers. */
export function rollUpMonths<Interval extends Mean>(
  table: RollupTable<Interval>,
  days: readonly Interval[],
): Interval[] {
  const daysByMonth = groupBy(days, ({ startMs }) => getMarketMonth(startMs));
  return [...daysByMonth].map(([month, parts]) => table.rollUp(getMonthStart(month), parts));
}
