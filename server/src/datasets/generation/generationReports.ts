import type { ProviderId } from '../../../../src/domain/sources/Provider';
import type {
  ReportedInterval,
  SeriesDescriptor,
} from '../../../../src/domain/generation/generationIntervals';
import type { DateRange } from '../../../../src/domain/time/calendar';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import type { Queryable } from '../../database/pool';
import { upsertRows, type Table } from '../shared/upsert';

export interface GenerationKey {
  country: string;
  provider: ProviderId;
}

/** One day's intervals as stored. Each `mw` list runs parallel to `series`. */
interface DayReport {
  series: SeriesDescriptor[];
  intervals: { startMs: number; minutes: number; mw: (number | null)[] }[];
}

const GENERATION_REPORTS: Table<GenerationKey & { date: string; reportJson: string }> = {
  name: 'generation_reports',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['provider', 'text', (row) => row.provider],
    ['market_date', 'date', (row) => row.date],
  ],
  valueColumns: [['report', 'jsonb', (row) => row.reportJson]],
};

/** Equal intervals give equal text. */
export function serializeReport(intervals: readonly ReportedInterval[]): string {
  const seriesByName = new Map<string, SeriesDescriptor>();
  for (const { values } of intervals) {
    for (const { series } of values) seriesByName.set(series.name, series);
  }
  const seriesList = [...seriesByName.values()];
  const report: DayReport = {
    series: seriesList.map(({ name, source, isStorage }) => ({ name, source, isStorage })),
    intervals: intervals.map(({ startMs, minutes, values }) => {
      const mwByName = new Map(values.map(({ series, mw }) => [series.name, mw]));
      return { startMs, minutes, mw: seriesList.map(({ name }) => mwByName.get(name) ?? null) };
    }),
  };
  return JSON.stringify(report);
}

function listReportIntervals(report: DayReport): ReportedInterval[] {
  return report.intervals.map((interval) => ({
    startMs: interval.startMs,
    minutes: interval.minutes,
    values: report.series.flatMap((series, index) => {
      const mw = interval.mw[index] ?? null;
      return mw === null ? [] : { series, mw };
    }),
  }));
}

export async function readReportedIntervals(
  client: Queryable,
  { country, provider }: GenerationKey,
  { from, to }: DateRange,
): Promise<ReportedInterval[]> {
  const { rows } = await client.query<{ report: DayReport }>(
    `SELECT report FROM generation_reports
     WHERE country = $1 AND provider = $2 AND market_date BETWEEN $3 AND $4
     ORDER BY market_date`,
    [country, provider, from, to],
  );
  return rows.flatMap((row) => listReportIntervals(row.report));
}

/** Makes `intervals` the whole content of the Central European days in `dates`. */
export async function replaceReports(
  client: Queryable,
  key: GenerationKey,
  dates: readonly string[],
  intervals: readonly ReportedInterval[],
): Promise<void> {
  await client.query(
    'DELETE FROM generation_reports WHERE country = $1 AND provider = $2 AND market_date = ANY($3)',
    [key.country, key.provider, dates],
  );
  const rows = [...groupByMarketDate(intervals)].map(([date, dayIntervals]) => ({
    ...key,
    date,
    reportJson: serializeReport(dayIntervals),
  }));
  await upsertRows(client, GENERATION_REPORTS, rows);
}
