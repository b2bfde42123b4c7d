import type { OilStock } from '../../../../src/domain/reserves/OilStock';
import { selectReportedOilStocks } from '../../../../src/domain/reserves/oilStocks';
import type { Queryable } from '../../database/pool';
import type { OilBatch } from './OilBatch';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { resolveStockQuery, type StockQuery } from '../shared/stockQuery';
import { upsertMeasures, type MeasureTable } from '../shared/upsertMeasures';

const OIL_MONTHS: MeasureTable<OilStock> = {
  name: 'oil_months',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['period', 'text', (row) => row.period],
  ],
  measures: [
    {
      valueColumn: 'thousand_tonnes',
      flagColumn: 'is_stock_estimated',
      revisionColumn: 'stock_revised_at',
      getValue: (row) => row.thousandTonnes,
      isEstimated: (row) => row.stockEstimated,
    },
    {
      valueColumn: 'emergency_days',
      flagColumn: 'is_cover_estimated',
      revisionColumn: 'cover_revised_at',
      getValue: (row) => row.emergencyDays,
      isEstimated: (row) => row.coverEstimated,
    },
  ],
};

export async function writeOil(client: Queryable, batch: OilBatch): Promise<BatchResult> {
  const rows = selectReportedOilStocks(batch.rows);
  const months = rows.map((row) => row.period);
  return toLabelledResult(months, await upsertMeasures(client, OIL_MONTHS, { ...batch, rows }));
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
