import type { SeriesPoint } from '../../../../src/domain/shared/Series';

export interface ForecastBatch {
  dataset: 'forecast';
  country: string;
  /** Renewable generation in % of load, from the local midnight of the day of issue. Never empty. */
  points: SeriesPoint[];
}
