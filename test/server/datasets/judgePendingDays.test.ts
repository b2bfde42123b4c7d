import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runWithConnection } from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { addDays } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../src/domain/time/marketTime';
import { createEmptyTestDatabase, type TestDatabase } from '../support/testDatabase';
import { repeatValue } from './batches';

const FIXTURE_PATH = path.join(__dirname, '../../fixtures/database-1.0.0.sql');

describe('generation that release 1.0.0 stored', () => {
  let database: TestDatabase;

  /** Inserts a day of quarter hours of gas, and its plain mean, in the released format. */
  async function insertReleasedDay(country: string, date: string, values: (number | null)[]) {
    const dayStartMs = getMarketDayStart(date);
    const report = {
      series: [{ name: 'B04', source: 'gas', isStorage: false }],
      intervals: values.map((mw, index) => ({
        startMs: dayStartMs + index * 15 * MINUTE_MS,
        minutes: 15,
        mw: [mw],
      })),
    };
    await database.pool.query("INSERT INTO generation_reports VALUES ($1, 'entsoe', $2, $3)", [
      country,
      date,
      report,
    ]);
    await database.pool.query(
      `INSERT INTO generation_mixes (country, provider, step, start_at, minutes, gas)
       SELECT $1, 'entsoe', 'day', $2, 1440, avg(mw) FROM unnest($3::float8[]) AS mw`,
      [country, new Date(dayStartMs), values],
    );
  }

  async function readDay(country: string, date: string) {
    const toMs = getMarketDayStart(addDays(date, 2));
    const { rows } = await readGeneration(database.pool, { country, range: '1y', toMs });
    return rows.find((row) => Date.parse(row.timestamp) === getMarketDayStart(date))!;
  }

  before(async () => {
    database = await createEmptyTestDatabase();
    await runWithConnection(database.url, (client) =>
      client.query(readFileSync(FIXTURE_PATH, 'utf8')),
    );
    await insertReleasedDay('NL', '2026-09-01', repeatValue(12_325, 96));
    await insertReleasedDay('NL', '2026-12-18', [
      ...repeatValue(12_325, 57),
      ...repeatValue(0, 39),
    ]);
    await insertReleasedDay('NL', '2026-12-19', repeatValue(12_325, 96));
    await insertReleasedDay('IT', '2026-12-18', [
      ...repeatValue(20_000, 80),
      ...repeatValue(4300, 16),
    ]);
    await insertReleasedDay('IT', '2026-12-19', repeatValue(20_000, 96));
    await migrateDatabase(database.url);
  });
  after(() => database.drop());

  it('loses its zero placeholders without a call to the provider', async () => {
    const { mw, minutes } = await readDay('NL', '2026-12-18');
    assert.deepEqual({ mw, minutes }, { mw: 12_325, minutes: 57 * 15 });
  });

  it("gains the country table's mark", async () => {
    assert.equal((await readDay('NL', '2026-09-01')).incompleteReason, 'unreported-source');
  });

  it('gains the mark of a partial total', async () => {
    assert.equal((await readDay('IT', '2026-12-18')).incompleteReason, 'sudden-drop');
  });
});
