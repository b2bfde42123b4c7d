import type { ProviderId } from '../../../../src/domain/sources/Provider';
import {
  listDailyPowerFlows,
  selectEndedGasDays,
  type DailyPowerFlow,
  type FlowDirection,
} from '../../../../src/domain/flows/dailyFlows';
import type { Queryable } from '../../database/pool';
import type { GasFlowBatch, GasFlowReading, PowerFlowBatch } from '../batch';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { toTimestamp, upsertRows, type Table } from '../shared/upsert';

const POWER_FLOW_DAYS: Table<DailyPowerFlow & FlowDirection & { provider: ProviderId }> = {
  name: 'power_flow_days',
  keyColumns: [
    ['market_date', 'date', (row) => row.date],
    ['provider', 'text', (row) => row.provider],
    ['from_area', 'text', (row) => row.fromArea],
    ['to_area', 'text', (row) => row.toArea],
  ],
  valueColumns: [
    ['mean_mw', 'float8', (row) => row.meanMw],
    ['minutes', 'integer', (row) => row.minutes],
    ['reported_until', 'timestamptz', (row) => toTimestamp(row.reportedUntilMs)],
  ],
  updateCondition: 'excluded.minutes >= stored.minutes',
};

const GAS_FLOW_DAYS: Table<GasFlowReading> = {
  name: 'gas_flow_days',
  keyColumns: [
    ['gas_day', 'date', (row) => row.gasDay],
    ['point_id', 'text', (row) => row.pointId],
    ['from_area', 'text', (row) => row.fromArea],
    ['to_area', 'text', (row) => row.toArea],
  ],
  valueColumns: [['gwh_per_day', 'float8', (row) => row.gwhPerDay]],
};

export async function writePowerFlows(
  client: Queryable,
  provider: ProviderId,
  { fromArea, toArea, points }: PowerFlowBatch,
): Promise<BatchResult> {
  const rows = listDailyPowerFlows(points).map((day) => ({ ...day, provider, fromArea, toArea }));
  return {
    rowCount: rows.length,
    newestMs: points.findLast((point) => point.value !== null)?.startMs ?? null,
    hasChanged: await upsertRows(client, POWER_FLOW_DAYS, rows),
  };
}

export async function writeGasFlows(
  client: Queryable,
  batch: GasFlowBatch,
  nowMs: number,
): Promise<BatchResult> {
  const rows = selectEndedGasDays(batch.rows, nowMs);
  const gasDays = rows.map((row) => row.gasDay);
  return toLabelledResult(gasDays, await upsertRows(client, GAS_FLOW_DAYS, rows));
}
