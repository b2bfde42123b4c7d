import type { HouseholdPrice } from '../../../../src/domain/prices/HouseholdPrice';
import type { HouseholdPriceBatch } from '../../datasets/household-prices/HouseholdPriceBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { normalizeRows, type RowRules } from '../shared/values';
import { HOUSEHOLD_PRICE_QUERY } from './queries';
import { readDataset } from './readDataset';
import { selectObservations } from './selectObservations';

const PRICE_RULES: RowRules<HouseholdPrice> = {
  getKey: ({ period, country }) => `${period} ${country}`,
  ranges: { eurPerKWh: VALUE_RANGES.householdPrice },
};

export function decodeHouseholdPrices(
  response: ProviderResponse,
  context: DecodeContext,
): HouseholdPriceBatch[] {
  const dataset = readDataset(response);
  if (!dataset) return [];

  const prices = selectObservations(dataset, HOUSEHOLD_PRICE_QUERY, context)
    // A price of 0 stands for "not reported".
    .filter(({ value }) => value !== 0)
    .map(({ area, period, value, isEstimated }) => ({
      country: area,
      period,
      eurPerKWh: value,
      estimated: isEstimated,
    }));
  const rows = normalizeRows(prices, PRICE_RULES, context);
  return rows.length > 0
    ? [{ dataset: 'household-prices', rows, ...toRevision(dataset.revisedAtMs) }]
    : [];
}
