import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import pg from 'pg';
import { parseImportArguments } from '../../../server/src/commands/importArguments';
import { gieGas } from '../../../server/src/providers/gie/endpoints';
import { buildV1Prices } from '../providers/support/energyChartsFixtures';
import { createEmptyTestDatabase } from '../support/testDatabase';
import { runScript } from './runScript';

const LARGE_ROW_COUNT = 20_000;

const RESPONSE_FILES = {
  'prices.json': JSON.stringify(buildV1Prices([85.4, null, 0])),
  'large.json': JSON.stringify(buildV1Prices(Array(LARGE_ROW_COUNT).fill(50))),
  'no-data.txt': 'no content available',
  'maintenance.html': '<html>\n<body>Maintenance</body>\n</html>',
};

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'wattvane-import-'));
for (const [name, body] of Object.entries(RESPONSE_FILES)) {
  writeFileSync(path.join(workingDirectory, name), body);
}
after(() => rmSync(workingDirectory, { recursive: true }));

/** Names a socket directory in which no server listens. */
const UNREACHABLE_DATABASE_URL = `postgresql:///wattvane?host=${workingDirectory}`;

/** `file` is relative to the working directory, which is outside the project. */
function importPrices(file: string, flags: string[], databaseUrl = UNREACHABLE_DATABASE_URL) {
  return runScript('import', ['energy-charts', 'prices', file, ...flags], {
    workingDirectory,
    environment: { DATABASE_URL: databaseUrl },
  });
}

describe('arguments', () => {
  test('provider and dataset names match in either letter case', () => {
    assert.equal(parseImportArguments(['GIE', 'Gas', 'response.json']).endpoint, gieGas);
  });

  const INVALID_CASES: [string[], RegExp][] = [
    [['gie', 'gas'], /Usage: npm run import/],
    [['gie', 'gas', 'a.json', 'b.json'], /Usage: npm run import/],
    [['acme', 'gas', 'a.json'], /Unknown provider "acme".*energy-charts/],
    [['gie', 'fuel', 'a.json'], /Unknown dataset "fuel".*gas, facilities/],
    [['gie', 'gas', 'a.json', '--force'], /--force/],
  ];
  for (const [args, expectedMessage] of INVALID_CASES) {
    test(`"${args.join(' ')}" is rejected`, () => {
      assert.throws(() => parseImportArguments(args), expectedMessage);
    });
  }
});

describe('npm run import', { concurrency: 2 }, () => {
  const DRY_RUN = ['--area', 'fr', '--dry-run'];

  test('a dry run prints only the rows, and needs no database', async () => {
    const { stdout, stderr, exitCode } = await importPrices('prices.json', DRY_RUN);

    const area = { country: 'FR', zone: 'FR', minutes: 15 };
    assert.deepEqual([exitCode, stderr], [0, '']);
    assert.deepEqual(JSON.parse(stdout), [
      { ...area, start: '2026-06-09T22:00:00.000Z', eurPerMWh: 85.4 },
      { ...area, start: '2026-06-09T22:30:00.000Z', eurPerMWh: 0 },
    ]);
  });

  test('a large dry run arrives whole through a pipe', async () => {
    const { stdout } = await importPrices('large.json', DRY_RUN);

    assert.equal(JSON.parse(stdout).length, LARGE_ROW_COUNT);
  });

  test('"no data" is an empty array', async () => {
    const { stdout, exitCode } = await importPrices('no-data.txt', DRY_RUN);

    assert.deepEqual([exitCode, stdout], [0, '[]\n']);
  });

  test('an import migrates an empty database and stores the rows', async (t) => {
    const database = await createEmptyTestDatabase();
    t.after(() => database.drop());

    const { stdout } = await importPrices('prices.json', ['--area', 'DE'], database.url);

    const { rows } = await database.pool.query(
      'SELECT zone, eur_per_mwh FROM prices ORDER BY start_at',
    );
    assert.match(stdout, /^Imported 2 rows/);
    assert.deepEqual(rows, [
      { zone: 'DE-LU', eur_per_mwh: 85.4 },
      { zone: 'DE-LU', eur_per_mwh: 0 },
    ]);
  });

  test('an import names the database, without its password', async (t) => {
    const database = await createEmptyTestDatabase();
    t.after(() => database.drop());
    const { database: name, host, port, password } = new pg.Client(database.url);
    const separator = database.url.includes('?') ? '&' : '?';
    const url = password ? database.url : `${database.url}${separator}password=unused-secret`;

    const { stdout } = await importPrices('no-data.txt', ['--area', 'DE'], url);

    assert.equal(stdout, `Imported 0 rows into database "${name}" on ${host}, port ${port}.\n`);
  });

  const FAILURE_CASES = [
    { name: 'an error page', file: 'maintenance.html', flags: DRY_RUN, cause: /HTML/ },
    { name: 'a missing file', file: 'absent.json', flags: DRY_RUN, cause: /absent\.json/ },
    {
      name: 'a response without an area',
      file: 'prices.json',
      flags: ['--dry-run'],
      cause: /--area/,
    },
    {
      name: 'an unreachable database',
      file: 'prices.json',
      flags: ['--area', 'FR'],
      cause: /DATABASE_URL/,
    },
  ];
  for (const { name, file, flags, cause } of FAILURE_CASES) {
    test(`${name} exits with 1 and one line that names the cause`, async () => {
      const { stdout, stderr, exitCode } = await importPrices(file, flags);

      assert.deepEqual([exitCode, stdout], [1, '']);
      assert.match(stderr, /^.+\n$/);
      assert.match(stderr, cause);
    });
  }
});
