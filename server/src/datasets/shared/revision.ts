import { toTimestamp, type Column, type Table } from './upsert';

export interface Revised {
  /** When the provider last changed the data. Absent if it does not say. */
  revisedAtMs?: number;
}

/** The field to spread into a row or batch. An unknown or invalid time gives none. */
export function toRevision(revisedAtMs: number | undefined): Revised {
  return Number.isFinite(revisedAtMs) ? { revisedAtMs } : {};
}

function getRevisionTime({ revisedAtMs }: Revised): string | null {
  return revisedAtMs === undefined ? null : toTimestamp(revisedAtMs);
}

export function createRevisionColumn(columnName: string): Column<Revised> {
  return [columnName, 'timestamptz', getRevisionTime];
}

/** Stores each row's revision time in `columnName`, and lets no older revision update the row. */
export function trackRevisions<Row extends Revised>(
  table: Table<Row>,
  columnName = 'revised_at',
): Table<Row> {
  return {
    ...table,
    valueColumns: [...table.valueColumns, createRevisionColumn(columnName)],
    updateCondition: `(excluded.${columnName} < stored.${columnName}) IS NOT TRUE
      AND (${table.updateCondition ?? 'true'})`,
  };
}

/** The rows of a batch that is dated as a whole, each with the batch's revision time. */
export function listRevisedRows<Row>(batch: Revised & { rows: readonly Row[] }): (Row & Revised)[] {
  return batch.rows.map((row) => ({ ...row, revisedAtMs: batch.revisedAtMs }));
}

export function omitRevision<Row extends Revised>(row: Row): Omit<Row, 'revisedAtMs'> {
  const fields = { ...row };
  delete fields.revisedAtMs;
  return fields;
}
