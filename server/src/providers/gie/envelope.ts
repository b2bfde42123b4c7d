// What GIE's two platforms, AGSI and ALSI, have in common. Both repeat the caller's key in error
// responses, so no message about them quotes free text.
import type { ParsedUrlQueryInput } from 'node:querystring';
import { z } from 'zod';
import { EU_AREA } from '../../../../src/domain/places/areas';
import { dateSchema } from '../../../../src/domain/shared/fields';
import type { DateRange } from '../../../../src/domain/time/calendar';
import type { Settings } from '../../settings';
import type { DecodeContext, ProviderRequest, ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { isRecord, readJson } from '../shared/json';
import { createRateLimitError, isFetched } from '../shared/response';
import { parseDecimal } from '../shared/text';
import { buildUrl } from '../shared/url';

/** The largest page. A row is a gas day, so this is also the longest range of one request. */
export const PAGE_SIZE = 300;

const MISSING_MARKERS = new Set(['-', '']);

export const textMeasureSchema = z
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

export const rowIdentitySchema = z.object({
  code: z.string(),
  name: z.string().nullish(),
  url: z.string().nullish(),
  gasDayStart: dateSchema,
  updatedAt: updateTimeSchema,
  /** `C` confirmed, `E` estimated or `N` no data. */
  status: z.string().nullish(),
});

export function buildGieRequest(
  baseUrl: string,
  query: ParsedUrlQueryInput,
  { GIE_KEY }: Settings,
): ProviderRequest {
  return { url: buildUrl(baseUrl, '', query), headers: GIE_KEY ? { 'x-key': GIE_KEY } : {} };
}

/** `area` is a country or the EU. */
export function buildAreaQuery(area: string, { from, to }: DateRange): ParsedUrlQueryInput {
  const areaQuery = area === EU_AREA ? { type: 'eu' } : { country: area };
  return { ...areaQuery, from, to, size: PAGE_SIZE };
}

function createReportedError({ error, message }: Record<string, unknown>): ProviderError {
  if (/too many|(rate|call|request) limit|limit exceeded/i.test(JSON.stringify([error, message]))) {
    return createRateLimitError();
  }
  return /access denied/i.test(JSON.stringify(error))
    ? new ProviderError('permanent', 'Access denied: GIE_KEY is missing or invalid')
    : new ProviderError('transient', 'GIE reported a server error');
}

/** Throws for an error body and for the catalogue. `description` names the expected report. */
export function readEnvelope(response: ProviderResponse, description: string): unknown {
  const json = readJson(response);
  if (!isRecord(json)) return json;
  // Errors come with HTTP 200 and an empty `data`.
  if (json.error) throw createReportedError(json);
  if (Array.isArray(json) || 'SSO' in json || 'LSO' in json) {
    const message = `The response is GIE's catalogue of operators, not ${description}`;
    throw new ProviderError('permanent', message);
  }
  return json;
}

/** Whether a top-level row of the envelope `json` has `field`. */
export function hasRowField(json: unknown, field: string): boolean {
  const rows = isRecord(json) && Array.isArray(json.data) ? json.data : [];
  return rows.some((row) => isRecord(row) && field in row);
}

export function omitAdditionalRoot<Row extends { code: string }>(rows: readonly Row[]): Row[] {
  return rows.filter(({ code }) => code.toLowerCase() !== ADDITIONAL_ROOT_CODE);
}

/** Throws for a fetched response with further pages, and warns about a saved one. */
export function checkPageCount(
  pageCount: number,
  response: ProviderResponse,
  context: DecodeContext,
): void {
  if (pageCount <= 1) return;
  const message = `The response is only one of ${pageCount} pages`;
  if (isFetched(response)) throw new ProviderError('transient', message);
  context.logWarning(message);
}
