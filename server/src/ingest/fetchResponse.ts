import axios, { type AxiosError } from 'axios';
import type { ProviderResponse, ProviderRequest } from '../providers/endpoint';
import { MAX_RESPONSE_BYTES } from '../providers/limits';
import { ProviderError } from '../providers/ProviderError';

const MAX_REDIRECTS = 5;

export interface HttpResponse extends ProviderResponse {
  status: number;
  /** The `Retry-After` header. */
  retryAfter: string | undefined;
}

export interface FetchOptions {
  /** The deadline of the whole request. Axios's own timeout restarts with every byte received. */
  timeoutMs: number;
  signal?: AbortSignal;
}

/** An axios error holds the request's headers and address, so only its code is passed on. */
function describeRequestError({ message, code }: AxiosError): string {
  if (message.startsWith('maxContentLength'))
    return `The response exceeds ${MAX_RESPONSE_BYTES} bytes`;
  return `The request failed (${code})`;
}

/** Resolves for any HTTP status. Throws a `ProviderError` if no complete response arrives. */
export async function fetchResponse(
  { url, headers = {} }: ProviderRequest,
  { timeoutMs, signal }: FetchOptions,
): Promise<HttpResponse> {
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    const response = await axios.get<Buffer>(url, {
      headers: { 'User-Agent': 'Wattvane', Accept: '*/*', ...headers },
      // Dropped on a redirect to another origin.
      sensitiveHeaders: Object.keys(headers),
      maxRedirects: MAX_REDIRECTS,
      // Counted after decompression.
      maxContentLength: MAX_RESPONSE_BYTES,
      responseType: 'arraybuffer',
      validateStatus: null,
      signal: signal ? AbortSignal.any([deadline, signal]) : deadline,
    });
    return {
      status: response.status,
      body: response.data,
      retryAfter: response.headers['retry-after'],
    };
  } catch (error) {
    const problem = deadline.aborted
      ? `The request timed out after ${timeoutMs} ms`
      : describeRequestError(error as AxiosError);
    throw new ProviderError('transient', problem);
  }
}
