import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { runWithConnection } from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../src/domain/time/marketTime';
import { createEmptyTestDatabase, type TestDatabase } from '../support/testDatabase';
import { repeatValue } from './batches';
import { runInTransaction } from '../../../server/src/database/transaction';
import { CHANGE_CHANNEL } from '../../../server/src/datasets/changes';
import { judgePendingDays } from '../../../server/src/datasets/generation/judgePendingDays';
import { rejudgeDays } from '../../../server/src/datasets/generation/reviseDays';
import { runBackgroundWork } from '../../../server/src/ingest/backgroundWork';
import { startWorker } from '../../../server/src/ingest/startWorker';
import { createLogger } from '../../../server/src/logger';
import { parseSettings } from '../../../server/src/settings';
import { waitUntil } from '../api/support/waitUntil';
import { IMMEDIATE_WORKER_PACING } from '../ingest/support/immediatePacing';
import { readTableDigests } from '../ingest/support/tableDigests';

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

  async function listPendingDates(): Promise<string[]> {
    const { rows } = await database.pool.query(
      'SELECT DISTINCT market_date FROM generation_reports WHERE baseline IS NULL ORDER BY 1',
    );
    return rows.map((row) => row.market_date);
  }

  const createContext = () => ({
    pool: database.pool,
    pacing: IMMEDIATE_WORKER_PACING,
    logger: createLogger({}, { level: 'error' }),
  });
  const runStep = () => runInTransaction(database.pool, judgePendingDays);
  const runAllSteps = () => runBackgroundWork(createContext());

  beforeEach(async () => {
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
  afterEach(() => database.drop());

  it('is not judged by the migrations', async () => {
    assert.deepEqual(await listPendingDates(), [
      '2026-09-01',
      '2026-11-10',
      '2026-12-18',
      '2026-12-19',
    ]);
  });

  it('is judged by a running worker', async () => {
    const worker = await startWorker({
      ...createContext(),
      settings: parseSettings({}),
      clock: Date,
      feeds: [],
    });
    await waitUntil(
      'no day is pending',
      async () => (await listPendingDates()).length === 0,
    ).finally(worker.stop);
    assert.equal((await readDay('NL', '2026-12-18')).mw, 12_325);
  });

  it('is judged newest first, across countries', async () => {
    await runStep();
    await runStep();
    assert.deepEqual(await listPendingDates(), ['2026-09-01', '2026-11-10']);
  });

  it("has every country's current days judged before any older day", async () => {
    for (const date of listDates({ from: '2026-12-27', to: '2026-12-31' })) {
      await insertReleasedDay('FR', date, repeatValue(20_000, 96));
    }
    const countryCount = ['FR', 'NL', 'IT', 'DE'].length;
    for (let index = 0; index < countryCount; index += 1) await runStep();
    assert.deepEqual(await listPendingDates(), ['2026-09-01', '2026-12-27']);
  });

  it('is announced as changed', async () => {
    await runWithConnection(database.url, async (listener) => {
      await listener.query(`LISTEN ${CHANGE_CHANNEL}`);
      const [[{ payload }]] = await Promise.all([once(listener, 'notification'), runStep()]);
      assert.match(payload, /^generation:(NL|IT)$/);
    });
  });

  it('gets the same verdicts as when judged oldest first', async () => {
    // The drop spans the boundary between two steps, 2026-11-30.
    for (const date of listDates({ from: '2026-10-28', to: '2026-12-31' })) {
      const isDrop = date === '2026-11-29' || date === '2026-11-30';
      await insertReleasedDay('FR', date, repeatValue(isDrop ? 4300 : 20_000, 96));
    }
    await runAllSteps();
    const digests = await readTableDigests(database.pool);

    await database.pool.query("UPDATE generation_reports SET baseline = NULL WHERE country = 'FR'");
    await rejudgeDays(database.pool, { country: 'FR', provider: 'entsoe' }, '2026-10-28');

    assert.deepEqual(digests, await readTableDigests(database.pool));
  });

  it('loses its zero placeholders without a call to the provider', async () => {
    await runAllSteps();
    const { mw, minutes } = await readDay('NL', '2026-12-18');
    assert.deepEqual({ mw, minutes }, { mw: 12_325, minutes: 57 * 15 });
  });

  it("gains the country table's mark", async () => {
    await runAllSteps();
    assert.equal((await readDay('NL', '2026-09-01')).incompleteReason, 'unreported-source');
  });

  it('gains the mark of a partial total', async () => {
    await runAllSteps();
    assert.equal((await readDay('IT', '2026-12-18')).incompleteReason, 'sudden-drop');
  });
});
