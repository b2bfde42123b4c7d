/** The sample data is a pure function of the seed; `nowMs` decides how much of it is published. */
export interface SampleContext {
  seed: number;
  nowMs: number;
}
