// Imports each real response of OMIE, Energinet and the ECB, and reads its values back from PostgreSQL.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before } from 'node:test';
import { importResponse } from '../../../server/src/commands/importResponse';
import { readPrices } from '../../../server/src/datasets/prices/readPrices';
import { readRates } from '../../../server/src/datasets/rates/rateStore';
import { parseZoneCode } from '../../../server/src/providers/shared/areas';
import { OPEN_ACCESS } from '../datasets/testStore';
import {
  assertExtent,
  assertRounded,
  assertValuesAt,
  describeRecordings,
  sumValues,
  type Recording,
} from '../providers/support/recordings';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';

const NOW_MS = Date.parse('2027-01-09T00:00Z');

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
  process.env.DATABASE_URL = database.url;
});
after(() => database.drop());

async function importRecording(provider: string, dataset: string, file: string) {
  await database.clear();
  const filePath = path.resolve(process.env.RECORDINGS_DIR!, provider, file);
  return importResponse([provider, dataset, filePath], NOW_MS);
}

async function assertServedPrices(area: string, expected: Recording['expect']) {
  const { rows } = await readPrices(database.pool, {
    country: area.slice(0, 2),
    zone: parseZoneCode(area),
    span: { startMs: 0, endMs: NOW_MS },
    priceAccess: OPEN_ACCESS,
  });
  const points = rows.map((row) => ({
    startMs: Date.parse(row.start),
    minutes: row.minutes!,
    value: row.eurPerMWh!,
  }));
  const values = points.map(({ value }) => value);

  assertExtent(points, expected.points, expected.first, expected.last);
  assert.deepEqual(new Set(points.map(({ minutes }) => minutes)), new Set([expected.stepMinutes]));
  assertRounded(sumValues(values), expected.sumOfValues, 2);
  assert.deepEqual([Math.min(...values), Math.max(...values)], [expected.min, expected.max]);
  assertValuesAt(points, expected.at);
}

describeRecordings('omie', async ({ file, expect }) => {
  await importRecording('omie', 'prices', file);
  for (const zone of ['ES', 'PT']) await assertServedPrices(zone, expect[zone]);
});

describeRecordings('energinet', async ({ file, feed, expect }) => {
  const report = importRecording('energinet', 'prices', file);
  if (feed.includes('metadata')) return assert.rejects(report, /not Energinet DayAheadPrices data/);

  assert.match((await report).output, new RegExp(`^Imported ${expect.records} rows`));
  for (const area of Object.keys(expect.eurPerMwhRoundedToCents)) {
    await assertServedPrices(area, expect.eurPerMwhRoundedToCents[area]);
  }
});

describeRecordings('ecb', async ({ file, expect }) => {
  await importRecording('ecb', 'rates', file);
  const { rows } = await readRates(database.pool);

  const dates = [...new Set(rows.map(({ date }) => date))];
  assert.deepEqual(
    [dates.length, dates[0], dates.at(-1)],
    [expect.days, expect.oldest, expect.newest],
  );
  for (const [date, expectedRates] of Object.entries(expect.perEuro)) {
    const dayRates = rows
      .filter((row) => row.date === date)
      .map((row) => [row.currency, row.perEuro]);
    assert.deepEqual(Object.fromEntries(dayRates), expectedRates);
  }
});
