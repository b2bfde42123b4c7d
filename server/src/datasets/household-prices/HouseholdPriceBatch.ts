import type { HouseholdPrice } from '../../../../src/domain/prices/HouseholdPrice';
import type { Revised } from '../shared/revision';

export interface HouseholdPriceBatch extends Revised {
  dataset: 'household-prices';
  rows: HouseholdPrice[];
}
