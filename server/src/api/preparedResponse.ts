import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { parseDataSourceIds } from '../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { COMMON_HEADERS } from './commonHeaders';
import { PROBLEM_CONTENT_TYPE, type HttpProblem } from './HttpProblem';

const MAX_PROXY_LIFETIME_MS = MINUTE_MS;

const RETRY_AFTER_SECONDS = 5;
const RETRYABLE_STATUS_CODES = [429, 503];

/** The default of 11 saves a fifth of the bytes, and takes a hundred times as long. */
const BROTLI_QUALITY = 5;

const COMPRESSORS = {
  br: (content: Buffer) =>
    promisify(zlib.brotliCompress)(content, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
  gzip: (content: Buffer) => promisify(zlib.gzip)(content),
};

export type ContentEncoding = keyof typeof COMPRESSORS;

const CONTENT_ENCODINGS = Object.keys(COMPRESSORS) as ContentEncoding[];

/** Names and values in turn, which is the form that Node writes fastest. */
type HeaderList = string[];

/** A serialised, compressed response that can be sent any number of times. */
export interface PreparedResponse {
  statusCode: number;
  headers: HeaderList;
  body: Buffer;
  /** The 304 for a request that names `entityTag`. An error has none. */
  notModified?: { entityTag: string; headers: HeaderList };
}

export interface ResponseContent {
  text: string;
  contentType: string;
  sources: readonly string[];
}

function toHeaderList(headers: object): HeaderList {
  return Object.entries(headers).flatMap(([name, value]) => [name, String(value)]);
}

/** Phones and browsers revalidate every time. */
function formatCacheControl(proxyLifetimeMs: number): string {
  return `public, max-age=0, s-maxage=${Math.ceil(proxyLifetimeMs / SECOND_MS)}`;
}

/** Null means no compression. */
export function chooseEncoding(request: FastifyRequest): ContentEncoding | null {
  return negotiate(request.headers['accept-encoding'] ?? '', CONTENT_ENCODINGS);
}

export async function prepareContent(
  { text, contentType, sources }: ResponseContent,
  encoding: ContentEncoding | null,
): Promise<PreparedResponse> {
  const content = Buffer.from(text);
  const dataSource = sources.join(',');
  const digest = createHash('sha1').update(dataSource).update(content).digest('base64url');
  const body = encoding ? await COMPRESSORS[encoding](content) : content;
  const entityTag = `"${digest}"`;
  const notModifiedHeaders = {
    ...COMMON_HEADERS,
    // Weak, because every encoding of the same content shares it.
    etag: `W/${entityTag}`,
    'cache-control': formatCacheControl(MAX_PROXY_LIFETIME_MS),
    vary: 'Accept-Encoding',
    'data-source': dataSource,
  };
  return {
    statusCode: 200,
    headers: toHeaderList({
      ...notModifiedHeaders,
      'content-type': contentType,
      'content-length': body.length,
      ...(encoding && { 'content-encoding': encoding }),
    }),
    body,
    notModified: { entityTag, headers: toHeaderList(notModifiedHeaders) },
  };
}

export function readSources({ headers }: PreparedResponse): string[] {
  return parseDataSourceIds(headers[headers.indexOf('data-source') + 1]!);
}

/** `extraHeaders` are those that hooks have set, such as the rate limit's `Retry-After`. */
export function prepareProblem(problem: HttpProblem, extraHeaders: object = {}): PreparedResponse {
  const body = Buffer.from(JSON.stringify(problem.toDocument()));
  const isRetryable = RETRYABLE_STATUS_CODES.includes(problem.statusCode);
  return {
    statusCode: problem.statusCode,
    headers: toHeaderList({
      ...(isRetryable && { 'retry-after': RETRY_AFTER_SECONDS }),
      ...extraHeaders,
      ...COMMON_HEADERS,
      'cache-control': 'no-store',
      'content-type': PROBLEM_CONTENT_TYPE,
      'content-length': body.length,
    }),
    body,
  };
}

/** Keeps a proxy from serving `prepared` after it expires, which is in `remainingMs`. */
export function limitProxyLifetime(
  prepared: PreparedResponse,
  remainingMs: number,
): PreparedResponse {
  const { notModified } = prepared;
  if (!notModified || remainingMs >= MAX_PROXY_LIFETIME_MS) return prepared;
  const replaceCacheControl = (headers: HeaderList): HeaderList =>
    headers.with(headers.indexOf('cache-control') + 1, formatCacheControl(remainingMs));
  return {
    ...prepared,
    headers: replaceCacheControl(prepared.headers),
    notModified: { ...notModified, headers: replaceCacheControl(notModified.headers) },
  };
}

/** The weak comparison of RFC 9110, section 13.1.2. */
function matchesEntityTag(ifNoneMatch: string | undefined, entityTag: string): boolean {
  if (!ifNoneMatch) return false;
  return ifNoneMatch === '*' || ifNoneMatch.includes(entityTag);
}

/** Writes to Node's response, because `reply.send` would copy each header on every request. */
export function sendPreparedResponse(reply: FastifyReply, prepared: PreparedResponse): void {
  const { notModified } = prepared;
  const ifNoneMatch = reply.request.headers['if-none-match'];
  reply.hijack();
  if (notModified && matchesEntityTag(ifNoneMatch, notModified.entityTag)) {
    reply.raw.writeHead(304, notModified.headers).end();
  } else {
    reply.raw.writeHead(prepared.statusCode, prepared.headers).end(prepared.body);
  }
}
