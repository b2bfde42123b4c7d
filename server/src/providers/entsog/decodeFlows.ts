import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { findGasPoint } from '../../../../src/domain/places/gasPoints';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import type { GasFlowBatch, GasFlowReading } from '../../datasets/flows/FlowBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { quoteText } from '../shared/text';
import { normalizeRows, type RowRules } from '../shared/values';
import { subtractIrishTransit, TWYNHOLM } from './irishTransit';
import { readFlowRows, type FlowRow } from './readFlowRows';
import { UNCOUNTED_POINT_IDS } from './uncountedPoints';

const SHORTEST_GAS_DAY_MS = 23 * HOUR_MS;

const BORDER_POINT_PATTERN = /^(ITP|LNG)-\d{5}$/;

const READING_RULES: RowRules<GasFlowReading> = {
  getKey: ({ gasDay, pointId, fromArea, toArea }) => `${gasDay} ${pointId} ${fromArea}>${toArea}`,
  ranges: { gwhPerDay: VALUE_RANGES.gasFlow },
};

function warnAboutUnknownPoints(rows: FlowRow[], context: DecodeContext): void {
  const flowingIds = new Set(rows.filter((row) => row.value).map((row) => row.pointKey));
  for (const id of flowingIds) {
    if (BORDER_POINT_PATTERN.test(id) && !findGasPoint(id) && !UNCOUNTED_POINT_IDS.has(id)) {
      context.logWarning(`Skipped the unknown point ${id}, which carries gas`);
    }
  }
}

function isPartOfDay({ periodFrom, periodTo }: FlowRow): boolean {
  if (!periodTo) return false;
  return Date.parse(periodTo) - Date.parse(periodFrom) < SHORTEST_GAS_DAY_MS;
}

/** One flow can be published four times, so only the point's one reporter counts. */
function buildReading(row: FlowRow): GasFlowReading | null {
  const point = row.pointKey === TWYNHOLM.id ? TWYNHOLM : findGasPoint(row.pointKey);
  if (point?.reporter !== row.operatorKey) return null;
  if (row.value === null || row.isNA === 1 || isPartOfDay(row)) return null;
  if (row.unit !== 'kWh/d') {
    const message = `Expected the unit kWh/d at ${point.id}, got ${quoteText(row.unit ?? '')}`;
    throw new ProviderError('permanent', message);
  }
  if (row.directionKey !== 'entry' && row.directionKey !== 'exit') {
    const message = `Unknown directionKey ${quoteText(row.directionKey)} at ${point.id}`;
    throw new ProviderError('permanent', message);
  }
  const isEntry = row.directionKey === 'entry';
  return {
    pointId: point.id,
    fromArea: isEntry ? point.areaB : point.areaA,
    toArea: isEntry ? point.areaA : point.areaB,
    gasDay: row.periodFrom.slice(0, 10),
    gwhPerDay: shiftDecimal(row.value, -6),
    ...toRevision(Date.parse(row.lastUpdateDateTime ?? '')),
  };
}

export function decodeFlows(response: ProviderResponse, context: DecodeContext): GasFlowBatch[] {
  const flowRows = readFlowRows(response, context);
  const readings = flowRows
    .flatMap((row) => buildReading(row) ?? [])
    .sort((readingA, readingB) => (readingA.revisedAtMs ?? 0) - (readingB.revisedAtMs ?? 0));
  const rows = subtractIrishTransit(normalizeRows(readings, READING_RULES, context)).sort(
    (rowA, rowB) => (READING_RULES.getKey(rowA) < READING_RULES.getKey(rowB) ? -1 : 1),
  );
  warnAboutUnknownPoints(flowRows, context);
  return rows.length > 0 ? [{ dataset: 'flows', kind: 'gas', rows }] : [];
}
