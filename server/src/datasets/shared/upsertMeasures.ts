import type { Queryable } from '../../database/pool';
import { listRevisedRows, trackRevisions, type Revised } from './revision';
import { upsertRows, type Table } from './upsert';

/** A value with its own estimate flag and revision time. */
interface Measure<Row> {
  valueColumn: string;
  flagColumn: string;
  revisionColumn: string;
  getValue(row: Row): number | null;
  isEstimated(row: Row): boolean | undefined;
}

/** A table whose measures can arrive in separate responses. */
export interface MeasureTable<Row> extends Pick<Table<Row>, 'name' | 'keyColumns'> {
  measures: readonly Measure<Row>[];
}

/**
 * Writes each measure that a row has together with its flag, and leaves the others as stored.
 * Returns whether anything changed.
 */
export async function upsertMeasures<Row>(
  client: Queryable,
  { name, keyColumns, measures }: MeasureTable<Row>,
  batch: Revised & { rows: readonly Row[] },
): Promise<boolean> {
  let hasChanged = false;
  for (const { valueColumn, flagColumn, revisionColumn, getValue, isEstimated } of measures) {
    const table: Table<Row & Revised> = {
      name,
      keyColumns,
      valueColumns: [
        [valueColumn, 'float8', getValue],
        [flagColumn, 'boolean', (row) => isEstimated(row) ?? false],
      ],
    };
    const rows = listRevisedRows(batch).filter((row) => getValue(row) !== null);
    if (await upsertRows(client, trackRevisions(table, revisionColumn), rows)) hasChanged = true;
  }
  return hasChanged;
}
