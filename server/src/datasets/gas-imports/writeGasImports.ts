import { isImportFlow } from '../../../../src/domain/gas/dailyImports';
import {
  findImportPoint,
  IMPORT_POINTS,
  listPointIds,
  type ImportPoint,
} from '../../../../src/domain/gas/gasRoutes';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { Queryable } from '../../database/pool';
import type { GasFlowReading } from '../flows/FlowBatch';
import { defineGasFlowTable } from '../flows/gasFlowTable';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { upsertRows } from '../shared/upsert';
import type { GasImportBatch } from './GasImportBatch';

/** Apart from `gas_flow_days`, so that a day of import points only is never a day of /flows. */
const GAS_IMPORT_FLOWS = defineGasFlowTable('gas_import_flows');

/** Under 1% of any day's imports, so a point that has never reached it cannot make a route partial. */
const MIN_EXPECTED_POINT_GWH = 50;

/** Stores those of `readings` that a route counts, and returns whether anything changed. */
export function upsertImportFlows(
  client: Queryable,
  readings: readonly GasFlowReading[],
): Promise<boolean> {
  return upsertRows(client, GAS_IMPORT_FLOWS, readings.filter(isImportFlow));
}

/**
 * The points without which a day of the groups in `readings` is requested again. Backfill runs newest
 * first, so the earlier days that decide whether a point is major are not stored yet.
 */
async function readExpectedPoints(
  client: Queryable,
  readings: readonly GasFlowReading[],
): Promise<ImportPoint[]> {
  const groups = new Set(readings.map((reading) => findImportPoint(reading.pointId)?.group));
  const openPoints = IMPORT_POINTS.filter((point) => groups.has(point.group) && !point.isClosed);
  const { rows } = await client.query<{ id: string }>(
    `SELECT id FROM unnest($1::text[]) AS id
     WHERE EXISTS (SELECT FROM gas_import_flows WHERE point_id = id AND gwh_per_day >= $2)`,
    [openPoints.flatMap(listPointIds), MIN_EXPECTED_POINT_GWH],
  );
  return rows.map(({ id }) => findImportPoint(id)!);
}

export async function writeGasImports(
  client: Queryable,
  { rows }: GasImportBatch,
): Promise<BatchResult> {
  const hasChanged = await upsertImportFlows(client, rows);
  const expectedPoints = await readExpectedPoints(client, rows);
  const deliveredDates = [...groupBy(rows, (row) => row.gasDay)].flatMap(([gasDay, dayRows]) => {
    const reportedPoints = new Set(dayRows.map((row) => findImportPoint(row.pointId)));
    return expectedPoints.every((point) => reportedPoints.has(point)) ? gasDay : [];
  });
  const gasDays = rows.map((row) => row.gasDay);
  return { ...toLabelledResult(gasDays, hasChanged), deliveredDates };
}
