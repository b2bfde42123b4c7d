import type { LngDay } from '../../../../src/domain/gas/LngDay';
import { roundDecimal } from '../../../../src/domain/shared/decimal';
import type { Queryable } from '../../database/pool';
import { DEFAULT_GAS_DAY_COUNT } from '../shared/gasDayRange';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { omitRevision, trackRevisions } from '../shared/revision';
import { upsertRows } from '../shared/upsert';
import { hasDailyMeasure, type LngBatch, type LngReading } from './LngBatch';

/** As GIE gives the fill of gas storage. */
const FILL_DECIMALS = 2;

/** A stored estimate is replaced whole. A confirmed day keeps what a new row lacks, and ignores a thinner estimate. */
const LNG_DAYS = trackRevisions<LngReading>({
  name: 'lng_days',
  keyColumns: [
    ['area', 'text', (row) => row.area],
    ['gas_day', 'date', (row) => row.gasDay],
  ],
  valueColumns: [
    ['inventory_twh', 'float8', (row) => row.inventoryTWh],
    ['capacity_twh', 'float8', (row) => row.capacityTWh],
    ['send_out_twh', 'float8', (row) => row.sendOutTWh],
    ['send_out_capacity_twh', 'float8', (row) => row.sendOutCapacityTWh],
    ['is_estimated', 'boolean', (row) => row.estimated],
  ],
  replaceCondition: 'stored.is_estimated',
  updateCondition: `stored.is_estimated OR NOT excluded.is_estimated
    OR num_nulls(excluded.inventory_twh, excluded.send_out_twh) = 0`,
});

export function toLngDay(reading: LngReading): LngDay {
  const { area, gasDay, inventoryTWh, capacityTWh, ...otherFields } = omitRevision(reading);
  const fullPct =
    inventoryTWh !== null && capacityTWh
      ? roundDecimal((100 * inventoryTWh) / capacityTWh, FILL_DECIMALS)
      : null;
  return { area, gasDay, inventoryTWh, capacityTWh, fullPct, ...otherFields };
}

export async function writeLng(client: Queryable, { rows }: LngBatch): Promise<BatchResult> {
  const hasChanged = await upsertRows(client, LNG_DAYS, rows);
  const reportedDays = rows.filter(hasDailyMeasure).map((row) => row.gasDay);
  const confirmedDays = rows
    .filter((row) => row.inventoryTWh !== null && row.sendOutTWh !== null && !row.estimated)
    .map((row) => row.gasDay);
  return { ...toLabelledResult(reportedDays, hasChanged), deliveredDates: confirmedDays };
}

/** Without `from`, the `DEFAULT_GAS_DAY_COUNT` up to the newest reported gas day on or before `to`. */
export async function readLng(
  database: Queryable,
  { area, from, to }: { area: string; from?: string; to: string },
): Promise<ReadResult<LngDay>> {
  const { rows } = await database.query<LngReading>(
    `WITH reported AS NOT MATERIALIZED (
       SELECT * FROM lng_days
       WHERE area = $1 AND gas_day <= $3 AND num_nonnulls(inventory_twh, send_out_twh) > 0
     )
     SELECT area, gas_day AS "gasDay", inventory_twh AS "inventoryTWh",
            capacity_twh AS "capacityTWh", send_out_twh AS "sendOutTWh",
            send_out_capacity_twh AS "sendOutCapacityTWh", is_estimated AS estimated
     FROM reported
     WHERE gas_day >= coalesce($2, (SELECT max(gas_day) FROM reported) + 1 - $4::integer)
     ORDER BY gas_day`,
    [area, from, to, DEFAULT_GAS_DAY_COUNT],
  );
  return toReadResult(rows.map(toLngDay), ['gie-alsi']);
}
