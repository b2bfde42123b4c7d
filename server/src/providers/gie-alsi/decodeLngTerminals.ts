import { hasDailyMeasure } from '../../datasets/lng/LngBatch';
import type {
  LngTerminalBatch,
  LngTerminalReading,
} from '../../datasets/lng-terminals/LngTerminalBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { normalizeRows, type RowRules } from '../shared/values';
import { buildMeasures, LNG_RANGES } from './buildMeasures';
import { LNG_TERMINALS } from './lngTerminals';
import { readLngReport, type LngReportRow } from './readLngReport';

const TERMINAL_IDS = new Set(LNG_TERMINALS.map(({ id }) => id));

const READING_RULES: RowRules<LngTerminalReading> = {
  getKey: ({ gasDay, id }) => `${gasDay} ${id}`,
  ranges: LNG_RANGES,
};

/** A terminal is recognised by its EIC at any depth, since the tree's shape is not documented. */
function collectTerminalRows(rows: readonly LngReportRow[]): LngReportRow[] {
  return rows.flatMap((row) =>
    TERMINAL_IDS.has(row.code) ? row : collectTerminalRows(row.children ?? []),
  );
}

function buildBatches(
  reportRows: readonly LngReportRow[],
  context: DecodeContext,
): LngTerminalBatch[] {
  const readings = collectTerminalRows(reportRows)
    .map((row) => ({ id: row.code, ...buildMeasures(row, row.code, context) }))
    // A terminal stays listed under its former operator, without values or without tanks.
    .filter((reading) => hasDailyMeasure(reading) && reading.capacityTWh !== 0);
  const rows = normalizeRows(readings, READING_RULES, context);
  return rows.length > 0 ? [{ dataset: 'lng-terminals', rows }] : [];
}

/** Reads one day's tree, or one terminal's days. */
export function decodeLngTerminals(
  response: ProviderResponse,
  context: DecodeContext,
): LngTerminalBatch[] {
  return buildBatches(readLngReport(response).rows, context);
}

/** Reads one response per terminal. A transient failure costs only its terminal, unless all fail. */
export function decodeSingleTerminals(
  responses: readonly ProviderResponse[],
  context: DecodeContext,
): LngTerminalBatch[] {
  const errors: ProviderError[] = [];
  const reportRows = responses.flatMap((response) => {
    try {
      return readLngReport(response).rows;
    } catch (error) {
      if (!(error instanceof ProviderError) || error.kind !== 'transient') throw error;
      errors.push(error);
      return [];
    }
  });
  const [firstError] = errors;
  if (firstError && reportRows.length === 0) throw firstError;
  if (firstError)
    context.logWarning(
      `Skipped ${errors.length} of ${responses.length} terminals. ${firstError.message}`,
    );
  return buildBatches(reportRows, context);
}
