// GIE repeats the caller's key in error responses, so no message in this directory quotes free text.
import { z } from 'zod';
import { dateSchema } from '../../../../src/domain/shared/fields';
import { findArea } from '../../../../src/domain/places/areas';
import type { ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { createArraySchema, isRecord, parseShape, readJson } from '../shared/json';
import { createRateLimitError } from '../shared/response';
import { parseDecimal } from '../shared/text';

const MISSING_MARKERS = new Set(['-', '']);

const textMeasureSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((measure) => String(measure ?? '').trim())
  .transform((text) => (MISSING_MARKERS.has(text) ? null : parseDecimal(text)))
  .pipe(z.number().nullable());

/** GIE states no time zone. UTC keeps the order, which is all that revisions need. */
const updateTimeSchema = z
  .string()
  .transform((text) => Date.parse(`${text.replace(' ', 'T')}Z`))
  .pipe(z.number())
  .optional()
  .catch(undefined);

/** A third root beside `eu` and `ne`, which repeats countries with other figures. */
const ADDITIONAL_ROOT_CODE = 'ai';

const rowFieldsSchema = z.object({
  code: z.string(),
  name: z.string().nullish(),
  url: z.string().nullish(),
  gasDayStart: dateSchema,
  updatedAt: updateTimeSchema,
  /** `C` confirmed, `E` estimated or `N` no data. */
  status: z.string().nullish(),
  gasInStorage: textMeasureSchema,
  workingGasVolume: textMeasureSchema,
  full: textMeasureSchema,
  injection: textMeasureSchema,
  withdrawal: textMeasureSchema,
  consumption: textMeasureSchema,
  latitude: textMeasureSchema.catch(null),
  longitude: textMeasureSchema.catch(null),
});

type RowFields = z.infer<typeof rowFieldsSchema>;

/** A root (`eu` or `ne`), a country, an operator or a facility, on one gas day. */
export interface ReportRow extends RowFields {
  children?: ReportRow[] | null;
}

export interface Report {
  pageCount: number;
  rows: ReportRow[];
}

const rowsSchema: z.ZodType<ReportRow[]> = createArraySchema(
  rowFieldsSchema.extend({ children: z.lazy(() => rowsSchema).nullish() }),
);

const reportSchema = z.object({ last_page: z.number().nullish(), data: rowsSchema });

function createReportedError({ error, message }: Record<string, unknown>): ProviderError {
  if (/too many|(rate|call|request) limit|limit exceeded/i.test(JSON.stringify([error, message]))) {
    return createRateLimitError();
  }
  return /access denied/i.test(JSON.stringify(error))
    ? new ProviderError('permanent', 'Access denied: GIE_KEY is missing or invalid')
    : new ProviderError('transient', 'GIE reported a server error');
}

function assertStorageDataset(json: Record<string, unknown>): void {
  if (Array.isArray(json) || 'SSO' in json || 'LSO' in json) {
    const message = "The response is GIE's catalogue of operators, not an AGSI storage report";
    throw new ProviderError('permanent', message);
  }
  if (Array.isArray(json.data) && json.data.some((row) => isRecord(row) && 'sendOut' in row)) {
    throw new ProviderError(
      'permanent',
      'The response is ALSI LNG data, not an AGSI storage report',
    );
  }
}

export function readReport(response: ProviderResponse): Report {
  const json = readJson(response);
  if (isRecord(json)) {
    // Errors come with HTTP 200 and an empty `data`.
    if (json.error) throw createReportedError(json);
    assertStorageDataset(json);
  }
  const report = parseShape(json, reportSchema, 'an AGSI storage report');
  const rows = report.data.filter(({ code }) => code.toLowerCase() !== ADDITIONAL_ROOT_CODE);
  return { pageCount: report.last_page ?? 1, rows };
}

/**
 * Maps GIE's country code to ours. Britain is `GB` before Brexit and `GB*` since. No other starred
 * code is a country's total.
 */
export function findCountryCode(gieCode: string): string | undefined {
  return findArea(gieCode.toUpperCase().replace('GB*', 'GB'))?.code;
}
