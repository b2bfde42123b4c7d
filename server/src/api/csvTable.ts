import { z } from 'zod';
import { formatCsv, type CsvCell } from '../../../src/domain/shared/csv';

type FieldPath = string[];

function listFieldPaths(schema: z.ZodObject): FieldPath[] {
  return Object.entries(schema.shape).flatMap(([name, field]) => {
    const required = field instanceof z.ZodOptional ? field.unwrap() : field;
    if (!(required instanceof z.ZodObject)) return [[name]];
    return listFieldPaths(required).map((path) => [name, ...path]);
  });
}

function readCell(row: object, path: FieldPath): CsvCell {
  const value = path.reduce<unknown>((parent, name) => Reflect.get(parent ?? {}, name), row);
  if (!Array.isArray(value)) return (value ?? null) as CsvCell;
  return typeof value[0] === 'object' ? JSON.stringify(value) : value.join(' ');
}

/**
 * The columns come from `rowSchema`, so they do not depend on the rows. A nested field becomes
 * `gasFill.value`, a list of values one space-separated cell, and a list of objects one JSON cell.
 */
export function formatRowsAsCsv(
  rowSchema: z.ZodObject,
  rows: readonly object[],
  lastFields: readonly string[] = [],
): string {
  const isLast = (path: FieldPath): boolean => lastFields.includes(path.at(-1)!);
  const paths = listFieldPaths(rowSchema).sort((a, b) => Number(isLast(a)) - Number(isLast(b)));
  return formatCsv(
    paths.map((path) => path.join('.')),
    rows.map((row) => paths.map((path) => readCell(row, path))),
  );
}
