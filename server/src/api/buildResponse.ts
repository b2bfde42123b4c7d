import { toColumnTable } from '../../../src/domain/shared/columns';
import { readAvailability } from '../ingest/feedStatus';
import type { DataQuery, DataRoute, QueryContext } from './DataRoute';
import { formatRowsAsCsv } from './csvTable';
import { HttpProblem } from './HttpProblem';
import { prepareContent, type ContentEncoding, type PreparedResponse } from './preparedResponse';
import type { BuildResult } from './responseCache';

const CONTENT_TYPES = {
  json: 'application/json; charset=utf-8',
  csv: 'text/csv; charset=utf-8',
};

export const LAYOUTS = ['rows', 'columns'] as const;

const FEED_STATE_PHRASES = {
  loading: 'still loading',
  failing: 'failing',
  'not-configured': 'not configured',
};

export interface Representation extends Pick<DataRoute, 'rowSchema' | 'lastCsvFields'> {
  format: keyof typeof CONTENT_TYPES;
  layout: (typeof LAYOUTS)[number];
  encoding: ContentEncoding | null;
}

function formatRows(
  rows: readonly object[],
  { rowSchema, lastCsvFields, format, layout }: Representation,
): string {
  if (format === 'csv') return formatRowsAsCsv(rowSchema, rows, lastCsvFields);
  return JSON.stringify(
    layout === 'columns' ? toColumnTable(rows, Object.keys(rowSchema.shape)) : rows,
  );
}

export function prepareRows(
  rows: readonly object[],
  sources: readonly string[],
  representation: Representation,
): Promise<PreparedResponse> {
  const { format, encoding } = representation;
  const text = formatRows(rows, representation);
  return prepareContent({ text, contentType: CONTENT_TYPES[format], sources }, encoding);
}

/** Reads, checks, serialises and compresses the rows. Throws a 503 if their feed has yet to deliver. */
export async function buildResponse(
  query: DataQuery<object>,
  representation: Representation,
  { database, settings, nowMs }: QueryContext,
): Promise<BuildResult> {
  const result = await query.read();
  const isEmpty = query.isEmpty?.(result) ?? result.rows.length === 0;
  if (isEmpty && query.feed) {
    const state = await readAvailability(database, settings, query.feed, nowMs);
    if (state !== 'ok') {
      throw new HttpProblem(
        503,
        `Nothing is stored for this request, and the ${query.feed.dataset} feed is ${FEED_STATE_PHRASES[state]}. See /sources.`,
      );
    }
  }

  const rows = result.rows.map((row) => representation.rowSchema.parse(row));
  return {
    response: await prepareRows(rows, result.sources, representation),
    isVolatile: query.topics === 'volatile' || (isEmpty && query.feed !== undefined),
  };
}
