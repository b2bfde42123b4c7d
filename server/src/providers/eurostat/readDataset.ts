import { z } from 'zod';
import type { ProviderResponse } from '../endpoint';
import { MAX_DATASET_VALUES, MAX_DIMENSIONS } from '../limits';
import { ProviderError } from '../ProviderError';
import {
  createArraySchema,
  isRecord,
  matchErrorBody,
  measuresByKeySchema,
  parseShape,
  readJson,
} from '../shared/json';
import { createLimitError, createRateLimitError, isFetched } from '../shared/response';
import { quoteText } from '../shared/text';

interface Dimension {
  name: string;
  /** In order of position. */
  codes: string[];
  /** How far the flat index moves for one position in this dimension. */
  stride: number;
}

/** A JSON-stat 2.0 dataset. `values` and `flags` are sparse and keyed by flat index. */
export interface Dataset {
  /** Lower case. Undefined when the response has no `extension`. */
  code: string | undefined;
  isFetched: boolean;
  /** Eurostat dates the whole dataset, not its figures. */
  revisedAtMs: number | undefined;
  dimensions: Dimension[];
  values: Record<string, number | null>;
  flags: Record<string, unknown>;
}

const DESCRIPTION = 'a Eurostat JSON-stat dataset';

const problemSchema = z.object({ status: z.coerce.number().catch(0), label: z.string() });

const errorBodySchema = z.union([
  z.object({ error: z.array(problemSchema) }).transform(({ error }) => error[0]),
  z.object({ error: problemSchema }).transform(({ error }) => error),
  z.object({ warning: problemSchema }).transform(({ warning }) => warning),
]);

const recordSchema = z.custom<Record<string, unknown>>(isRecord, 'Expected an object');

const datasetSchema = z.object({
  id: createArraySchema(z.string()),
  size: createArraySchema(z.int().nonnegative()),
  dimension: recordSchema,
  value: measuresByKeySchema,
  status: recordSchema.nullish(),
  updated: z.string().nullish(),
  extension: z.object({ id: z.string().optional() }).nullish(),
});

const dimensionSchema = z.object({ category: z.object({ index: measuresByKeySchema }) });

/** Error ids repeat, so the start of the label identifies the error. */
function createReportedError({ status, label }: z.infer<typeof problemSchema>): ProviderError {
  if (status === 429) return createRateLimitError();
  const isTransient = label.startsWith('ASYNCHRONOUS_RESPONSE') || status >= 500;
  const message = `Eurostat reported ${quoteText(label)}`;
  return new ProviderError(isTransient ? 'transient' : 'permanent', message);
}

function readCodes(name: string, size: number | undefined, dimensionJson: unknown): string[] {
  if (size === 0) {
    const message = `Eurostat knows none of the requested codes of the dimension ${quoteText(name)}`;
    throw new ProviderError('permanent', message);
  }
  const { index } = parseShape(dimensionJson, dimensionSchema, DESCRIPTION).category;
  const codes = Object.keys(index).sort(
    (codeA, codeB) => Number(index[codeA]) - Number(index[codeB]),
  );
  if (codes.length !== size || codes.some((code, position) => index[code] !== position)) {
    const message = `The codes of the dimension ${quoteText(name)} do not match its size`;
    throw new ProviderError('transient', message);
  }
  return codes;
}

/** Null means "no data". */
export function readDataset(response: ProviderResponse): Dataset | null {
  const problem = matchErrorBody(response, errorBodySchema);
  if (problem?.label.startsWith('NO_RESULTS')) return null;
  if (problem) throw createReportedError(problem);

  const json = parseShape(readJson(response), datasetSchema, DESCRIPTION);
  if (json.id.length > MAX_DIMENSIONS) throw createLimitError(MAX_DIMENSIONS, 'dimensions');
  if (Object.keys(json.value).length > MAX_DATASET_VALUES) {
    throw createLimitError(MAX_DATASET_VALUES, 'dataset values');
  }
  if (new Set(json.id).size !== json.size.length) {
    throw new ProviderError('transient', 'The dimensions in "id" do not match those in "size"');
  }
  return {
    code: json.extension?.id?.toLowerCase(),
    dimensions: json.id.map((name, index) => ({
      name,
      codes: readCodes(name, json.size[index], json.dimension[name]),
      stride: json.size.slice(index + 1).reduce((product, size) => product * size, 1),
    })),
    values: json.value,
    isFetched: isFetched(response),
    revisedAtMs: Date.parse(json.updated ?? '') || undefined,
    flags: json.status ?? {},
  };
}

/** Empty for a dimension that the dataset lacks. */
export function listCodes(dataset: Dataset, dimensionName: string): string[] {
  return dataset.dimensions.find(({ name }) => name === dimensionName)?.codes ?? [];
}
