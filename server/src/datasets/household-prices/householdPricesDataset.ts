import type { HouseholdPrice } from '../../../../src/domain/prices/HouseholdPrice';
import type { Dataset } from '../Dataset';
import { dropFuturePeriods } from '../shared/futureData';
import type { HouseholdPriceBatch } from './HouseholdPriceBatch';
import { writeHouseholdPrices } from './householdPriceStore';

/** Served as part of /overview. */
export const householdPricesDataset: Dataset<HouseholdPriceBatch, HouseholdPrice> = {
  targetKind: 'document',
  dropFutureData: dropFuturePeriods,
  write: writeHouseholdPrices,
  preview: (batch) => batch.rows,
  getRowTime: (row) => row.period,
  routes: [],
};
