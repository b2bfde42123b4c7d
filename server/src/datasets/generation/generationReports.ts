import type { SeriesDescriptor } from '../../../../src/domain/generation/generationIntervals';
import type {
  Baseline,
  JudgedInterval,
  Verdict,
} from '../../../../src/domain/generation/generationVerdict';
import type { JudgedDay } from '../../../../src/domain/generation/judgeGeneration';
import type { DateRange } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';
import { upsertRows, type Table } from '../shared/upsert';
import type { SeriesKey } from '../rollups/RollupTable';

export interface StoredDay extends Omit<JudgedDay, 'baseline'> {
  /** Null until the day is judged. */
  baseline: Baseline | null;
}

/** One day's intervals as stored, rejected ones included. Each `mw` list runs parallel to `series`. */
interface DayReport {
  series: SeriesDescriptor[];
  intervals: {
    startMs: number;
    minutes: number;
    mw: (number | null)[];
    /** Omitted for 'complete'. */
    verdict?: Verdict;
    isTotalConfirmed?: true;
  }[];
}

const GENERATION_REPORTS: Table<SeriesKey & JudgedDay> = {
  name: 'generation_reports',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['provider', 'text', (row) => row.provider],
    ['market_date', 'date', (row) => row.date],
  ],
  valueColumns: [
    ['report', 'jsonb', (row) => serializeReport(row.intervals)],
    ['baseline', 'jsonb', (row) => JSON.stringify(row.baseline)],
  ],
};

/** Equal intervals give equal text. */
export function serializeReport(intervals: readonly JudgedInterval[]): string {
  const seriesByName = new Map<string, SeriesDescriptor>();
  for (const { values } of intervals) {
    for (const { series } of values) seriesByName.set(series.name, series);
  }
  const seriesList = [...seriesByName.values()];
  const report: DayReport = {
    series: seriesList.map(({ name, source, isStorage }) => ({ name, source, isStorage })),
    intervals: intervals.map(({ startMs, minutes, values, verdict, isTotalConfirmed }) => {
      const mwByName = new Map(values.map(({ series, mw }) => [series.name, mw]));
      return {
        startMs,
        minutes,
        mw: seriesList.map(({ name }) => mwByName.get(name) ?? null),
        verdict: verdict === 'complete' ? undefined : verdict,
        isTotalConfirmed,
      };
    }),
  };
  return JSON.stringify(report);
}

function listReportIntervals(report: DayReport): JudgedInterval[] {
  return report.intervals.map(({ mw: mwList, verdict = 'complete', ...interval }) => ({
    ...interval,
    verdict,
    values: report.series.flatMap((series, index) => {
      const mw = mwList[index] ?? null;
      return mw === null ? [] : { series, mw };
    }),
  }));
}

export async function readStoredDays(
  client: Queryable,
  { country, provider }: SeriesKey,
  { from, to }: DateRange,
): Promise<StoredDay[]> {
  const { rows } = await client.query<Omit<StoredDay, 'intervals'> & { report: DayReport }>(
    `SELECT to_char(market_date, 'YYYY-MM-DD') AS date, report, baseline FROM generation_reports
     WHERE country = $1 AND provider = $2 AND market_date BETWEEN $3 AND $4 AND report IS NOT NULL
     ORDER BY market_date`,
    [country, provider, from, to],
  );
  return rows.map(({ report, ...day }) => ({ ...day, intervals: listReportIntervals(report) }));
}

/** The baseline at the end of the newest stored day before `date`. */
export async function readBaselineBefore(
  client: Queryable,
  { country, provider }: SeriesKey,
  date: string,
): Promise<Baseline | undefined> {
  const { rows } = await client.query<Pick<StoredDay, 'baseline'>>(
    `SELECT baseline FROM generation_reports
     WHERE country = $1 AND provider = $2 AND market_date < $3
     ORDER BY market_date DESC LIMIT 1`,
    [country, provider, date],
  );
  return rows[0]?.baseline ?? undefined;
}

/** The oldest day with stored intervals on or after `date`. */
export async function findNextReportDate(
  client: Queryable,
  { country, provider }: SeriesKey,
  date: string,
): Promise<string | null> {
  const { rows } = await client.query<{ date: string | null }>(
    `SELECT to_char(min(market_date), 'YYYY-MM-DD') AS date FROM generation_reports
     WHERE country = $1 AND provider = $2 AND market_date >= $3 AND report IS NOT NULL`,
    [country, provider, date],
  );
  return rows[0]!.date;
}

export async function saveReports(
  client: Queryable,
  key: SeriesKey,
  days: readonly JudgedDay[],
): Promise<void> {
  await upsertRows(
    client,
    GENERATION_REPORTS,
    days.map((day) => ({ ...key, ...day })),
  );
}
