import type { Queryable } from '../../database/pool';

type ColumnType = 'text' | 'date' | 'timestamptz' | 'integer' | 'float8' | 'boolean' | 'jsonb';

export type Column<Row> = readonly [
  name: string,
  type: ColumnType,
  getValue: (row: Row) => string | number | boolean | null,
];

/** Names and conditions become SQL text, so they must be constants. Values are always parameters. */
export interface Table<Row> {
  name: string;
  keyColumns: readonly Column<Row>[];
  valueColumns: readonly Column<Row>[];
  /** An SQL condition on `stored` and `excluded`, without which a stored row is not updated. */
  updateCondition?: string;
  /** An SQL condition on the same rows, with which nulls replace stored values too. */
  replaceCondition?: string;
}

function buildUpsertSql<Row>(table: Table<Row>): string {
  const columns = [...table.keyColumns, ...table.valueColumns];
  const arrays = columns.map(([, type], index) => `$${index + 1}::${type}[]`);
  const keyNames = table.keyColumns.map(([name]) => name);
  const valueNames = table.valueColumns.map(([name]) => name);
  const storedValues = valueNames.map((name) => `stored.${name}`);
  const newValues = valueNames.map(
    (name) => `CASE WHEN ${table.replaceCondition ?? 'false'} THEN excluded.${name}
                    ELSE coalesce(excluded.${name}, stored.${name}) END`,
  );
  return `
    INSERT INTO ${table.name} AS stored (${keyNames.join()}, ${valueNames.join()})
    SELECT * FROM unnest(${arrays.join()})
    ON CONFLICT (${keyNames.join()}) DO UPDATE
    SET (${valueNames.join()}) = ROW(${newValues.join()})
    WHERE ROW(${newValues.join()}) IS DISTINCT FROM ROW(${storedValues.join()})
      AND (${table.updateCondition ?? 'true'})`;
}

/**
 * Inserts or updates `rows` in one statement, and returns whether anything changed. A null keeps
 * the stored value, unless the table's `replaceCondition` holds.
 */
export async function upsertRows<Row>(
  client: Queryable,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<boolean> {
  if (rows.length === 0) return false;
  const columns = [...table.keyColumns, ...table.valueColumns];
  const arrays = columns.map(([, , getValue]) => rows.map(getValue));
  const { rowCount } = await client.query(buildUpsertSql(table), arrays);
  return Boolean(rowCount);
}

export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
