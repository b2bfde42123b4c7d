import type { Currency } from '../../domain/money/currencies';
import { exchangeRateSchema, type ExchangeRate } from '../../domain/money/ExchangeRate';
import { FRESHNESS_MS, type Query } from './Query';

/** The ECB's rates of the last 90 days. Null for the euro. */
export function createRatesQuery(currency: Currency): Query<ExchangeRate> | null {
  if (currency === 'EUR') return null;
  return {
    key: `rates/${currency}`,
    freshForMs: FRESHNESS_MS.daily,
    rowSchema: exchangeRateSchema,
    fetchRows: (api) => api.getRates({ currency }),
    matchesRequest: (rows) => rows.every((row) => row.currency === currency),
  };
}
