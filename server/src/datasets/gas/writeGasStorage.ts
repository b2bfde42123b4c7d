import type { Queryable } from '../../database/pool';
import type {
  GasConsumptionBatch,
  GasConsumptionReading,
  GasStorageBatch,
  GasStorageReading,
} from '../batch';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { upsertRows, type Table } from '../shared/upsert';

const GAS_STORAGE_DAYS: Table<GasStorageReading> = {
  name: 'gas_storage_days',
  keyColumns: [
    ['area', 'text', (row) => row.area],
    ['gas_day', 'date', (row) => row.gasDay],
  ],
  valueColumns: [
    ['gas_in_storage_twh', 'float8', (row) => row.gasInStorageTWh],
    ['working_gas_volume_twh', 'float8', (row) => row.workingGasVolumeTWh],
    ['full_pct', 'float8', (row) => row.fullPct],
    ['injection_twh', 'float8', (row) => row.injectionTWh],
    ['withdrawal_twh', 'float8', (row) => row.withdrawalTWh],
    ['yearly_use_twh', 'float8', (row) => row.yearlyUseTWh],
    ['is_estimated', 'boolean', (row) => row.estimated],
  ],
};

const GAS_CONSUMPTION_MONTHS: Table<GasConsumptionReading> = {
  name: 'gas_consumption_months',
  keyColumns: [
    ['area', 'text', (row) => row.area],
    ['period', 'text', (row) => row.period],
  ],
  valueColumns: [['consumption_twh', 'float8', (row) => row.consumptionTWh]],
};

function hasDailyMeasure(row: GasStorageReading): boolean {
  const measures = [row.gasInStorageTWh, row.fullPct, row.injectionTWh, row.withdrawalTWh];
  return measures.some((measure) => measure !== null);
}

export async function writeGasStorage(
  client: Queryable,
  batch: GasStorageBatch,
): Promise<BatchResult> {
  const rows = batch.rows.filter(hasDailyMeasure);
  const gasDays = rows.map((row) => row.gasDay);
  return toLabelledResult(gasDays, await upsertRows(client, GAS_STORAGE_DAYS, rows));
}

export async function writeGasConsumption(
  client: Queryable,
  { rows }: GasConsumptionBatch,
): Promise<BatchResult> {
  const months = rows.map((row) => row.period);
  return toLabelledResult(months, await upsertRows(client, GAS_CONSUMPTION_MONTHS, rows));
}
