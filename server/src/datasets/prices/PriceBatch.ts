import type { SeriesPoint } from '../../../../src/domain/shared/Series';

export interface PriceBatch {
  dataset: 'prices';
  zone: string;
  /** The licence as the response stated it. */
  licence: string;
  /** Whether that licence is CC BY. */
  isOpen: boolean;
  /** EUR/MWh. */
  points: SeriesPoint[];
}
