import type { DataSourceId } from '../../../../src/domain/sources/Provider';
import { countMinutes, getMarketDaySpan } from '../../../../src/domain/time/marketTime';

export interface ReadResult<Row> {
  /** Oldest first. */
  rows: Row[];
  /** Where the rows came from. Empty when there are none. */
  sources: DataSourceId[];
}

export interface BatchResult {
  /** The batch's rows that the rules accepted, whether or not they were already stored. */
  rowCount: number;
  /** The start of the newest of them. */
  newestMs: number | null;
  hasChanged: boolean;
  /**
   * The Central European days or gas days that the batch delivered whole. The worker asks again for
   * every other day of a feed's history. A dataset without backfill can omit it.
   */
  deliveredDates?: readonly string[];
  /** Faults in a batch that was stored. /sources shows them until the target's next response. */
  problems?: readonly string[];
}

export const EMPTY_BATCH_RESULT: BatchResult = { rowCount: 0, newestMs: null, hasChanged: false };

export function toReadResult<Row>(rows: Row[], sources: readonly DataSourceId[]): ReadResult<Row> {
  return { rows, sources: rows.length > 0 ? [...new Set(sources)] : [] };
}

/** The dates whose reported `minutes` reach `minShare` of that Central European day. */
export function listDeliveredDates(
  days: readonly { date: string; minutes: number }[],
  minShare = 1,
): string[] {
  return days
    .filter(({ date, minutes }) => minutes >= minShare * countMinutes(getMarketDaySpan(date)))
    .map(({ date }) => date);
}

/** `labels` holds each row's date or month. A label counts from midnight UTC of its first day. */
export function toLabelledResult(
  labels: readonly (string | null)[],
  hasChanged: boolean,
): BatchResult {
  const distinctLabels = [...new Set(labels)].filter((label) => label !== null).sort();
  const newestLabel = distinctLabels.at(-1);
  const newestMs = newestLabel === undefined ? null : Date.parse(newestLabel);
  const deliveredDates = distinctLabels.filter((label) => label.length === 'YYYY-MM-DD'.length);
  return { rowCount: labels.length, newestMs, hasChanged, deliveredDates };
}
