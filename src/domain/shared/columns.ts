// The API's column layout, which states a repeated value once. See docs/api.md.

export interface Column {
  /** Without `indexes`: one value per row, or a single value that every row has. */
  values: unknown[];
  /** For each row, the index of its value. Null where the row lacks the field. */
  indexes?: (number | null)[];
}

export interface ColumnTable {
  rowCount: number;
  /** By field name. A field that no row has is left out. */
  columns: Record<string, Column | undefined>;
}

const MIN_TEXT_REPEAT_COUNT = 2;

/** An index is about as long as a number. Its gain is that the app validates each value once. */
const MIN_NUMBER_REPEAT_COUNT = 10;

/** `cells` holds undefined for a row that lacks the field. */
function toColumn(cells: unknown[]): Column | undefined {
  const indexesByValue = new Map<unknown, number>();
  const indexes = cells.map((cell) => {
    if (cell === undefined) return null;
    if (!indexesByValue.has(cell)) indexesByValue.set(cell, indexesByValue.size);
    return indexesByValue.get(cell)!;
  });
  const values = [...indexesByValue.keys()];
  if (values.length === 0) return undefined;
  if (indexes.includes(null)) return { values, indexes };
  if (values.length === 1) return { values };
  const minRepeatCount =
    typeof values[0] === 'string' ? MIN_TEXT_REPEAT_COUNT : MIN_NUMBER_REPEAT_COUNT;
  return cells.length >= minRepeatCount * values.length ? { values, indexes } : { values: cells };
}

export function toColumnTable(rows: readonly object[], fieldNames: readonly string[]): ColumnTable {
  const records = rows as readonly Record<string, unknown>[];
  const columns = fieldNames.map((name) => [name, toColumn(records.map((row) => row[name]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

type Row = Record<string, unknown>;

function fillIndexedField(rows: Row[], name: string, { values, indexes }: Required<Column>): void {
  const rowCount = rows.length;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const index = indexes[rowIndex];
    if (index === null) continue;
    const value = values[index!];
    // Validation turns an unknown optional value into undefined.
    if (typeof index !== 'number' || (value === undefined && !(index in values))) {
      throw new Error(`Column "${name}" has no value at index ${index}`);
    }
    rows[rowIndex]![name] = value;
  }
}

function fillField(rows: Row[], name: string, { values, indexes }: Column): void {
  const rowCount = rows.length;
  if (!indexes && values.length === 1) {
    const [value] = values;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) rows[rowIndex]![name] = value;
  } else if ((indexes ?? values).length !== rowCount) {
    throw new Error(`Column "${name}" does not have ${rowCount} rows`);
  } else if (indexes) {
    fillIndexedField(rows, name, { values, indexes });
  } else {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1)
      rows[rowIndex]![name] = values[rowIndex];
  }
}

/** Throws if a column's length or one of its indexes does not fit. */
export function toRows({ rowCount, columns }: ColumnTable): Row[] {
  const rows = new Array<Row>(rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) rows[rowIndex] = {};
  for (const [name, column] of Object.entries(columns)) {
    if (column) fillField(rows, name, column);
  }
  return rows;
}
