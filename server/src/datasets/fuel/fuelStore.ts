import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import { addYears } from '../../../../src/domain/time/calendar';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import type { FuelBatch } from './FuelBatch';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { upsertRows, type Table } from '../shared/upsert';

const HISTORY_YEARS = 5;

const FUEL_PRICES: Table<FuelPrice> = {
  name: 'fuel_prices',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['week_date', 'date', (row) => row.weekDate],
  ],
  valueColumns: [
    ['petrol_eur_per_l', 'float8', (row) => row.petrolEurPerL],
    ['diesel_eur_per_l', 'float8', (row) => row.dieselEurPerL],
  ],
};

const SELECT_FUEL_PRICES = `
  SELECT country, week_date AS "weekDate", petrol_eur_per_l AS "petrolEurPerL",
         diesel_eur_per_l AS "dieselEurPerL"
  FROM fuel_prices`;

export interface FuelQuery {
  /** A country code, or `EU`. */
  country: string;
  /** Defaults to `HISTORY_YEARS` before `nowMs`. */
  from?: string;
  nowMs: number;
}

export async function writeFuel(client: Queryable, batch: FuelBatch): Promise<BatchResult> {
  const rows = batch.rows.filter((row) => row.petrolEurPerL !== null || row.dieselEurPerL !== null);
  const weekDates = rows.map((row) => row.weekDate);
  return toLabelledResult(weekDates, await upsertRows(client, FUEL_PRICES, rows));
}

export async function readFuel(
  database: Queryable,
  { country, from, nowMs }: FuelQuery,
): Promise<ReadResult<FuelPrice>> {
  const { rows } = await database.query<FuelPrice>(
    `${SELECT_FUEL_PRICES} WHERE country = $1 AND week_date >= $2 ORDER BY week_date`,
    [country, from ?? addYears(getMarketDate(nowMs), -HISTORY_YEARS)],
  );
  return toReadResult(rows, ['oil-bulletin']);
}

/** Each country's newest `bulletinCount` bulletins, in no order. */
export async function readNewestFuelPrices(
  database: Queryable,
  countries: readonly string[],
  bulletinCount: number,
): Promise<FuelPrice[]> {
  const { rows } = await database.query<FuelPrice>(
    `SELECT price.*
     FROM unnest($1::text[]) AS requested (country)
     CROSS JOIN LATERAL (
       ${SELECT_FUEL_PRICES} WHERE country = requested.country ORDER BY week_date DESC LIMIT $2
     ) AS price`,
    [countries, bulletinCount],
  );
  return rows;
}
