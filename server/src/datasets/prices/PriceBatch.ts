import type { SeriesPoint } from '../../../../src/domain/shared/Series';

export interface PriceBatch {
  dataset: 'prices';
  zone: string;
  /** The licence as the response or the provider's terms state it. */
  licence: string;
  /** Whether that licence allows publication. */
  isOpen: boolean;
  /** EUR/MWh. */
  points: SeriesPoint[];
  /** What was wrong with the response, for /sources. */
  problems?: string[];
}
