import type { Batch } from '../datasets/batch';

export interface DecodedResponse {
  target: string;
  batches: Batch[];
  nowMs: number;
}

/** Gives the time at which the target's next current call is due. */
export type Cadence = (response: DecodedResponse) => number;

export function pollEvery(intervalMs: number): Cadence {
  return ({ nowMs }) => nowMs + intervalMs;
}
