import type { LngDay } from '../../../../src/domain/gas/LngDay';
import type { Dataset } from '../Dataset';
import { dropFutureGasDays } from '../shared/futureData';
import { hasDailyMeasure, type LngBatch } from './LngBatch';
import { lngRoute } from './lngRoute';
import { toLngDay, writeLng } from './lngStore';

export const lngDataset: Dataset<LngBatch, LngDay> = {
  targetKind: 'area',
  dropFutureData: dropFutureGasDays,
  write: writeLng,
  preview: (batch) => batch.rows.filter(hasDailyMeasure).map(toLngDay),
  getRowTime: (row) => row.gasDay,
  routes: [lngRoute],
};
