import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { PRODUCTION_PACING } from './ingest/pacing';
import { createLogger } from './logger';
import { runCommand } from './runCommand';
import { loadSettings } from './settings';
import { SERVER_ROLES, startServer, type ServerRole } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function parseRole(): ServerRole | undefined {
  const { values } = parseArgs({ options: { role: { type: 'string' } } });
  if (values.role === undefined) return undefined;
  const role = SERVER_ROLES.find((name) => name === values.role);
  if (!role) throw new Error(`--role must be ${SERVER_ROLES.join(' or ')}, not "${values.role}".`);
  return role;
}

void runCommand(async () => {
  const role = parseRole();
  const settings = loadSettings();
  const logger = createLogger(settings);
  const server = await startServer({
    settings,
    clock: Date,
    pacing: PRODUCTION_PACING,
    role,
    logger,
  });

  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ['SIGTERM'] },
    async ({ err }) => {
      if (err) logger.fatal({ err }, 'Stopping after an unexpected error');
      else logger.info('Stopping');
      await server.stop();
    },
  );
  // A SIGTERM to the process group arrives twice, since npm forwards its own. close-with-grace
  // would take the second as an order to exit at once.
  await new Promise((resolve) => process.on('SIGTERM', resolve));
  shutdown.close();
});
