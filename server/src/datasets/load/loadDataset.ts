import type { LoadSample } from '../../../../src/domain/generation/LoadSample';
import type { Dataset } from '../Dataset';
import { deleteRollups } from '../rollups/writeRollups';
import type { LoadBatch } from './LoadBatch';
import { listLoadIntervals, LOAD_MEANS, toLoadSamples } from './loadMeans';
import { loadRoute } from './loadRoute';
import { writeLoad } from './writeLoad';

export const loadDataset: Dataset<LoadBatch, LoadSample> = {
  targetKind: 'area',
  getPartition: (batch) => batch.country,
  dropFutureData: (batch, nowMs) => ({
    ...batch,
    points: batch.points.filter(({ startMs }) => startMs < nowMs),
  }),
  write: writeLoad,
  preview: ({ country, points }) => toLoadSamples(country, listLoadIntervals(points)),
  getRowTime: (row) => row.timestamp,
  routes: [loadRoute],
  compactDays: (client, { target: country, provider, range }) =>
    deleteRollups(client, LOAD_MEANS.name, { country, provider }, ['interval', 'hour'], range),
};
