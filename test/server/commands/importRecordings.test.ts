// Loads each real response under RECORDINGS_DIR into PostgreSQL. The decoders' tests check the values.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { importResponse } from '../../../server/src/commands/importResponse';
import { PROVIDER_IDS, type DatasetId } from '../../../src/domain/sources/Provider';
import type { Recording } from '../providers/support/recordings';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';

const RECORDINGS_DIR = process.env.RECORDINGS_DIR;

/** Matched in order against an index entry's `feed` and `file`. No match means an unused dataset. */
const DATASET_PATTERNS: [RegExp, DatasetId][] = [
  [/\/price |A44|entsoe error/, 'prices'],
  [/\/public_power |A75/, 'generation'],
  [/cbpf|A11|acknowledgement|\/operationaldata/i, 'flows'],
  [/agsi \/api .*facility/, 'facilities'],
  [/agsi \/api /, 'gas'],
  [/alsi \/api alsi-de/, 'lng'],
  [/nrg_cb_gasm|eurostat error/, 'gas-consumption'],
  [/nrg_cb_sffm/, 'coal'],
  [/nrg_stk_/, 'oil'],
  [/nrg_pc_204/, 'household-prices'],
  [/oil-bulletin/, 'fuel'],
];

function getExpectedOutcome({ file, expect }: Recording) {
  if (/no-result|no-matching-data|no-data|not-published|zero-capacity/.test(file)) return 'no rows';
  if (/error|old-layout/.test(file)) return 'an error';
  return expect.rowsCounted === 0 ? 'no rows' : 'rows';
}

const OUTCOME_PATTERNS = {
  rows: /^Imported [1-9]\d* rows/,
  'no rows': /^Imported 0 rows/,
  'an error': /^ProviderError: .+$/,
};

const skip = !RECORDINGS_DIR && 'RECORDINGS_DIR is not set';

describe('the import command on recordings', { skip }, () => {
  let database: TestDatabase;
  before(async () => {
    database = await createTestDatabase();
    process.env.DATABASE_URL = database.url;
  });
  after(() => database.drop());

  for (const provider of PROVIDER_IDS) {
    const directory = path.resolve(RECORDINGS_DIR!, provider === 'gie-alsi' ? 'alsi' : provider);
    const recordings: Recording[] = JSON.parse(
      readFileSync(path.join(directory, 'index.json'), 'utf8'),
    );

    for (const recording of recordings) {
      const { feed, file } = recording;
      const dataset = DATASET_PATTERNS.find(([pattern]) => pattern.test(`${feed} ${file}`))?.[1];
      if (!dataset) continue;
      const outcome = getExpectedOutcome(recording);

      test(`${provider} ${dataset} ${file} gives ${outcome}`, async () => {
        const area = /(?:bzn|country)=(\w[\w-]*)/.exec(recording.request)?.[1];
        const areaFlags = provider === 'energy-charts' && area ? ['--area', area] : [];
        const args = [provider, dataset, path.join(directory, file), ...areaFlags];

        const result = await importResponse(args, Date.now()).then(({ output }) => output, String);

        assert.match(result, OUTCOME_PATTERNS[outcome]);
      });
    }
  }
});
