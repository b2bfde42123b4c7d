// Entry of every `npm run dev…` command. `--app browser|phone` adds Metro to the server, and
// `--live` uses the real providers and database.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../../server/src/runCommand';
import { loadSettings } from '../../server/src/settings';
import { startLiveServer, startSampleServer } from './apiServers';
import { getAppUrl, startMetro, type MetroOptions } from './metro';
import { assertPortFree, getLanAddress, resolveAppPort } from './network';

const optionsSchema = z.object({
  app: z.enum(['browser', 'phone']).optional(),
  live: z.boolean().default(false),
});

/** The listeners stay, because npm forwards a second copy of the terminal's signal. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Resolves when Metro exits. While Metro reads the keyboard, Ctrl-C reaches only it. */
async function runApp(options: MetroOptions): Promise<void> {
  console.log(`App: ${getAppUrl(options)}`);
  const metro = startMetro(options);
  process.once('exit', () => metro.kill());
  const [exitCode] = await once(metro, 'exit');
  if (exitCode) throw new Error(`Metro exited with code ${exitCode}.`);
}

void runCommand(async () => {
  const { values } = parseArgs({ options: { app: { type: 'string' }, live: { type: 'boolean' } } });
  const { app, live: isLive } = optionsSchema.parse(values);
  const settings = loadSettings();
  if (!process.env.RESTRICTED_PRICES) settings.RESTRICTED_PRICES = 'serve';
  if (app === 'phone') settings.HOST = getLanAddress(settings.HOST);
  const host = app === 'phone' ? settings.HOST : 'localhost';
  await assertPortFree(settings.PORT, 'PORT');
  const appOptions = app && { app, host, isLive, port: await resolveAppPort() };

  const server = await (isLive ? startLiveServer(settings) : startSampleServer(settings));
  const stopRequests = [waitForStopSignal()];
  console.log(`API: ${server.url} (${isLive ? 'live' : 'sample'} data)`);
  if (appOptions) stopRequests.push(runApp({ ...appOptions, apiUrl: server.url }));

  await Promise.race(stopRequests);
  await server.stop();
  process.exit(0);
});
