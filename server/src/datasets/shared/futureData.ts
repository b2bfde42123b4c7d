// Nothing measured lies in the future. Providers send placeholders and mistyped dates there.
import { selectEndedGasDays } from '../../../../src/domain/flows/dailyFlows';
import { getMonth } from '../../../../src/domain/time/calendar';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { getEndMs } from '../../../../src/domain/time/intervals';
import { getGasDay, getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Batch, FacilityBatch } from '../batch';
import type { Revised } from './revision';

/** Allows for a provider's unstated time zone. */
const MAX_REVISION_LEAD_MS = DAY_MS;

/** A revision time in the future would block every later correction. */
function clearFutureRevision<Item extends Revised>(item: Item, nowMs: number): Item {
  const isFuture = (item.revisedAtMs ?? nowMs) > nowMs + MAX_REVISION_LEAD_MS;
  return isFuture ? { ...item, revisedAtMs: undefined } : item;
}

function dropFutureGasDays<DailyBatch extends { rows: (Revised & { gasDay: string })[] }>(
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

function dropFuturePeriods<PeriodBatch extends Revised & { rows: { period: string }[] }>(
  batch: PeriodBatch,
  nowMs: number,
): PeriodBatch {
  const runningMonth = getMonth(getMarketDate(nowMs));
  const rows = batch.rows.filter(({ period }) => getLastMonth(period) < runningMonth);
  return { ...clearFutureRevision(batch, nowMs), rows };
}

/** The site exists even though its level's date is wrong. */
function clearFutureLevels(batch: FacilityBatch, nowMs: number): FacilityBatch {
  const runningGasDay = getGasDay(nowMs);
  const rows = batch.rows.map((row) => {
    const isFuture = row.levelDate !== null && row.levelDate >= runningGasDay;
    return clearFutureRevision(isFuture ? { ...row, level: null, levelDate: null } : row, nowMs);
  });
  return { ...batch, rows };
}

/** Keeps the measures whose period has ended by `nowMs`. Other kinds apply their own rule. */
export function dropFutureData(batch: Batch, nowMs: number): Batch {
  switch (batch.kind) {
    case 'power-flows':
      return { ...batch, points: batch.points.filter((point) => getEndMs(point) <= nowMs) };
    case 'gas-flows':
    case 'gas-storage':
      return dropFutureGasDays(batch, nowMs);
    case 'facilities':
      return clearFutureLevels(batch, nowMs);
    case 'gas-consumption':
    case 'coal':
    case 'oil':
    case 'household-prices':
      return dropFuturePeriods(batch, nowMs);
    case 'fuel': {
      const today = getMarketDate(nowMs);
      return { ...batch, rows: batch.rows.filter(({ weekDate }) => weekDate <= today) };
    }
    default:
      return batch;
  }
}
