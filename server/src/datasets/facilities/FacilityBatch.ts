import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { Revised } from '../shared/revision';

export interface FacilityBatch {
  dataset: 'facilities';
  rows: (Facility & Revised)[];
  /** Sites that report a capacity of 0. */
  closedIds: string[];
  /** Sites that are listed without a level. */
  unreportedIds?: string[];
  /** The gas day that `closedIds` and `unreportedIds` describe. */
  gasDay?: string;
}
