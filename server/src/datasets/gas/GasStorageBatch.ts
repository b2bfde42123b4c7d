import type { GasStorageDay } from '../../../../src/domain/gas/GasStorageDay';
import type { Revised } from '../shared/revision';

export type GasStorageReading = Required<
  Omit<GasStorageDay, 'consumptionTWhPerDay' | 'consumptionBasis' | 'fullPctYearAgo'>
> &
  Revised;

export interface GasStorageBatch {
  dataset: 'gas';
  rows: GasStorageReading[];
}
