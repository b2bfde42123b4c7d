import type { HouseholdPrice } from '../../../../src/domain/prices/HouseholdPrice';
import type { Queryable } from '../../database/pool';
import type { HouseholdPriceBatch } from './HouseholdPriceBatch';
import { toLabelledResult, type BatchResult } from '../shared/results';
import { listRevisedRows, trackRevisions, type Revised } from '../shared/revision';
import { upsertRows } from '../shared/upsert';

const HOUSEHOLD_PRICES = trackRevisions<HouseholdPrice & Revised>({
  name: 'household_prices',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['period', 'text', (row) => row.period],
  ],
  valueColumns: [
    ['eur_per_kwh', 'float8', (row) => row.eurPerKWh],
    ['is_estimated', 'boolean', (row) => row.estimated],
  ],
});

function getFirstMonth(halfYear: string): string {
  return halfYear.replace('S1', '01').replace('S2', '07');
}

export async function writeHouseholdPrices(
  client: Queryable,
  batch: HouseholdPriceBatch,
): Promise<BatchResult> {
  const rows = listRevisedRows(batch);
  const months = rows.map((row) => getFirstMonth(row.period));
  return toLabelledResult(months, await upsertRows(client, HOUSEHOLD_PRICES, rows));
}

/** Each country's newest `periodCount` half-years, newest first. */
export async function readNewestHouseholdPrices(
  database: Queryable,
  countries: readonly string[],
  periodCount = 1,
): Promise<HouseholdPrice[]> {
  const { rows } = await database.query<HouseholdPrice>(
    `SELECT price.*
     FROM unnest($1::text[]) AS requested (country)
     CROSS JOIN LATERAL (
       SELECT country, period, eur_per_kwh AS "eurPerKWh", is_estimated AS estimated
       FROM household_prices
       WHERE country = requested.country
       ORDER BY period DESC
       LIMIT $2
     ) AS price
     ORDER BY price.period DESC`,
    [countries, periodCount],
  );
  return rows;
}
