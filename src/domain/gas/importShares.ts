import { sum } from 'd3-array';
import { groupBy } from '../shared/groupBy';
import { removeBinaryError } from '../shared/precision';
import {
  addDays,
  addYears,
  countDaysInMonth,
  getMonth,
  listDates,
  type DateRange,
} from '../time/calendar';
import { getMonthDates } from '../time/months';
import { selectWholeDays } from './dailyImports';
import { RECENT_IMPORT_DAYS, type GasImport, type GasRoute } from './GasImport';

/** The routes as the app shows them. */
export const IMPORT_ORIGINS = [
  'lng',
  'norway',
  'north-africa',
  'uk',
  'russia-pipeline',
  'azerbaijan',
  'turkiye-mixed',
] as const;

export type ImportOrigin = (typeof IMPORT_ORIGINS)[number];

const MIN_COMPLETE_FRACTION = 0.9;

const ROUTE_ORIGINS: Record<GasRoute, ImportOrigin> = {
  lng: 'lng',
  norway: 'norway',
  algeria: 'north-africa',
  libya: 'north-africa',
  uk: 'uk',
  'russia-turkstream': 'russia-pipeline',
  'russia-other': 'russia-pipeline',
  azerbaijan: 'azerbaijan',
  'turkiye-mixed': 'turkiye-mixed',
};

export interface OriginImports {
  origin: ImportOrigin;
  /** Negative for a net export, and null if nothing was reported. */
  gwhPerDay: number | null;
  /** Null for a net export too, which stays outside the shares. */
  sharePct: number | null;
}

export interface ImportPeriod extends DateRange {
  dayCount: number;
  /** The days on which no route is partial. Every mean is over these. */
  wholeDayCount: number;
  /** Without net exports. Null if there is no whole day. */
  totalGwhPerDay: number | null;
  /** In the order of `IMPORT_ORIGINS`. */
  origins: OriginImports[];
}

export interface ImportComparison {
  recent: ImportPeriod;
  yearAgo: ImportPeriod;
}

/** `rows` are whole days, or one month's means with a `divisor` of 1. */
function getOriginShares(
  rows: readonly GasImport[],
  divisor: number,
): Pick<ImportPeriod, 'totalGwhPerDay' | 'origins'> {
  const means = IMPORT_ORIGINS.map((origin) => {
    const values = rows
      .filter((row) => ROUTE_ORIGINS[row.route] === origin)
      .flatMap((row) => row.gwhPerDay ?? []);
    return {
      origin,
      gwhPerDay: values.length > 0 ? removeBinaryError(sum(values) / divisor) : null,
    };
  });
  const total = sum(means, ({ gwhPerDay }) => Math.max(gwhPerDay ?? 0, 0));
  return {
    totalGwhPerDay: means.some(({ gwhPerDay }) => gwhPerDay !== null)
      ? removeBinaryError(total)
      : null,
    origins: means.map(({ origin, gwhPerDay }) => {
      const hasShare = gwhPerDay !== null && gwhPerDay >= 0 && total > 0;
      return {
        origin,
        gwhPerDay,
        sharePct: hasShare ? removeBinaryError((100 * gwhPerDay) / total) : null,
      };
    }),
  };
}

export function getImportRange(to: string): DateRange {
  return { from: addDays(to, 1 - RECENT_IMPORT_DAYS), to };
}

function getImportPeriod(wholeDayRows: readonly GasImport[], to: string): ImportPeriod {
  const range = getImportRange(to);
  const rows = wholeDayRows.filter(({ date }) => date >= range.from && date <= to);
  const wholeDayCount = new Set(rows.map(({ date }) => date)).size;
  return {
    ...range,
    dayCount: RECENT_IMPORT_DAYS,
    wholeDayCount,
    ...getOriginShares(rows, wholeDayCount),
  };
}

/**
 * The newest 30 days of `dailyRows`, which run oldest first, and the same days a year before. Null if
 * the newest 30 have no imports on a whole day.
 */
export function getImportComparison(dailyRows: readonly GasImport[]): ImportComparison | null {
  const to = dailyRows.at(-1)?.date;
  if (!to) return null;
  const wholeDayRows = selectWholeDays(dailyRows);
  const recent = getImportPeriod(wholeDayRows, to);
  if (!recent.totalGwhPerDay) return null;
  return { recent, yearAgo: getImportPeriod(wholeDayRows, addYears(to, -1)) };
}

/** Every month from the first to the last of `monthlyRows`. One without rows has no values. */
export function listImportMonths(monthlyRows: readonly GasImport[]): ImportPeriod[] {
  if (monthlyRows.length === 0) return [];
  const rowsByDate = groupBy(monthlyRows, ({ date }) => date);
  return listDates({ from: monthlyRows[0]!.date, to: monthlyRows.at(-1)!.date })
    .filter((date) => date.endsWith('-01'))
    .map((from) => {
      const rows = rowsByDate.get(from) ?? [];
      const dayCount = countDaysInMonth(getMonth(from));
      const wholeDayCount = rows[0]?.days ?? 0;
      return {
        ...getMonthDates(getMonth(from)),
        dayCount,
        wholeDayCount,
        ...getOriginShares(rows, 1),
      };
    });
}

export function isPartialImportPeriod({ wholeDayCount, dayCount }: ImportPeriod): boolean {
  return wholeDayCount < dayCount;
}

/** Whether over a tenth of its days are missing, as early in a running month. */
export function isIncompleteImportPeriod({ wholeDayCount, dayCount }: ImportPeriod): boolean {
  return wholeDayCount < MIN_COMPLETE_FRACTION * dayCount;
}

export function getOriginImports({ origins }: ImportPeriod, origin: ImportOrigin): OriginImports {
  return origins.find((imports) => imports.origin === origin)!;
}

/** Largest first, then those without a share. */
export function sortOriginsByShare({ origins }: ImportPeriod): OriginImports[] {
  return [...origins].sort((a, b) => (b.sharePct ?? -1) - (a.sharePct ?? -1));
}
