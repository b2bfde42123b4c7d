import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';

export interface FuelBatch {
  dataset: 'fuel';
  rows: FuelPrice[];
}
