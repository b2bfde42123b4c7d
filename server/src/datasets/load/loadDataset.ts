import type { LoadSample } from '../../../../src/domain/generation/LoadSample';
import { selectPlausibleLoad } from '../../../../src/domain/generation/plausibleLoad';
import { getCountry } from '../../../../src/domain/places/countries';
import type { Dataset } from '../Dataset';
import { retainReports } from '../rollups/retainReports';
import { compactLoad } from './compactLoad';
import type { LoadBatch } from './LoadBatch';
import { listLoadIntervals, toLoadSamples } from './loadMeans';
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
  preview: ({ country, points }) =>
    toLoadSamples(country, selectPlausibleLoad(listLoadIntervals(points), getCountry(country))),
  getRowTime: (row) => row.timestamp,
  routes: [loadRoute],
  compactDays: compactLoad,
  retainDays: (client, { country, points }, provider) =>
    retainReports(client, 'load_reports', { country, provider }, points),
};
