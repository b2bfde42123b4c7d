import type { ConsumptionBasis, GasStorageDay } from '../../../../src/domain/gas/GasStorageDay';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import { SUPPLY_WINDOW_DAYS } from '../../../../src/domain/gas/daysOfSupply';
import { addDailyConsumption } from '../../../../src/domain/gas/gasConsumption';
import { addDays, addMonths, getMonth, type DateRange } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';
import type { GasConsumptionReading } from '../gas-consumption/GasConsumptionBatch';
import type { GasStorageReading } from './GasStorageBatch';
import { toReadResult, type ReadResult } from '../shared/results';

/** `from` and `to` are gas days. */
export interface GasStorageQuery extends DateRange {
  /** A country code, or `EU`. */
  area: string;
}

type StorageRecord = GasStorageReading & { fullPctYearAgo: number | null };

const SELECT_STORAGE = `
  SELECT storage.*
  FROM unnest($1::text[], $2::date[], $3::date[]) AS selection (area, first_day, last_day)
  CROSS JOIN LATERAL (
    SELECT area, gas_day AS "gasDay", gas_in_storage_twh AS "gasInStorageTWh",
           working_gas_volume_twh AS "workingGasVolumeTWh", full_pct AS "fullPct",
           injection_twh AS "injectionTWh", withdrawal_twh AS "withdrawalTWh",
           is_estimated AS estimated, yearly_use_twh AS "yearlyUseTWh",
           (SELECT full_pct FROM gas_storage_days
            WHERE area = stored.area AND gas_day = (stored.gas_day - interval '1 year')::date
           ) AS "fullPctYearAgo"
    FROM gas_storage_days AS stored
    WHERE area = selection.area AND gas_day BETWEEN selection.first_day AND selection.last_day
      AND num_nonnulls(gas_in_storage_twh, full_pct, injection_twh, withdrawal_twh) > 0
    ORDER BY gas_day
  ) AS storage
  ORDER BY storage."gasDay"`;

const SELECT_CONSUMPTION = `
  SELECT consumption.*
  FROM unnest($1::text[], $2::text[], $3::text[]) AS selection (area, first_month, last_month)
  CROSS JOIN LATERAL (
    SELECT area, period, consumption_twh AS "consumptionTWh"
    FROM gas_consumption_months
    WHERE area = selection.area AND period BETWEEN selection.first_month AND selection.last_month
    ORDER BY period
  ) AS consumption`;

/** Monthly consumption is Eurostat's. Everything else, the yearly figure included, is GIE's. */
export function listGasSources(consumptionBases: readonly ConsumptionBasis[]): ProviderId[] {
  return consumptionBases.some((basis) => basis !== 'annual') ? ['gie', 'eurostat'] : ['gie'];
}

/** Reads distinct areas at once. Rows are grouped by area, and run oldest first in each. */
export async function readGasStorageAreas(
  database: Queryable,
  queries: readonly GasStorageQuery[],
): Promise<ReadResult<GasStorageDay>> {
  const areas = queries.map((query) => query.area);
  const storage = await database.query<StorageRecord>(SELECT_STORAGE, [
    areas,
    queries.map((query) => query.from),
    queries.map((query) => query.to),
  ]);
  if (storage.rows.length === 0) return { rows: [], sources: [] };
  const consumption = await database.query<GasConsumptionReading>(SELECT_CONSUMPTION, [
    areas,
    queries.map((query) => addMonths(getMonth(query.from), -12)),
    queries.map((query) => getMonth(query.to)),
  ]);

  const rows = [...groupBy(storage.rows, (record) => record.area)].flatMap(([area, records]) => {
    const months = consumption.rows.filter((month) => month.area === area);
    const monthlyTWh = new Map(months.map((month) => [month.period, month.consumptionTWh]));
    return addDailyConsumption(records, monthlyTWh);
  });
  return toReadResult(rows, listGasSources(rows.flatMap((row) => row.consumptionBasis ?? [])));
}

export function readGasStorage(
  database: Queryable,
  query: GasStorageQuery,
): Promise<ReadResult<GasStorageDay>> {
  return readGasStorageAreas(database, [query]);
}

/** The days that days of supply need, up to the newest stored gas day on or before `to`. */
export async function readRecentGasStorage(
  database: Queryable,
  { area, to }: Omit<GasStorageQuery, 'from'>,
): Promise<ReadResult<GasStorageDay>> {
  const { rows } = await database.query<{ gasDay: string | null }>(
    `SELECT max(gas_day) AS "gasDay" FROM gas_storage_days
     WHERE area = $1 AND gas_day <= $2 AND full_pct IS NOT NULL`,
    [area, to],
  );
  const lastDay = rows[0]?.gasDay ?? to;
  const from = addDays(lastDay, 1 - SUPPLY_WINDOW_DAYS);
  return readGasStorage(database, { area, from, to: lastDay });
}
