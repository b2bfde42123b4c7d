import type { CoalStock } from '../../../../src/domain/reserves/CoalStock';
import {
  COVER_WINDOW_MONTHS,
  listCoalStocks,
  type CoalReading,
} from '../../../../src/domain/reserves/coalStocks';
import { addMonths } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';
import type { CoalBatch } from './CoalBatch';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { resolveStockQuery, type StockQuery } from '../shared/stockQuery';
import { upsertMeasures, type MeasureTable } from '../shared/upsertMeasures';

const COAL_MONTHS: MeasureTable<CoalReading> = {
  name: 'coal_months',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['period', 'text', (row) => row.period],
    ['fuel', 'text', (row) => row.fuel],
  ],
  measures: [
    {
      valueColumn: 'stock_thousand_tonnes',
      flagColumn: 'is_stock_estimated',
      revisionColumn: 'stock_revised_at',
      getValue: (row) => row.stockThousandTonnes,
      isEstimated: (row) => row.stockEstimated,
    },
    {
      valueColumn: 'deliveries_thousand_tonnes',
      flagColumn: 'are_deliveries_estimated',
      revisionColumn: 'deliveries_revised_at',
      getValue: (row) => row.deliveriesThousandTonnes,
      isEstimated: (row) => row.deliveriesEstimated,
    },
  ],
};

/** Each country's readings in the $2 months that end with its newest stock. */
const SELECT_READINGS = `
  SELECT reading.*
  FROM unnest($1::text[]) AS requested (country)
  CROSS JOIN LATERAL (
    SELECT period FROM coal_months
    WHERE country = requested.country AND stock_thousand_tonnes IS NOT NULL
    ORDER BY period DESC
    LIMIT 1
  ) AS newest
  CROSS JOIN LATERAL (
    SELECT country, period, fuel, stock_thousand_tonnes AS "stockThousandTonnes",
           deliveries_thousand_tonnes AS "deliveriesThousandTonnes",
           is_stock_estimated IS TRUE AS "stockEstimated",
           are_deliveries_estimated IS TRUE AS "deliveriesEstimated"
    FROM coal_months
    WHERE country = requested.country AND period <= newest.period
      AND period > to_char(to_date(newest.period, 'YYYY-MM') - make_interval(months => $2), 'YYYY-MM')
    ORDER BY period
  ) AS reading`;

export async function writeCoal(client: Queryable, batch: CoalBatch): Promise<BatchResult> {
  const rows = batch.rows.filter(
    (row) => row.stockThousandTonnes !== null || row.deliveriesThousandTonnes !== null,
  );
  const months = rows.map((row) => row.period);
  return toLabelledResult(months, await upsertMeasures(client, COAL_MONTHS, { ...batch, rows }));
}

export async function readCoal(
  database: Queryable,
  query: StockQuery,
): Promise<ReadResult<CoalStock>> {
  const { countries, monthCount } = resolveStockQuery(query);
  // The oldest month's cover needs the deliveries of the year before it.
  const { rows: readings } = await database.query<CoalReading>(SELECT_READINGS, [
    countries,
    monthCount + COVER_WINDOW_MONTHS - 1,
  ]);
  const stocks = listCoalStocks(readings);
  const newestPeriods = new Map(stocks.map(({ country, period }) => [country, period]));
  const firstPeriods = new Map(
    [...newestPeriods].map(([country, period]) => [country, addMonths(period, 1 - monthCount)]),
  );
  const rows = stocks.filter(
    ({ country, period }) => period >= (firstPeriods.get(country) ?? period),
  );
  return toReadResult(rows, ['eurostat']);
}
