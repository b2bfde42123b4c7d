import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Dataset } from '../Dataset';
import type { FuelBatch } from './FuelBatch';
import { fuelRoute } from './fuelRoute';
import { writeFuel } from './fuelStore';

function dropFutureWeeks(batch: FuelBatch, nowMs: number): FuelBatch {
  const today = getMarketDate(nowMs);
  return { ...batch, rows: batch.rows.filter(({ weekDate }) => weekDate <= today) };
}

export const fuelDataset: Dataset<FuelBatch, FuelPrice> = {
  targetKind: 'document',
  dropFutureData: dropFutureWeeks,
  write: writeFuel,
  preview: (batch) => batch.rows,
  getRowTime: (row) => row.weekDate,
  routes: [fuelRoute],
};
