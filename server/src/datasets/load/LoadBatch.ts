import type { SeriesPoint } from '../../../../src/domain/shared/Series';

export interface LoadBatch {
  dataset: 'load';
  country: string;
  /** In MW. */
  points: SeriesPoint[];
}
