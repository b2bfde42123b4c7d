import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { getCountry } from '../../../../src/domain/places/countries';
import {
  selectCompleteIntervals,
  SERIES_RETIREMENT_DAYS,
} from '../../../../src/domain/generation/generationCompleteness';
import {
  alignSeries,
  mergeReportedIntervals,
  type ReportedInterval,
} from '../../../../src/domain/generation/generationIntervals';
import { toMixInterval } from '../../../../src/domain/generation/generationRollup';
import { addDays } from '../../../../src/domain/time/calendar';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import { getMarketDate, getMarketDayStart } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import type { GenerationBatch } from '../batch';
import { replaceMixes } from './generationMixes';
import { readReportedIntervals, replaceReports, serializeReport } from './generationReports';
import { EMPTY_BATCH_RESULT, type BatchResult } from '../shared/results';

/** How far one interval can affect another's completeness: a day as major, then until it retires. */
const CONTEXT_DAYS = SERIES_RETIREMENT_DAYS + 1;

function isSameReport(
  before: readonly ReportedInterval[],
  after: readonly ReportedInterval[],
): boolean {
  return before.length === after.length && serializeReport(before) === serializeReport(after);
}

function listChangedDates(
  before: ReadonlyMap<string, ReportedInterval[]>,
  after: ReadonlyMap<string, ReportedInterval[]>,
): string[] {
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((date) => !isSameReport(before.get(date) ?? [], after.get(date) ?? []))
    .sort();
}

function countSamples(intervals: readonly ReportedInterval[]): number {
  return intervals.reduce(
    (count, { values }) => count + new Set(values.map(({ series }) => series.source)).size,
    0,
  );
}

/**
 * Merges a reply into the stored intervals and keeps the complete ones. The days after the reply
 * are judged again, because history arrives newest first and can reveal that they lack a series.
 */
export async function writeGeneration(
  client: Queryable,
  provider: ProviderId,
  { country, series }: GenerationBatch,
): Promise<BatchResult> {
  const incoming = alignSeries(series);
  const [oldest, newest] = [incoming.at(0), incoming.at(-1)];
  if (!oldest || !newest) return EMPTY_BATCH_RESULT;

  const key = { country, provider };
  const firstDate = getMarketDate(oldest.startMs);
  const firstDayStartMs = getMarketDayStart(firstDate);
  const context = await readReportedIntervals(client, key, {
    from: addDays(firstDate, -CONTEXT_DAYS),
    to: addDays(getMarketDate(newest.startMs), CONTEXT_DAYS),
  });
  const stored = context.filter(({ startMs }) => startMs >= firstDayStartMs);
  const complete = selectCompleteIntervals(mergeReportedIntervals(stored, incoming), {
    centroid: getCountry(country).centroid,
    history: context.filter(({ startMs }) => startMs < firstDayStartMs),
    acceptedStarts: new Set(stored.map(({ startMs }) => startMs)),
  });

  const completeByDate = groupByMarketDate(complete);
  const changedDates = listChangedDates(groupByMarketDate(stored), completeByDate);
  const hasChanged = changedDates.length > 0;
  if (hasChanged) {
    const intervals = changedDates.flatMap((date) => completeByDate.get(date) ?? []);
    await replaceReports(client, key, changedDates, intervals);
    await replaceMixes(client, key, changedDates, intervals.map(toMixInterval));
  }

  const incomingStarts = new Set(incoming.map(({ startMs }) => startMs));
  const accepted = complete.filter(({ startMs }) => incomingStarts.has(startMs));
  const newestMs = accepted.at(-1)?.startMs ?? null;
  return { rowCount: countSamples(accepted), newestMs, hasChanged };
}
