import type { Queryable } from '../../database/pool';
import type { GasStorageBatch, GasStorageReading } from './GasStorageBatch';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { trackRevisions } from '../shared/revision';
import { upsertRows } from '../shared/upsert';

const DAILY_MEASURES = ['gas_in_storage_twh', 'full_pct', 'injection_twh', 'withdrawal_twh'];

const HAS_MEASURE = DAILY_MEASURES.map((name) => `excluded.${name} IS NOT NULL`).join(' OR ');

const LACKS_STORED_MEASURE = DAILY_MEASURES.map(
  (name) => `(excluded.${name} IS NULL AND stored.${name} IS NOT NULL)`,
).join(' OR ');

/**
 * GIE's "-" withdraws only an estimate. A stored estimate is replaced whole, and stays as a row of
 * nulls if withdrawn, so that an older revision cannot restore it. A confirmed day keeps the values
 * that a new row lacks, and therefore ignores a thinner estimate, whose flag would not fit them.
 */
const GAS_STORAGE_DAYS = trackRevisions<GasStorageReading>({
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
  replaceCondition: 'stored.is_estimated',
  updateCondition: `stored.is_estimated OR NOT (${LACKS_STORED_MEASURE})
    OR (NOT excluded.is_estimated AND (${HAS_MEASURE}))`,
});

function hasDailyMeasure(row: GasStorageReading): boolean {
  const measures = [row.gasInStorageTWh, row.fullPct, row.injectionTWh, row.withdrawalTWh];
  return measures.some((measure) => measure !== null);
}

export async function writeGasStorage(
  client: Queryable,
  { rows }: GasStorageBatch,
): Promise<BatchResult> {
  const hasChanged = await upsertRows(client, GAS_STORAGE_DAYS, rows);
  const reportedDays = rows.filter(hasDailyMeasure).map((row) => row.gasDay);
  const confirmedDays = rows
    .filter((row) => row.fullPct !== null && !row.estimated)
    .map((row) => row.gasDay);
  return { ...toLabelledResult(reportedDays, hasChanged), deliveredDates: confirmedDays };
}
