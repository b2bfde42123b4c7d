import type { ExchangeRate } from '../../../../src/domain/money/ExchangeRate';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Dataset } from '../Dataset';
import type { RateBatch } from './RateBatch';
import { ratesRoute } from './ratesRoute';
import { writeRates } from './rateStore';

function dropFutureRates(batch: RateBatch, nowMs: number): RateBatch {
  const today = getMarketDate(nowMs);
  return { ...batch, rows: batch.rows.filter(({ date }) => date <= today) };
}

export const ratesDataset: Dataset<RateBatch, ExchangeRate> = {
  targetKind: 'document',
  dropFutureData: dropFutureRates,
  write: writeRates,
  preview: (batch) => batch.rows,
  getRowTime: (row) => row.date,
  routes: [ratesRoute],
};
