import type { Dataset } from '../Dataset';
import { dropFuturePeriods } from '../shared/futureData';
import type { GasConsumptionBatch, GasConsumptionReading } from './GasConsumptionBatch';
import { writeGasConsumption } from './writeGasConsumption';

/** Served as part of /gas and /overview. */
export const gasConsumptionDataset: Dataset<GasConsumptionBatch, GasConsumptionReading> = {
  targetKind: 'document',
  dropFutureData: dropFuturePeriods,
  write: writeGasConsumption,
  preview: (batch) => batch.rows,
  getRowTime: (row) => row.period,
  routes: [],
};
