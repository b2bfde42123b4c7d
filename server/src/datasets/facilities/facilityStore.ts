import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { Queryable } from '../../database/pool';
import type { FacilityBatch } from './FacilityBatch';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { createRevisionColumn, type Revised } from '../shared/revision';
import { upsertRows, type Table } from '../shared/upsert';

/** A site whose level is this far behind the rest of its country has stopped operating. */
const DELISTED_AFTER_DAYS = 30;

const GAS_STORAGE_FACILITIES: Table<Facility & Revised> = {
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
    createRevisionColumn('revised_at'),
  ],
  // The later gas day wins, and within one gas day the later revision.
  updateCondition: `stored.level_date IS NULL OR excluded.level_date > stored.level_date
    OR (excluded.level_date = stored.level_date
        AND (excluded.revised_at < stored.revised_at) IS NOT TRUE)`,
};

/** A listing that is older than a site's level does not close it. */
async function closeFacilities(
  client: Queryable,
  { rows, closedIds, gasDay }: FacilityBatch,
): Promise<boolean> {
  // A site that changed operator is listed twice: closed under the old one, open under the new.
  const { rowCount } = await client.query(
    `UPDATE gas_storage_facilities SET is_closed = true
     WHERE id = ANY($1) AND id <> ALL($2) AND NOT is_closed AND (level_date > $3) IS NOT TRUE`,
    [closedIds, rows.map((row) => row.id), gasDay],
  );
  return Boolean(rowCount);
}

/** GIE's "-" withdraws the estimate of the same gas day. The date stays, to order later rows. */
async function withdrawEstimates(
  client: Queryable,
  { unreportedIds, gasDay }: FacilityBatch,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE gas_storage_facilities SET level = NULL, is_estimated = false
     WHERE id = ANY($1) AND is_estimated AND level_date = $2`,
    [unreportedIds, gasDay],
  );
  return Boolean(rowCount);
}

export async function writeFacilities(
  client: Queryable,
  batch: FacilityBatch,
): Promise<BatchResult> {
  const hasClosed = await closeFacilities(client, batch);
  const hasWithdrawn = await withdrawEstimates(client, batch);
  const hasUpserted = await upsertRows(client, GAS_STORAGE_FACILITIES, batch.rows);
  const levelDates = batch.rows.map((row) => row.levelDate);
  return toLabelledResult(levelDates, hasClosed || hasWithdrawn || hasUpserted);
}

/** The open gas storage sites, by country and name. */
export async function readFacilities(database: Queryable): Promise<ReadResult<Facility>> {
  const { rows } = await database.query<Facility>(
    `SELECT id, 'gas_storage' AS kind, name, operator, country, lat, lon, capacity,
            capacity_unit AS "capacityUnit", level,
            CASE WHEN level IS NOT NULL THEN level_date END AS "levelDate",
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
