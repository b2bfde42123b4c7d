import { PRODUCTION_PACING, type Pacing } from '../../../../server/src/ingest/pacing';

/** For the real worker on a clock that stands still. */
export const IMMEDIATE_PACING: Pacing = {
  ...PRODUCTION_PACING,
  getCallSpacingMs: () => 0,
  pollIntervalMs: 20,
  tickIntervalMs: 100,
};
