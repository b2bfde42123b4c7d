import type { CoalStock } from '../../../../src/domain/reserves/CoalStock';
import { listCoalStocks } from '../../../../src/domain/reserves/coalStocks';
import type { Dataset } from '../Dataset';
import { dropFuturePeriods } from '../shared/futureData';
import type { CoalBatch } from './CoalBatch';
import { coalRoute } from './coalRoute';
import { writeCoal } from './coalStore';

export const coalDataset: Dataset<CoalBatch, CoalStock> = {
  targetKind: 'document',
  dropFutureData: dropFuturePeriods,
  write: writeCoal,
  preview: (batch) => listCoalStocks(batch.rows),
  getRowTime: (row) => row.period,
  routes: [coalRoute],
};
