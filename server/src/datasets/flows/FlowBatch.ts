import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { Revised } from '../shared/revision';

/** One direction of one border, between countries. */
export interface PowerFlowBatch {
  dataset: 'flows';
  kind: 'power';
  fromArea: string;
  toArea: string;
  /** MW, never negative. */
  points: SeriesPoint[];
}

export interface GasFlowReading extends Revised {
  pointId: string;
  fromArea: string;
  toArea: string;
  gasDay: string;
  gwhPerDay: number;
}

/** Only the readings that count under the one-reporter rule. */
export interface GasFlowBatch {
  dataset: 'flows';
  kind: 'gas';
  rows: GasFlowReading[];
}

export type FlowBatch = PowerFlowBatch | GasFlowBatch;
