import type { Queryable } from '../../database/pool';
import type { GasConsumptionBatch, GasConsumptionReading } from './GasConsumptionBatch';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { listRevisedRows, trackRevisions, type Revised } from '../shared/revision';
import { upsertRows } from '../shared/upsert';

const GAS_CONSUMPTION_MONTHS = trackRevisions<GasConsumptionReading & Revised>({
  name: 'gas_consumption_months',
  keyColumns: [
    ['area', 'text', (row) => row.area],
    ['period', 'text', (row) => row.period],
  ],
  valueColumns: [['consumption_twh', 'float8', (row) => row.consumptionTWh]],
});

export async function writeGasConsumption(
  client: Queryable,
  batch: GasConsumptionBatch,
): Promise<BatchResult> {
  const rows = listRevisedRows(batch);
  const months = rows.map((row) => row.period);
  return toLabelledResult(months, await upsertRows(client, GAS_CONSUMPTION_MONTHS, rows));
}
