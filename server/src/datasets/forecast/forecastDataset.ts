import type { ForecastSample } from '../../../../src/domain/generation/ForecastSample';
import type { Dataset } from '../Dataset';
import type { ForecastBatch } from './ForecastBatch';
import { forecastRoute } from './forecastRoute';
import { previewForecast, writeForecast } from './forecastStore';

export const forecastDataset: Dataset<ForecastBatch, ForecastSample> = {
  targetKind: 'area',
  getPartition: (batch) => batch.country,
  write: writeForecast,
  preview: previewForecast,
  getRowTime: (row) => row.timestamp,
  routes: [forecastRoute],
};
