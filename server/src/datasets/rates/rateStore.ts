import type { ExchangeRate } from '../../../../src/domain/money/ExchangeRate';
import type { Queryable } from '../../database/pool';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { upsertRows, type Table } from '../shared/upsert';
import type { RateBatch } from './RateBatch';

export const SERVED_DAY_COUNT = 90;

const EXCHANGE_RATES: Table<ExchangeRate> = {
  name: 'exchange_rates',
  keyColumns: [
    ['rate_date', 'date', (row) => row.date],
    ['currency', 'text', (row) => row.currency],
  ],
  valueColumns: [['per_euro', 'float8', (row) => row.perEuro]],
};

export async function writeRates(client: Queryable, { rows }: RateBatch): Promise<BatchResult> {
  const dates = rows.map((row) => row.date);
  return toLabelledResult(dates, await upsertRows(client, EXCHANGE_RATES, rows));
}

/** The `SERVED_DAY_COUNT` days up to the newest stored one. Without `currency`, of every currency. */
export async function readRates(
  database: Queryable,
  currency?: string,
): Promise<ReadResult<ExchangeRate>> {
  const { rows } = await database.query<ExchangeRate>(
    `SELECT rate_date AS date, currency, per_euro AS "perEuro"
     FROM exchange_rates
     WHERE rate_date > (SELECT max(rate_date) FROM exchange_rates) - $1::integer
       AND ($2::text IS NULL OR currency = $2)
     ORDER BY rate_date, currency`,
    [SERVED_DAY_COUNT, currency ?? null],
  );
  return toReadResult(rows, ['ecb']);
}
