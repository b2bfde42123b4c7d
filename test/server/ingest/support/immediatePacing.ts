import { IMMEDIATE_PACING } from '../../../../dev/launcher/runDueCalls';
import type { Pacing } from '../../../../server/src/ingest/pacing';

/** For the real worker on a frozen clock. */
export const IMMEDIATE_WORKER_PACING: Pacing = { ...IMMEDIATE_PACING, tickIntervalMs: 100 };
