import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { after, before, describe, it } from 'node:test';
import getPort from 'get-port';
import { buildProviderSettings } from '../../../dev/providers/startStandInProviders';
import { getDatabaseUrl } from '../../../server/src/database/address';
import { TEST_SERVER_URL } from '../support/testDatabase';

const COMMAND_TIMEOUT_MS = 120_000;

async function assertOneLineFailure(
  script: string,
  variables: Record<string, string>,
  expectedMessage: RegExp,
) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '--silent', script], {
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
    env: {
      ...process.env,
      ...buildProviderSettings(`http://127.0.0.1:${await getPort()}`),
      HOST: '127.0.0.1',
      PORT: '0',
      APP_PORT: String(await getPort()),
      ...variables,
    },
  });
  const lines = (stdout + stderr).trimEnd().split('\n');
  assert.equal(lines.length, 1, lines.join('\n'));
  assert.match(stderr, expectedMessage);
  assert.equal(status, 1);
}

describe('a command that cannot start', () => {
  const portHolder = createServer();
  const getTakenPort = () => String((portHolder.address() as AddressInfo).port);
  before(() => once(portHolder.listen(0, '127.0.0.1'), 'listening'));
  after(() => portHolder.close());

  for (const script of ['dev', 'dev:live', 'pretest']) {
    it(`${script} names DATABASE_URL when PostgreSQL is unreachable`, async () => {
      const DATABASE_URL = `postgresql://127.0.0.1:${await getPort()}/wattvane`;
      await assertOneLineFailure(script, { DATABASE_URL }, /connect to PostgreSQL.*DATABASE_URL/);
    });
  }

  for (const script of ['dev', 'dev:live']) {
    it(`${script} refuses a DATABASE_URL that names the sample database`, async () => {
      const DATABASE_URL = getDatabaseUrl(TEST_SERVER_URL, 'wattvane_sample');
      await assertOneLineFailure(script, { DATABASE_URL }, /reserved for sample data/);
    });
  }

  it("dev names PORT when the API's port is taken", async () => {
    await assertOneLineFailure('dev', { PORT: getTakenPort() }, /in use.*\bPORT\b/);
  });

  it("dev names APP_PORT when the app's port is taken", async () => {
    await assertOneLineFailure('dev', { APP_PORT: getTakenPort() }, /in use.*APP_PORT/);
  });

  it('dev names APP_PORT when it is not a number', async () => {
    await assertOneLineFailure('dev', { APP_PORT: 'eighty' }, /Invalid setting APP_PORT/);
  });

  it('pretest names CHROMIUM_PATH when Chromium is missing', async () => {
    await assertOneLineFailure('pretest', { CHROMIUM_PATH: '/missing/chromium' }, /CHROMIUM_PATH/);
  });
});
