import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createLogger } from '../../../server/src/logger';
import { redactSecrets } from '../../../server/src/secrets';
import { loadSettings, parseSettings } from '../../../server/src/settings';

describe('settings', () => {
  it('default to loopback, withheld prices and no trusted proxy', () => {
    const { HOST, PORT, RESTRICTED_PRICES, TRUST_PROXY } = parseSettings({ PORT: ' ' });
    assert.deepEqual(
      [HOST, PORT, RESTRICTED_PRICES, TRUST_PROXY],
      ['127.0.0.1', 3000, 'withhold', undefined],
    );
  });

  it('read a list of trusted proxies', () => {
    const { TRUST_PROXY } = parseSettings({ TRUST_PROXY: 'loopback, 192.0.2.0/24,::1' });
    assert.deepEqual(TRUST_PROXY, ['loopback', '192.0.2.0/24', '::1']);
  });

  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://user:hunter2@localhost/energy'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '192.0.2.0/33'],
    ['PORT', '70000'],
    ['RESTRICTED_PRICES', 'publish'],
  ] as const) {
    it(`reject ${name}=${value} by name, without quoting it`, () => {
      assert.throws(
        () => parseSettings({ [name]: value }),
        ({ message }: Error) => message.includes(name) && !message.includes(value),
      );
    });
  }

  it('come from .env unless the environment sets them', async (context) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'wattvane-settings-'));
    context.after(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, '.env'), 'PORT=4001\nGIE_KEY=from-file\n');
    context.mock.method(process, 'cwd', () => directory);
    process.env.PORT = '4002';
    delete process.env.GIE_KEY;

    const { PORT, GIE_KEY } = loadSettings();
    assert.deepEqual([PORT, GIE_KEY], [4002, 'from-file']);
  });
});

describe('secrets', () => {
  for (const databaseUrl of [
    'postgresql://user:p%40ss@localhost/energy',
    'postgresql://user:p%40ss@/energy?host=/run/postgresql',
    'postgresql://localhost/energy?user=user&password=p%40ss',
  ]) {
    it(`include the password of ${databaseUrl}, encoded or not`, () => {
      assert.equal(
        redactSecrets('p@ss p%40ss', { DATABASE_URL: databaseUrl }),
        '[redacted] [redacted]',
      );
    });
  }

  it('are redacted from the message, fields and error of a log line', () => {
    const lines: string[] = [];
    const logger = createLogger(
      { GIE_KEY: 'secret"key', ENTSOE_TOKEN: 'secret-token' },
      { destination: { write: (line) => lines.push(line) } },
    );
    logger
      .child({ headers: { token: 'secret-token' } })
      .error({ err: new Error('Invalid key secret"key') }, 'Sent secret-token');

    assert.doesNotMatch(lines[0]!, /secret/);
    assert.equal(JSON.parse(lines[0]!).err.message, 'Invalid key [redacted]');
  });
});
