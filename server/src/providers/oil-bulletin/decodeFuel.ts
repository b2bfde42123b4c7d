import { isDeepStrictEqual } from 'node:util';
import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import type { FuelBatch } from '../../datasets/fuel/FuelBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { normalizeRows, type RowRules } from '../shared/values';
import type { Sheet } from './cells';
import { readHistoryLayout } from './historyLayout';
import { readSheets } from './readSheets';
import { readWeeklyLayout } from './weeklyLayout';

export const LATEST_TARGET = 'latest';
export const HISTORY_TARGET = 'history';

const PRICE_RULES: RowRules<FuelPrice> = {
  getKey: ({ weekDate, country }) => `${weekDate} ${country}`,
  ranges: { petrolEurPerL: VALUE_RANGES.fuelPrice, dieselEurPerL: VALUE_RANGES.fuelPrice },
};

function readLayout(sheet: Sheet, context: DecodeContext): FuelPrice[] | null {
  const history = readHistoryLayout(sheet, context);
  if (history) return history;
  const week = readWeeklyLayout(sheet, context);
  if (week && context.target === HISTORY_TARGET) {
    throw new ProviderError('permanent', 'The workbook holds one week, not the price history');
  }
  return week;
}

function assertNoConflicts(prices: FuelPrice[]): void {
  const pricesByKey = new Map<string, FuelPrice>();
  for (const price of prices) {
    const key = PRICE_RULES.getKey(price);
    const earlierPrice = pricesByKey.get(key);
    if (earlierPrice && !isDeepStrictEqual(earlierPrice, price)) {
      throw new ProviderError('permanent', `The workbook has conflicting prices for ${key}`);
    }
    pricesByKey.set(key, price);
  }
}

export async function decodeFuel(
  response: ProviderResponse,
  context: DecodeContext,
): Promise<FuelBatch[]> {
  const sheets = await readSheets(response);
  const tables = sheets
    .map((sheet) => readLayout(sheet, context))
    .filter((table) => table !== null);
  if (tables.length === 0) {
    throw new ProviderError(
      'permanent',
      'Unknown workbook layout: no sheet has the headers "in EUR", "Euro-super 95" and "Automotive gas oil", or keys such as "DE_price_with_tax_euro95"',
    );
  }
  const prices = tables
    .flat()
    .filter((price) => price.petrolEurPerL !== null || price.dieselEurPerL !== null);
  if (prices.length === 0) {
    throw new ProviderError('transient', 'The workbook has headers but no prices');
  }
  assertNoConflicts(prices);
  return [{ dataset: 'fuel', rows: normalizeRows(prices, PRICE_RULES, context) }];
}
