import type { DataSourceId } from '../../../../src/domain/sources/Provider';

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
}

export const EMPTY_BATCH_RESULT: BatchResult = { rowCount: 0, newestMs: null, hasChanged: false };

export function toReadResult<Row>(rows: Row[], sources: readonly DataSourceId[]): ReadResult<Row> {
  return { rows, sources: rows.length > 0 ? [...new Set(sources)] : [] };
}

/** `labels` holds each row's date or month. A label counts from midnight UTC of its first day. */
export function toLabelledResult(
  labels: readonly (string | null)[],
  hasChanged: boolean,
): BatchResult {
  const newestLabel = labels
    .filter((label) => label !== null)
    .sort()
    .at(-1);
  const newestMs = newestLabel === undefined ? null : Date.parse(newestLabel);
  return { rowCount: labels.length, newestMs, hasChanged };
}
