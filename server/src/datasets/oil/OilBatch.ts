import type { OilStock } from '../../../../src/domain/reserves/OilStock';
import type { Revised } from '../shared/revision';

/** The two measures come in separate responses, so one of them is null in each row. */
export interface OilBatch extends Revised {
  dataset: 'oil';
  rows: OilStock[];
}
