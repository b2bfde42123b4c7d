import type { CoalReading } from '../../../../src/domain/reserves/coalStocks';
import type { Revised } from '../shared/revision';

export interface CoalBatch extends Revised {
  dataset: 'coal';
  rows: CoalReading[];
}
