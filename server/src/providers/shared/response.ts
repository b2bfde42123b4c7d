import type { ProviderReply } from '../endpoint';
import { MAX_REPLY_BYTES } from '../limits';
import { ProviderError } from '../ProviderError';

const PREVIEW_BYTES = 1024;

const HTML_PATTERN = /<(!doctype html|html|head|body|h1)\b/i;

/** Whether the reply answers our own request, as opposed to being a saved file. */
export function isFetched(reply: ProviderReply): boolean {
  return reply.status !== null;
}

/** The start of the body, which is enough to recognise an error page. */
export function previewBody(reply: ProviderReply): string {
  return reply.body.toString('utf8', 0, PREVIEW_BYTES).trim();
}

export function createLimitError(limit: number, unit: string): ProviderError {
  return new ProviderError('transient', `The reply exceeds the limit of ${limit} ${unit}`);
}

export function createRateLimitError(): ProviderError {
  return new ProviderError('rate-limited', 'Too many requests: the rate limit was exceeded');
}

function assertSuccessStatus({ status }: ProviderReply): void {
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
export function assertDataReply(reply: ProviderReply): void {
  assertSuccessStatus(reply);
  if (reply.body.length > MAX_REPLY_BYTES) throw createLimitError(MAX_REPLY_BYTES, 'bytes');
  if (reply.body.length === 0) throw new ProviderError('transient', 'The reply is empty');

  const preview = previewBody(reply);
  if (/^"?too many requests/i.test(preview)) throw createRateLimitError();
  if (preview.startsWith('<') && HTML_PATTERN.test(preview)) {
    throw /unauthorized/i.test(preview)
      ? new ProviderError('permanent', 'Unauthorized: the token or key is missing or invalid')
      : new ProviderError('transient', 'The reply is an HTML page, not data');
  }
}
