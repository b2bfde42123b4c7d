import type { ProviderResponse } from '../endpoint';
import { MAX_RESPONSE_BYTES } from '../limits';
import { ProviderError } from '../ProviderError';

const PREVIEW_BYTES = 1024;

const HTML_PATTERN = /<(!doctype html|html|head|body|h1)\b/i;

/** Whether the response answers our own request, as opposed to being a saved file. */
export function isFetched(response: ProviderResponse): boolean {
  return response.status !== null;
}

/** The start of the body, which is enough to recognise an error page. */
export function previewBody(response: ProviderResponse): string {
  return response.body.toString('utf8', 0, PREVIEW_BYTES).trim();
}

export function createLimitError(limit: number, unit: string): ProviderError {
  return new ProviderError('transient', `The response exceeds the limit of ${limit} ${unit}`);
}

export function createRateLimitError(): ProviderError {
  return new ProviderError('rate-limited', 'Too many requests: the rate limit was exceeded');
}

function assertSuccessStatus({ status }: ProviderResponse): void {
  if (status === null || status === 200) return;
  if (status === 429) throw createRateLimitError();
  if (status === 401 || status === 403) {
    throw new ProviderError('permanent', `HTTP ${status}: access was denied`);
  }
  if (status === 400 || status === 422) {
    throw new ProviderError('permanent', `HTTP ${status}: the request was rejected`);
  }
  throw new ProviderError('transient', `HTTP ${status}: the provider sent no data`);
}

/** Throws for the failures that look alike at every provider, with or without an HTTP status. */
export function assertDataResponse(response: ProviderResponse): void {
  assertSuccessStatus(response);
  if (response.body.length > MAX_RESPONSE_BYTES)
    throw createLimitError(MAX_RESPONSE_BYTES, 'bytes');
  if (response.body.length === 0) throw new ProviderError('transient', 'The response is empty');

  const preview = previewBody(response);
  if (/^"?too many requests/i.test(preview)) throw createRateLimitError();
  if (preview.startsWith('<') && HTML_PATTERN.test(preview)) {
    throw /unauthorized/i.test(preview)
      ? new ProviderError('permanent', 'Unauthorized: the token or key is missing or invalid')
      : new ProviderError('transient', 'The response is an HTML page, not data');
  }
}
