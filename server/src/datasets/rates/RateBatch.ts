import type { ExchangeRate } from '../../../../src/domain/money/ExchangeRate';

export interface RateBatch {
  dataset: 'rates';
  rows: ExchangeRate[];
}
