import type { ProviderId } from '../../../../src/domain/sources/Provider';
import {
  listDailyPowerFlows,
  toGasFlow,
  type DailyPowerFlow,
  type FlowDirection,
} from '../../../../src/domain/flows/dailyFlows';
import {
  addMissingFlows,
  getFlowCoverage,
  isCompleteFlowDay,
} from '../../../../src/domain/flows/flowCoverage';
import { listRunningMeans, type RunningMeans } from '../../../../src/domain/flows/flowCutOff';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import { getMarketDaySpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import type { GasFlowBatch, GasFlowReading, PowerFlowBatch } from './FlowBatch';
import { listDeliveredDates, toLabelledResult, type BatchResult } from '../shared/results';
import { upsertImportFlows } from '../gas-imports/writeGasImports';
import { defineGasFlowTable } from './gasFlowTable';
import { toTimestamp, upsertRows, type Table } from '../shared/upsert';

/** A correction can lack a few intervals. A response with less of the stored time is ignored. */
const MIN_PERCENT_OF_STORED_MINUTES = 90;

interface PowerFlowRow extends DailyPowerFlow, FlowDirection {
  provider: ProviderId;
  runningMeans: RunningMeans;
}

const POWER_FLOW_DAYS: Table<PowerFlowRow> = {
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
    ['running_means', 'jsonb', (row) => JSON.stringify(row.runningMeans)],
  ],
  updateCondition: `100 * excluded.minutes >= ${MIN_PERCENT_OF_STORED_MINUTES} * stored.minutes`,
};

const GAS_FLOW_DAYS = defineGasFlowTable('gas_flow_days');

export async function writePowerFlows(
  client: Queryable,
  provider: ProviderId,
  { fromArea, toArea, points }: PowerFlowBatch,
): Promise<BatchResult> {
  const rows = listDailyPowerFlows(points).map((day) => {
    const isFinished = day.reportedUntilMs >= getMarketDaySpan(day.date).endMs;
    const runningMeans = isFinished ? [] : listRunningMeans(day, points);
    return { ...day, provider, fromArea, toArea, runningMeans };
  });
  return {
    rowCount: rows.length,
    newestMs: points.findLast((point) => point.value !== null)?.startMs ?? null,
    hasChanged: await upsertRows(client, POWER_FLOW_DAYS, rows),
    deliveredDates: listDeliveredDates(rows),
  };
}

function listCompleteGasDays(rows: readonly GasFlowReading[]): string[] {
  return [...groupBy(rows.map(toGasFlow), (flow) => flow.date)]
    .map(([date, flows]) => ({
      date,
      coverage: getFlowCoverage('gas', date, addMissingFlows('gas', date, flows)),
    }))
    .filter(isCompleteFlowDay)
    .map(({ date }) => date);
}

/** Also updates the imports by route, so that /gas-imports has each revision that /flows has. */
export async function writeGasFlows(
  client: Queryable,
  { rows }: GasFlowBatch,
): Promise<BatchResult> {
  const gasDays = rows.map((row) => row.gasDay);
  const hasFlowChanged = await upsertRows(client, GAS_FLOW_DAYS, rows);
  const hasChanged = (await upsertImportFlows(client, rows)) || hasFlowChanged;
  return { ...toLabelledResult(gasDays, hasChanged), deliveredDates: listCompleteGasDays(rows) };
}
