import type { OilStock } from '../../../../src/domain/reserves/OilStock';
import { selectReportedOilStocks } from '../../../../src/domain/reserves/oilStocks';
import type { Queryable } from '../../database/pool';
import type { OilBatch } from '../batch';
import { toEstimateFlag } from '../shared/estimateFlag';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { resolveStockQuery, type StockQuery } from '../shared/stockQuery';
import { upsertRows, type Table } from '../shared/upsert';

const OIL_MONTHS: Table<OilStock> = {
  name: 'oil_months',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['period', 'text', (row) => row.period],
  ],
  valueColumns: [
    ['thousand_tonnes', 'float8', (row) => row.thousandTonnes],
    ['emergency_days', 'float8', (row) => row.emergencyDays],
    [
      'is_stock_estimated',
      'boolean',
      (row) => toEstimateFlag(row.thousandTonnes, row.stockEstimated),
    ],
    [
      'is_cover_estimated',
      'boolean',
      (row) => toEstimateFlag(row.emergencyDays, row.coverEstimated),
    ],
  ],
};

export async function writeOil(client: Queryable, batch: OilBatch): Promise<BatchResult> {
  const rows = selectReportedOilStocks(batch.rows);
  const months = rows.map((row) => row.period);
  return toLabelledResult(months, await upsertRows(client, OIL_MONTHS, rows));
}

export async function readOil(
  database: Queryable,
  query: StockQuery,
): Promise<ReadResult<OilStock>> {
  const { countries, monthCount } = resolveStockQuery(query);
  const { rows } = await database.query<OilStock>(
    `SELECT stock.*
     FROM unnest($1::text[]) AS requested (country)
     CROSS JOIN LATERAL (
       SELECT country, period, thousand_tonnes AS "thousandTonnes",
              emergency_days AS "emergencyDays", is_stock_estimated IS TRUE AS "stockEstimated",
              is_cover_estimated IS TRUE AS "coverEstimated"
       FROM oil_months
       WHERE country = requested.country
       ORDER BY period DESC
       LIMIT $2
     ) AS stock
     ORDER BY stock.period, stock.country`,
    [countries, monthCount],
  );
  return toReadResult(rows, ['eurostat']);
}
