import { z } from 'zod';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { MAX_SERIES, MAX_SERIES_POINTS } from '../limits';
import { ProviderError } from '../ProviderError';
import { isRecord, matchErrorBody, parseShape, readJson } from '../shared/json';
import { createLimitError, previewBody } from '../shared/response';
import { quoteText } from '../shared/text';
import { buildIntervals, type Interval } from './intervals';
import { V1_SCHEMAS, v2Schema, type ChartName, type ChartTable, type Column } from './schemas';

export interface Chart extends ChartTable {
  intervals: Interval[];
}

const validationErrorSchema = z.object({ detail: z.array(z.object({ msg: z.string() })) });

/** "No data" is a 404 in plain text. A 404 in HTML or JSON means that the path has moved. */
function isNoContent(response: ProviderResponse): boolean {
  const preview = previewBody(response);
  if (response.status === null) return /^"?no content available"?$/i.test(preview);
  return response.status === 404 && !/^[<{]/.test(preview);
}

function parseTable(json: unknown, chartName: ChartName): ChartTable {
  const description = `Energy-Charts /${chartName} data`;
  if (isRecord(json) && typeof json.detail === 'string') {
    throw new ProviderError('transient', `Energy-Charts reported ${quoteText(json.detail)}`);
  }
  if (!isRecord(json) || typeof json.endpoint !== 'string') {
    return parseShape(json, V1_SCHEMAS[chartName], description);
  }
  // These two endpoints give a part of what `price` gives.
  const endpoint = json.endpoint.replace(/^price_(current|next_day)$/, 'price');
  if (endpoint !== chartName) {
    const message = `The response is from the endpoint ${quoteText(endpoint)}, not "${chartName}"`;
    throw new ProviderError('permanent', message);
  }
  return parseShape(json, v2Schema, description);
}

/** Reads a v1 or v2 response. Null means "no data". */
export function readChart(
  response: ProviderResponse,
  chartName: ChartName,
  context: DecodeContext,
): Chart | null {
  if (isNoContent(response)) return null;
  const problem = matchErrorBody(response, validationErrorSchema)?.detail[0];
  if (problem) {
    throw new ProviderError('permanent', `The request was rejected: ${quoteText(problem.msg)}`);
  }

  const json = readJson(response);
  const table = parseTable(json, chartName);
  if (table.columns.length > MAX_SERIES) throw createLimitError(MAX_SERIES, 'series');
  if (table.startsMs.length * table.columns.length > MAX_SERIES_POINTS) {
    throw createLimitError(MAX_SERIES_POINTS, 'points');
  }
  if (new Set(table.columns.map((column) => column.name)).size < table.columns.length) {
    throw new ProviderError('transient', 'The response lists a series twice');
  }
  if (isRecord(json) && json.deprecated === true) {
    context.logWarning(`Energy-Charts has deprecated the endpoint "${chartName}"`);
  }
  if (table.startsMs.length === 0) return null;
  return { ...table, intervals: buildIntervals(table.startsMs, table.stepMinutes) };
}

/** A column's points, oldest first. `expectedUnit` is written without spaces. */
export function readPoints(chart: Chart, column: Column, expectedUnit: string): SeriesPoint[] {
  if (column.unit !== undefined && column.unit.replaceAll(' ', '') !== expectedUnit) {
    const message = `Expected the unit ${expectedUnit}, got ${quoteText(column.unit)}`;
    throw new ProviderError('permanent', message);
  }
  return chart.intervals.map(({ startMs, minutes, rowIndex }) => ({
    startMs,
    minutes,
    value: column.getValue(rowIndex),
  }));
}
