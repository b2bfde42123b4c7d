import { startTestServer } from './apiServer';
import { prepareSampleDatabase } from './sampleDatabase';
import { sampleClock } from './sampleTime';
import { startWebApp } from './webApp';

type Cleanup = () => Promise<void>;

async function setUpApp(cleanups: Cleanup[]): Promise<void> {
  if (process.env.TEST_APP_URL) return;
  const app = await startWebApp();
  cleanups.push(app.stop);
  process.env.TEST_APP_URL = app.url;
}

async function setUpApis(cleanups: Cleanup[]): Promise<void> {
  const database = await prepareSampleDatabase(process.env.TEST_DATABASE);
  cleanups.push(database.release);

  async function startApi(restrictedPrices: 'serve' | 'withhold'): Promise<string> {
    const variables = { DATABASE_URL: database.url, RESTRICTED_PRICES: restrictedPrices };
    const server = await startTestServer(variables, sampleClock, 'api');
    cleanups.push(server.stop);
    return server.url;
  }
  process.env.TEST_API_URL = await startApi('serve');
  process.env.TEST_WITHHOLDING_API_URL = await startApi('withhold');
}

/** Starts the app and both APIs, and passes their addresses to the workers in the environment. */
export default async function setUpRun(): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  async function tearDownRun(): Promise<void> {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  }

  const results = await Promise.allSettled([setUpApp(cleanups), setUpApis(cleanups)]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await tearDownRun();
    throw failure.reason;
  }
  return tearDownRun;
}
