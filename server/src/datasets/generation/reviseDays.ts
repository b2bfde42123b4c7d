import { isDeepStrictEqual } from 'node:util';
import type { ReportedInterval } from '../../../../src/domain/generation/generationIntervals';
import { listAcceptedMixes } from '../../../../src/domain/generation/generationVerdict';
import { judgeDays, type JudgedDay } from '../../../../src/domain/generation/judgeGeneration';
import { getCountry } from '../../../../src/domain/places/countries';
import { addDays, type DateRange } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';
import type { SeriesKey } from '../rollups/RollupTable';
import { replaceDays } from '../rollups/writeRollups';
import { findThinnerDays } from './compactedDays';
import { GENERATION_MIXES } from './generationMixes';
import {
  findNextReportDate,
  readBaselineBefore,
  readStoredDays,
  saveReports,
  serializeReport,
  type StoredDay,
} from './generationReports';

const PAGE_DAYS = 14;

interface Revision {
  days: JudgedDay[];
  /** Whether any figure can have changed. */
  hasChanged: boolean;
  /** Whether the days after the range now start from another baseline. */
  affectsLaterDays: boolean;
}

function hasSameReport(day: JudgedDay, stored: StoredDay | undefined): boolean {
  if (!stored?.baseline) return false;
  return serializeReport(day.intervals) === serializeReport(stored.intervals);
}

/** Applies `incoming` to the stored days of `range`, judges them, and saves those that differ. */
export async function reviseDays(
  client: Queryable,
  key: SeriesKey,
  range: DateRange,
  incoming: readonly ReportedInterval[] = [],
): Promise<Revision> {
  const storedDays = await readStoredDays(client, key, range);
  const judgedDays = judgeDays(incoming, {
    country: getCountry(key.country),
    stored: storedDays.flatMap((day) => day.intervals),
    baseline: await readBaselineBefore(client, key, range.from),
  });

  const storedByDate = new Map(storedDays.map((day) => [day.date, day]));
  const thinnerDays = await findThinnerDays(
    client,
    key,
    judgedDays.filter(({ date }) => !storedByDate.has(date)),
  );
  const days = judgedDays.filter((day) => !thinnerDays.includes(day));

  const hasNewBaseline = ({ date, baseline }: JudgedDay): boolean =>
    !isDeepStrictEqual(baseline, storedByDate.get(date)?.baseline);
  const changedDays = days.filter((day) => !hasSameReport(day, storedByDate.get(day.date)));

  await saveReports(client, key, [...new Set([...changedDays, ...days.filter(hasNewBaseline)])]);
  await replaceDays(
    client,
    GENERATION_MIXES,
    key,
    changedDays.map((day) => day.date),
    changedDays.flatMap((day) => listAcceptedMixes(day.intervals)),
  );
  return {
    days,
    hasChanged: changedDays.length > 0,
    affectsLaterDays: days.slice(-1).some(hasNewBaseline),
  };
}

/**
 * Judges the stored days from `firstDate` on again, until the baseline is the stored one. Returns
 * whether any figure can have changed.
 */
export async function rejudgeDays(
  client: Queryable,
  key: SeriesKey,
  firstDate: string,
): Promise<boolean> {
  let hasChanged = false;
  let from = await findNextReportDate(client, key, firstDate);
  while (from !== null) {
    const to = addDays(from, PAGE_DAYS - 1);
    const revision = await reviseDays(client, key, { from, to });
    hasChanged ||= revision.hasChanged;
    if (!revision.affectsLaterDays) break;
    from = await findNextReportDate(client, key, addDays(to, 1));
  }
  return hasChanged;
}
