import type { OilStock } from '../../../../src/domain/reserves/OilStock';
import type { Dataset } from '../Dataset';
import { dropFuturePeriods } from '../shared/futureData';
import type { OilBatch } from './OilBatch';
import { oilRoute } from './oilRoute';
import { writeOil } from './oilStore';

export const oilDataset: Dataset<OilBatch, OilStock> = {
  targetKind: 'document',
  dropFutureData: dropFuturePeriods,
  write: writeOil,
  preview: (batch) => batch.rows,
  getRowTime: (row) => row.period,
  routes: [oilRoute],
};
