// The sample server's worker and its stand-in providers. They run in a process of their own at low
// priority, so that filling years of history delays neither the API nor Metro.
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { PRODUCTION_PACING, type Pacing } from '../../server/src/ingest/pacing';
import { createLogger } from '../../server/src/logger';
import { runCommand } from '../../server/src/runCommand';
import { parseSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';
import { SECOND_MS } from '../../src/domain/time/durations';
import { startStandInProviders } from '../providers/startStandInProviders';

const SAMPLE_PACING: Pacing = {
  ...PRODUCTION_PACING,
  getCallSpacingMs: (bucket) => Math.max(150, bucket.spacingMs / 40),
  pollIntervalMs: 50,
  retryDelayMs: SECOND_MS,
};

void runCommand(async () => {
  if (!process.connected) return;
  const launcherExit = once(process, 'disconnect');
  setPriority(constants.priority.PRIORITY_LOW);

  const providers = await startStandInProviders({ clock: Date });
  const settings = parseSettings({ ...providers.settings, DATABASE_URL: process.env.DATABASE_URL });
  const logger = createLogger(settings, { level: 'warn' });
  await startServer({ settings, clock: Date, pacing: SAMPLE_PACING, logger, role: 'worker' });

  await launcherExit;
  process.exit(0);
});
