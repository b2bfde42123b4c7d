import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { Queryable } from '../../database/pool';
import type { FacilityBatch } from '../batch';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { upsertRows, type Table } from '../shared/upsert';

/** A site whose level is this far behind the rest of its country has left the listing. */
const DELISTED_AFTER_DAYS = 30;

const GAS_STORAGE_FACILITIES: Table<Facility> = {
  name: 'gas_storage_facilities',
  keyColumns: [['id', 'text', (row) => row.id]],
  valueColumns: [
    ['name', 'text', (row) => row.name],
    ['operator', 'text', (row) => row.operator],
    ['country', 'text', (row) => row.country],
    ['lat', 'float8', (row) => row.lat],
    ['lon', 'float8', (row) => row.lon],
    ['capacity', 'float8', (row) => row.capacity],
    ['capacity_unit', 'text', (row) => row.capacityUnit],
    ['level', 'float8', (row) => row.level],
    ['level_date', 'date', (row) => (row.level === null ? null : row.levelDate)],
    ['is_pooled', 'boolean', (row) => row.pooled ?? false],
    ['is_estimated', 'boolean', (row) => row.estimated ?? false],
    ['is_closed', 'boolean', () => false],
  ],
  updateCondition: 'stored.level_date IS NULL OR excluded.level_date >= stored.level_date',
};

export async function writeFacilities(
  client: Queryable,
  { rows, closedIds }: FacilityBatch,
): Promise<BatchResult> {
  // A site that changed operator is listed twice: closed under the old one, open under the new.
  const closed = await client.query(
    `UPDATE gas_storage_facilities SET is_closed = true
     WHERE id = ANY($1) AND id <> ALL($2) AND NOT is_closed`,
    [closedIds, rows.map((row) => row.id)],
  );
  const hasUpserted = await upsertRows(client, GAS_STORAGE_FACILITIES, rows);
  const levelDates = rows.map((row) => row.levelDate);
  return toLabelledResult(levelDates, hasUpserted || Boolean(closed.rowCount));
}

/** The open gas storage sites, by country and name. */
export async function readFacilities(database: Queryable): Promise<ReadResult<Facility>> {
  const { rows } = await database.query<Facility>(
    `SELECT id, 'gas_storage' AS kind, name, operator, country, lat, lon, capacity,
            capacity_unit AS "capacityUnit", level, level_date AS "levelDate",
            is_pooled AS pooled, is_estimated AS estimated
     FROM (
       SELECT *, max(level_date) OVER (PARTITION BY country) AS newest_level_date
       FROM gas_storage_facilities
       WHERE NOT is_closed
     ) AS facility
     WHERE level_date IS NULL OR newest_level_date - level_date <= $1
     ORDER BY country, name, id`,
    [DELISTED_AFTER_DAYS],
  );
  return toReadResult(rows, ['gie']);
}
