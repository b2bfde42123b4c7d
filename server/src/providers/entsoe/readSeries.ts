import type { ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { assertDataResponse, createRateLimitError, previewBody } from '../shared/response';
import { quoteText } from '../shared/text';
import { findAreaByEic } from './eics';
import { parseDocument, type SeriesField, type TimeSeries } from './parseDocument';

const ACKNOWLEDGEMENT_ROOT = 'Acknowledgement_MarketDocument';

const DOCUMENT_NAMES = {
  A11: 'physical flows',
  A44: 'day-ahead prices',
  A65: 'total load',
  A75: 'generation per type',
};

/** Every acknowledgement has the reason code 999, so only its text tells "no data" from a fault. */
function assertNoDataReason(reason = ''): void {
  if (reason.startsWith('No matching data found')) return;
  if (/too many requests|requests per minute/i.test(reason)) throw createRateLimitError();
  // This text is not quoted, in case it repeats the token.
  if (/authenticat|unauthorized|token/i.test(reason)) {
    throw new ProviderError('permanent', 'Authentication failed: check ENTSOE_TOKEN');
  }
  throw new ProviderError('permanent', `The request was rejected: ${quoteText(reason)}`);
}

/** The TimeSeries of a document of the expected type. There are none for "no data". */
export function readSeries(
  response: ProviderResponse,
  expectedType: keyof typeof DOCUMENT_NAMES,
  expectedProcessType?: string,
): TimeSeries[] {
  const isRejection =
    response.status === 400 && previewBody(response).includes(ACKNOWLEDGEMENT_ROOT);
  if (!isRejection) assertDataResponse(response);

  const document = parseDocument(response.body);
  if (isRejection || document.rootName === ACKNOWLEDGEMENT_ROOT) {
    assertNoDataReason(document.reason);
    return [];
  }
  if (!document.rootName.endsWith('_MarketDocument')) {
    throw new ProviderError('transient', 'The response is not an ENTSO-E market document');
  }
  if (document.type !== expectedType) {
    const expected = `${expectedType} (${DOCUMENT_NAMES[expectedType]})`;
    const message = `Expected the document type ${expected}, got ${quoteText(document.type)}`;
    throw new ProviderError('permanent', message);
  }
  if (expectedProcessType && document.processType !== expectedProcessType) {
    const message = `Expected the process type ${expectedProcessType}, got ${quoteText(document.processType)}`;
    throw new ProviderError('permanent', message);
  }
  return document.series;
}

export function assertField(seriesList: TimeSeries[], field: SeriesField, expected: string): void {
  for (const { fields } of seriesList) {
    if (fields[field] === expected) continue;
    const message = `Expected ${field} to be ${expected}, got ${quoteText(fields[field])}`;
    throw new ProviderError('permanent', message);
  }
}

/** The country code or zone code that every series names in `field`. */
export function readArea(seriesList: TimeSeries[], field: SeriesField): string {
  const eic = seriesList[0]?.fields[field] ?? '';
  const area = findAreaByEic(eic);
  if (!area) throw new ProviderError('permanent', `Unknown area ${quoteText(eic)} in ${field}`);
  assertField(seriesList, field, eic);
  return area;
}
