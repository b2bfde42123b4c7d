import {
  alignSeries,
  removeFuturePoints,
  type ReportedInterval,
} from '../../../../src/domain/generation/generationIntervals';
import {
  isReference,
  listAcceptedMixes,
} from '../../../../src/domain/generation/generationVerdict';
import type { JudgedDay } from '../../../../src/domain/generation/judgeGeneration';
import { listMajorUnknownSeries } from '../../../../src/domain/generation/majorSeries';
import { addDays } from '../../../../src/domain/time/calendar';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { quoteText } from '../../providers/shared/text';
import type { GenerationBatch } from './GenerationBatch';
import { EMPTY_BATCH_RESULT, listDeliveredDates, type BatchResult } from '../shared/results';
import { rejudgeDays, reviseDays } from './reviseDays';
import type { WriteContext } from '../Dataset';

/** Leaves out the intervals for which the stored version was kept. */
function selectIncomingIntervals(
  days: readonly JudgedDay[],
  incoming: readonly ReportedInterval[],
): JudgedDay[] {
  const incomingValues = new Set(incoming.map((interval) => interval.values));
  return days.map((day) => ({
    ...day,
    intervals: day.intervals.filter((interval) => incomingValues.has(interval.values)),
  }));
}

function countCompleteMinutes({ intervals }: JudgedDay): number {
  return intervals
    .filter(({ verdict }) => isReference(verdict))
    .reduce((sum, { minutes }) => sum + minutes, 0);
}

function listProblems(incoming: readonly ReportedInterval[]): string[] {
  return [...new Set(incoming.flatMap(listMajorUnknownSeries))].map(
    (name) => `The unknown series ${quoteText(name)} is over 5% of generation, and is not counted`,
  );
}

/**
 * Applies a response to the stored intervals. The days after it are judged again, because history
 * arrives newest first and can reveal that they lack a series.
 */
export async function writeGeneration(
  client: Queryable,
  { country, series }: GenerationBatch,
  { provider, nowMs }: WriteContext,
): Promise<BatchResult> {
  const incoming = alignSeries(removeFuturePoints(series, nowMs));
  const [oldest, newest] = [incoming.at(0), incoming.at(-1)];
  if (!oldest || !newest) return EMPTY_BATCH_RESULT;

  const key = { country, provider };
  const range = { from: getMarketDate(oldest.startMs), to: getMarketDate(newest.startMs) };
  const revision = await reviseDays(client, key, range, incoming);
  const hasLaterChanges =
    revision.affectsLaterDays && (await rejudgeDays(client, key, addDays(range.to, 1)));

  const days = selectIncomingIntervals(revision.days, incoming);
  const accepted = days.flatMap((day) => listAcceptedMixes(day.intervals));
  return {
    rowCount: accepted.reduce((count, { mix }) => count + Object.keys(mix).length, 0),
    newestMs: accepted.at(-1)?.startMs ?? null,
    hasChanged: revision.hasChanged || hasLaterChanges,
    deliveredDates: listDeliveredDates(
      days.map((day) => ({ date: day.date, minutes: countCompleteMinutes(day) })),
    ),
    problems: listProblems(incoming),
  };
}
