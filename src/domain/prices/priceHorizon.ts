import { addDays } from '../time/calendar';
import { getMarketDate, getMarketDayStart } from '../time/marketTime';

/** Drops the points after tomorrow, which no day-ahead auction can have priced at `nowMs`. */
export function selectPricesUpToTomorrow<Point extends { startMs: number }>(
  points: readonly Point[],
  nowMs: number,
): Point[] {
  const horizonMs = getMarketDayStart(addDays(getMarketDate(nowMs), 2));
  return points.filter(({ startMs }) => startMs < horizonMs);
}
