import type { IncomingHttpHeaders } from 'node:http';
import type { AddressSetting } from '../../../server/src/registry';
import type { KeySetting } from '../../../server/src/secrets';
import type { Settings } from '../../../server/src/settings';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import type { SampleContext } from '../model/SampleContext';

export interface StandInRequest {
  /** Relative to the provider's base URL: empty, or with a leading slash. */
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
}

export interface StandInResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

/** Records one call. Returns the provider's refusal, or null if the call is within the limit. */
export type RateLimiter = (request: StandInRequest, nowMs: number) => StandInResponse | null;

export interface StandInProvider<Id extends ProviderId> {
  /** The provider's addresses, and its key if it has one, for a stand-in at `baseUrl`. */
  buildSettings(baseUrl: string): Pick<Settings, AddressSetting<Id> | KeySetting>;
  createRateLimiter(): RateLimiter;
  /** Throws an `InvalidRequestError` for a wrong path, parameter, key or range. */
  handleRequest(
    request: StandInRequest,
    context: SampleContext,
  ): StandInResponse | Promise<StandInResponse>;
}

/** Carries the response that the real provider sends for a mistake of the client. */
export class InvalidRequestError extends Error {
  constructor(readonly response: StandInResponse) {
    super(`Invalid request, answered with status ${response.status}`);
  }
}

export function createResponse(
  status: number,
  contentType: string,
  body: string | Buffer,
): StandInResponse {
  return { status, headers: { 'content-type': contentType }, body };
}

export function createJsonResponse(status: number, body: unknown): StandInResponse {
  return createResponse(status, 'application/json', JSON.stringify(body));
}
