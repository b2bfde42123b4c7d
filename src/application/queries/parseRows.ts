import { z } from 'zod';
import { toRows, type Column } from '../../domain/shared/columns';
import { passesQuickCheck } from '../../domain/shared/fields';
import type { RowSchema } from './Query';

/** Well above the longest response, ten years of generation by day. */
const MAX_ROW_COUNT = 200_000;

/** On Hermes, generating a schema's code takes longer than validating fewer values than this. */
const MIN_COMPILED_VALUE_COUNT = 1000;

const WITHOUT_CODE_GENERATION = { jitless: true };

/** `parseColumn` validates the values, and `toRows` the indexes. */
const tableSchema = z.object({
  rowCount: z.int().min(0).max(MAX_ROW_COUNT),
  columns: z.record(
    z.string(),
    z.object({
      values: z.custom<Column['values']>(Array.isArray),
      indexes: z.custom<Column['indexes']>(Array.isArray).optional(),
    }),
  ),
});

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

function parseValues<Value>(values: unknown[], valueSchema: z.ZodType<Value>): Value[] {
  if (passesQuickCheck(values, valueSchema)) return values as Value[];
  if (values.length < MIN_COMPILED_VALUE_COUNT) {
    return valueSchema.array().parse(values, WITHOUT_CODE_GENERATION);
  }
  const schema = compiledSchemas.get(valueSchema) ?? z.compile(valueSchema.array());
  compiledSchemas.set(valueSchema, schema);
  return schema.parse(values) as Value[];
}

function parseColumn(
  name: string,
  column: Column | undefined,
  fieldSchema: z.ZodType,
): Column | undefined {
  const hasAbsentValue = !column || column.indexes?.includes(null);
  if (hasAbsentValue && !fieldSchema.safeParse(undefined).success) {
    throw new Error(`A row lacks the required field "${name}"`);
  }
  return column && { ...column, values: parseValues(column.values, fieldSchema) };
}

/** Validates JSON in either of the API's layouts, since a version 1 server sends only rows. */
export function parseRows<Row>(json: string, rowSchema: RowSchema<Row>): Row[] {
  const content: unknown = JSON.parse(json);
  if (Array.isArray(content)) return parseValues(content, rowSchema);

  const { rowCount, columns } = tableSchema.parse(content, WITHOUT_CODE_GENERATION);
  if (rowCount === 0) return [];
  const knownColumns = Object.entries(rowSchema.shape).map(([name, fieldSchema]) => [
    name,
    parseColumn(name, columns[name], fieldSchema),
  ]);
  return toRows({ rowCount, columns: Object.fromEntries(knownColumns) }) as Row[];
}
