// A process that runs one part of the sample feeds against the stand-in providers until nothing is due.
import { runDueCalls } from '../../../dev/launcher/runDueCalls';
import { startStandInProviders } from '../../../dev/providers/startStandInProviders';
import { createPool } from '../../../server/src/database/pool';
import { createLogger } from '../../../server/src/logger';
import { runCommand } from '../../../server/src/runCommand';
import { parseSettings } from '../../../server/src/settings';
import { SAMPLE_FEED_PARTS } from './sampleFeeds';
import { sampleClock } from './sampleTime';

void runCommand(async () => {
  const feeds = SAMPLE_FEED_PARTS[Number(process.argv[2])]!;
  const pool = createPool(process.env.DATABASE_URL!);
  const providers = await startStandInProviders({ clock: sampleClock });
  const settings = parseSettings(providers.settings);
  const logger = createLogger(settings, { level: 'warn' });
  try {
    await runDueCalls({ pool, settings, logger, clock: sampleClock, feeds });
  } finally {
    await pool.end();
    await providers.stop();
  }
});
