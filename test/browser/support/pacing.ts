import { PRODUCTION_PACING, type Pacing } from '../../../server/src/ingest/pacing';

/** Call spacing is measured on the handed-in clock, which stands still in these tests. */
export const IMMEDIATE_PACING: Pacing = {
  ...PRODUCTION_PACING,
  getCallSpacingMs: () => 0,
  pollIntervalMs: 20,
};
