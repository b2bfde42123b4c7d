import type { LngMeasures } from '../lng/LngBatch';

export interface LngTerminalReading extends LngMeasures {
  /** The EIC of a terminal in the bundled table. */
  id: string;
}

/** Each terminal's reported days, oldest first. */
export interface LngTerminalBatch {
  dataset: 'lng-terminals';
  rows: LngTerminalReading[];
}
