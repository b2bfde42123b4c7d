import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runWithConnection } from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { readStoredPrices } from '../../../server/src/datasets/prices/priceIntervals';
import { readPriceRollups } from '../../../server/src/datasets/prices/priceRollups';
import type { PriceAccess } from '../../../src/domain/prices/priceMerge';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { createEmptyTestDatabase } from '../support/testDatabase';
import { OPEN_ACCESS } from './testStore';

/** A 25-hour day with its first, a restricted and its last hour, and the next day's first hour. */
const RELEASED_ROWS_SQL = `
  INSERT INTO public.prices VALUES
    ('NL', '2025-10-25T22:00Z', 60, 40, 'energy-charts', 'CC BY 4.0', true),
    ('NL', '2025-10-26T10:00Z', 60, -90, 'entsoe', 'Private', false),
    ('NL', '2025-10-26T22:00Z', 60, -10, 'energy-charts', 'CC BY 4.0', true),
    ('NL', '2025-10-26T23:00Z', 60, 500, 'energy-charts', 'CC BY 4.0', true);
  INSERT INTO public.price_days VALUES
    ('NL', false, '2025-10-25T22:00Z', 120, 15, '["energy-charts"]'),
    ('NL', true, '2025-10-25T22:00Z', 180, -20, '["energy-charts", "entsoe"]');`;

describe('prices that release 1.0.0 stored', () => {
  let database: Awaited<ReturnType<typeof createEmptyTestDatabase>>;
  before(async () => {
    database = await createEmptyTestDatabase();
    const dump = readFileSync(path.join(__dirname, '../../fixtures/database-1.0.0.sql'), 'utf8');
    await runWithConnection(database.url, (client) => client.query(dump + RELEASED_ROWS_SQL));
    await migrateDatabase(database.url);
  });
  after(() => database.drop());

  async function readDayFigures(access: Partial<PriceAccess>) {
    const days = await readPriceRollups(database.pool, {
      zones: ['NL'],
      span: getMarketDaySpan('2025-10-26'),
      step: 'day',
      priceAccess: { ...OPEN_ACCESS, ...access },
    });
    return days.map((day) => [day.minEurPerMWh, day.maxEurPerMWh, day.negativeMinutes]);
  }

  it('keep every interval of their day, with its provider and licence', async () => {
    const prices = await readStoredPrices(database.pool, 'NL', getMarketDaySpan('2025-10-26'));
    assert.deepEqual(
      prices
        .map((price) => [
          new Date(price.startMs).toISOString(),
          price.eurPerMWh,
          price.provider,
          price.isOpen,
        ])
        .sort(),
      [
        ['2025-10-25T22:00:00.000Z', 40, 'energy-charts', true],
        ['2025-10-26T10:00:00.000Z', -90, 'entsoe', false],
        ['2025-10-26T22:00:00.000Z', -10, 'energy-charts', true],
      ],
    );
  });

  it('get the extremes and negative time of their open intervals', async () => {
    assert.deepEqual(await readDayFigures({}), [[-10, 40, 60]]);
  });

  it('count restricted intervals where those are served', async () => {
    assert.deepEqual(await readDayFigures({ includeRestricted: true }), [[-90, 40, 120]]);
  });

  it('can be withheld by provider', async () => {
    assert.deepEqual(await readDayFigures({ withheldProviders: ['energy-charts'] }), []);
  });

  it('keep their licence texts', async () => {
    const { rows } = await database.pool.query(
      "SELECT licence FROM price_licences WHERE zone = 'NL' ORDER BY licence",
    );
    assert.deepEqual(rows, [{ licence: 'CC BY 4.0' }, { licence: 'Private' }]);
  });
});
