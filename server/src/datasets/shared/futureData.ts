// Nothing measured lies in the future. Providers send placeholders and mistyped dates there.
import { selectEndedGasDays } from '../../../../src/domain/flows/dailyFlows';
import { getMonth } from '../../../../src/domain/time/calendar';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Revised } from './revision';

/** Allows for a provider's unstated time zone. */
const MAX_REVISION_LEAD_MS = DAY_MS;

/** A revision time in the future would block every later correction. */
export function clearFutureRevision<Item extends Revised>(item: Item, nowMs: number): Item {
  const isFuture = (item.revisedAtMs ?? nowMs) > nowMs + MAX_REVISION_LEAD_MS;
  return isFuture ? { ...item, revisedAtMs: undefined } : item;
}

export function dropFutureGasDays<DailyBatch extends { rows: (Revised & { gasDay: string })[] }>(
  batch: DailyBatch,
  nowMs: number,
): DailyBatch {
  const rows = selectEndedGasDays(batch.rows, nowMs).map((row) => clearFutureRevision(row, nowMs));
  return { ...batch, rows };
}

/** `period` is a month or a half-year. */
function getLastMonth(period: string): string {
  return period.replace('S1', '06').replace('S2', '12');
}

export function dropFuturePeriods<PeriodBatch extends Revised & { rows: { period: string }[] }>(
  batch: PeriodBatch,
  nowMs: number,
): PeriodBatch {
  const runningMonth = getMonth(getMarketDate(nowMs));
  const rows = batch.rows.filter(({ period }) => getLastMonth(period) < runningMonth);
  return { ...clearFutureRevision(batch, nowMs), rows };
}
