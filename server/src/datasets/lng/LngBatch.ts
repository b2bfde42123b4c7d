import type { LngDay } from '../../../../src/domain/gas/LngDay';
import type { Revised } from '../shared/revision';

/** What ALSI reports for an area or a terminal on one gas day. */
export type LngMeasures = Omit<LngDay, 'area' | 'fullPct'> & Revised;

export interface LngReading extends LngMeasures {
  area: string;
}

export interface LngBatch {
  dataset: 'lng';
  rows: LngReading[];
}

export function hasDailyMeasure({ inventoryTWh, sendOutTWh }: LngMeasures): boolean {
  return inventoryTWh !== null || sendOutTWh !== null;
}
