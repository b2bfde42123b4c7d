// Old days of which only the daily mean and the baseline are kept.
import { sum } from 'd3-array';
import { listAcceptedMixes } from '../../../../src/domain/generation/generationVerdict';
import {
  getIncompleteMinutes,
  type MixInterval,
} from '../../../../src/domain/generation/generationRollup';
import type { JudgedDay } from '../../../../src/domain/generation/judgeGeneration';
import { addDays } from '../../../../src/domain/time/calendar';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import type { Queryable } from '../../database/pool';
import type { Compaction } from '../Dataset';
import { readRollups, type SeriesKey } from '../rollups/RollupTable';
import { deleteDays } from '../rollups/writeRollups';
import { GENERATION_MIXES } from './generationMixes';
import { getMarketRangeSpan } from '../../../../src/domain/time/months';

/** A verdict depends on this many earlier days, for which a missing series is remembered. */
const LOOKBACK_DAYS = 60;

/**
 * History arrives newest first and can change the verdicts after it. The oldest stored days therefore
 * keep their intervals, until `range` puts enough history before them.
 */
export async function compactGeneration(
  client: Queryable,
  { target: country, provider, range, lastDate }: Compaction,
): Promise<void> {
  const { rows } = await client.query<{ date: string }>(
    `UPDATE generation_reports SET report = NULL
     WHERE country = $1 AND provider = $2 AND market_date BETWEEN $3 AND least($4::date, $5::date)
       AND report IS NOT NULL AND NOT is_retained
       AND market_date >= $6::integer + (
         SELECT min(market_date) FROM generation_reports
         WHERE country = $1 AND provider = $2 AND NOT is_retained
       )
     RETURNING market_date AS date`,
    [country, provider, range.from, addDays(range.to, LOOKBACK_DAYS), lastDate, LOOKBACK_DAYS],
  );
  const dates = rows.map(({ date }) => date);
  await deleteDays(client, GENERATION_MIXES.name, { country, provider }, ['hour'], dates);
}

function isThinner(intervals: readonly MixInterval[], storedMean: MixInterval): boolean {
  const extraMinutes = sum(intervals, ({ minutes }) => minutes) - storedMean.minutes;
  const extraIncompleteMinutes =
    sum(intervals, getIncompleteMinutes) - getIncompleteMinutes(storedMean);
  const extraCompleteMinutes = extraMinutes - extraIncompleteMinutes;
  return extraCompleteMinutes === 0 ? extraMinutes < 0 : extraCompleteMinutes < 0;
}

/**
 * Those of `days` that cover less time than their stored daily mean. `days` run oldest first, and
 * have no stored intervals to be merged with.
 */
export async function findThinnerDays(
  client: Queryable,
  key: SeriesKey,
  days: readonly JudgedDay[],
): Promise<JudgedDay[]> {
  if (days.length === 0) return [];
  const span = getMarketRangeSpan({ from: days[0]!.date, to: days.at(-1)!.date });
  const meansByDate = groupByMarketDate(
    await readRollups(client, GENERATION_MIXES, 'day', [{ ...key, ...span }]),
  );
  return days.filter(({ date, intervals }) =>
    meansByDate.get(date)?.some((mean) => isThinner(listAcceptedMixes(intervals), mean)),
  );
}
