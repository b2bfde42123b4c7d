import type { GasPoint } from '../../../../src/domain/places/gasPoints';
import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import type { GasFlowReading } from '../../datasets/flows/FlowBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { quoteText } from '../shared/text';
import { normalizeRows, type RowRules } from '../shared/values';
import { subtractIrishTransit, TWYNHOLM } from './irishTransit';
import type { FlowRow } from './readFlowRows';

const SHORTEST_GAS_DAY_MS = 23 * HOUR_MS;

export type MeteredPoint = Pick<GasPoint, 'id' | 'reporter' | 'areaA' | 'areaB'>;

type PointFinder = (pointKey: string) => MeteredPoint | undefined;

const READING_RULES: RowRules<GasFlowReading> = {
  getKey: ({ gasDay, pointId, fromArea, toArea }) => `${gasDay} ${pointId} ${fromArea}>${toArea}`,
  ranges: { gwhPerDay: VALUE_RANGES.gasFlow },
};

function isPartOfDay({ periodFrom, periodTo }: FlowRow): boolean {
  if (!periodTo) return false;
  return Date.parse(periodTo) - Date.parse(periodFrom) < SHORTEST_GAS_DAY_MS;
}

/** One flow can be published four times, so only the point's one reporter counts. */
function buildReading(row: FlowRow, findPoint: PointFinder): GasFlowReading | null {
  const point = row.pointKey === TWYNHOLM.id ? TWYNHOLM : findPoint(row.pointKey);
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

/** The last revision of each flow at the points that `findPoint` knows, oldest first. */
export function buildReadings(
  flowRows: readonly FlowRow[],
  findPoint: PointFinder,
  context: DecodeContext,
): GasFlowReading[] {
  const readings = flowRows
    .flatMap((row) => buildReading(row, findPoint) ?? [])
    .sort((readingA, readingB) => (readingA.revisedAtMs ?? 0) - (readingB.revisedAtMs ?? 0));
  return subtractIrishTransit(normalizeRows(readings, READING_RULES, context)).sort((rowA, rowB) =>
    READING_RULES.getKey(rowA) < READING_RULES.getKey(rowB) ? -1 : 1,
  );
}
