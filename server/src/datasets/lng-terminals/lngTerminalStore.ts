import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { Queryable } from '../../database/pool';
import { LNG_TERMINALS } from '../../providers/gie-alsi/lngTerminals';
import {
  toLabelledResult,
  toReadResult,
  type BatchResult,
  type ReadResult,
} from '../shared/results';
import { createRevisionColumn } from '../shared/revision';
import { upsertRows, type Table } from '../shared/upsert';
import type { LngTerminalBatch, LngTerminalReading } from './LngTerminalBatch';

type TerminalLevel = Omit<LngTerminalReading, 'sendOutCapacityTWh'>;

const LNG_TERMINAL_LEVELS: Table<TerminalLevel> = {
  name: 'lng_terminal_levels',
  keyColumns: [['id', 'text', (row) => row.id]],
  valueColumns: [
    ['gas_day', 'date', (row) => row.gasDay],
    ['inventory_twh', 'float8', (row) => row.inventoryTWh],
    ['capacity_twh', 'float8', (row) => row.capacityTWh],
    ['send_out_twh', 'float8', (row) => row.sendOutTWh],
    ['is_estimated', 'boolean', (row) => row.estimated],
    createRevisionColumn('revised_at'),
  ],
  // No value of an earlier day may appear under a later date.
  replaceCondition: 'true',
  updateCondition: `excluded.gas_day > stored.gas_day
    OR (excluded.gas_day = stored.gas_day AND (excluded.revised_at < stored.revised_at) IS NOT TRUE)`,
};

/** `levels` run oldest first. */
function indexNewestLevels(levels: readonly TerminalLevel[]): Map<string, TerminalLevel> {
  return new Map(levels.map((level) => [level.id, level]));
}

/** Every bundled terminal, with its newest of `levels` or with nulls. */
export function listLngTerminals(levels: readonly TerminalLevel[]): Facility[] {
  const levelsById = indexNewestLevels(levels);
  return LNG_TERMINALS.map(({ id, name, operator, country, lat, lon }) => {
    const level = levelsById.get(id);
    return {
      id,
      kind: 'lng_terminal',
      name,
      operator,
      country,
      lat,
      lon,
      capacity: level?.capacityTWh ?? null,
      capacityUnit: 'TWh',
      level: level?.inventoryTWh ?? null,
      levelDate: level?.gasDay ?? null,
      estimated: level?.estimated ?? false,
      sendOutTWh: level?.sendOutTWh ?? null,
    };
  });
}

export async function writeLngTerminals(
  client: Queryable,
  { rows }: LngTerminalBatch,
): Promise<BatchResult> {
  const levels = [...indexNewestLevels(rows).values()];
  const hasChanged = await upsertRows(client, LNG_TERMINAL_LEVELS, levels);
  return toLabelledResult(
    levels.map((level) => level.gasDay),
    hasChanged,
  );
}

export async function readLngTerminals(database: Queryable): Promise<ReadResult<Facility>> {
  const { rows } = await database.query<TerminalLevel>(
    `SELECT id, gas_day AS "gasDay", inventory_twh AS "inventoryTWh", capacity_twh AS "capacityTWh",
            send_out_twh AS "sendOutTWh", is_estimated AS estimated
     FROM lng_terminal_levels`,
  );
  return toReadResult(listLngTerminals(rows), ['gie-alsi']);
}
