import type { GasFlowReading } from '../flows/FlowBatch';

/** The flows that a route counts. */
export interface GasImportBatch {
  dataset: 'gas-imports';
  rows: GasFlowReading[];
}
