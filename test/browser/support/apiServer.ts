import { IMMEDIATE_PACING } from '../../../dev/launcher/runDueCalls';
import { createLogger } from '../../../server/src/logger';
import { parseSettings } from '../../../server/src/settings';
import { startServer } from '../../../server/src/startServer';
import type { Clock } from '../../../src/domain/time/Clock';

/** Starts the real server on a free port. It reads neither `.env` nor the environment. */
export function startTestServer(variables: Record<string, string>, clock: Clock, role?: 'api') {
  const settings = parseSettings({ PORT: '0', RATE_LIMIT_PER_MINUTE: '100000', ...variables });
  const logger = createLogger(settings, { level: 'error' });
  return startServer({ settings, clock, pacing: IMMEDIATE_PACING, role, logger });
}
