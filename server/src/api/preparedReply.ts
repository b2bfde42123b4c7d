import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { PROBLEM_CONTENT_TYPE, type HttpProblem } from './HttpProblem';

/** Proxies may keep a reply for a minute. Phones and browsers revalidate every time. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

const RETRY_AFTER_SECONDS = 5;

/** The default of 11 takes over a second on a month of generation. */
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

/** A serialised, compressed reply that can be sent any number of times. */
export interface PreparedReply {
  statusCode: number;
  /** Sent with a 304 too. */
  headers: Record<string, string>;
  /** Sent only with the body. */
  bodyHeaders: Record<string, string>;
  body: Buffer;
}

export interface ReplyContent {
  text: string;
  contentType: string;
  sources: readonly string[];
}

/** Null means no compression. */
export function chooseEncoding(request: FastifyRequest): ContentEncoding | null {
  return negotiate(request.headers['accept-encoding'] ?? '', CONTENT_ENCODINGS);
}

export async function prepareContent(
  { text, contentType, sources }: ReplyContent,
  encoding: ContentEncoding | null,
): Promise<PreparedReply> {
  const content = Buffer.from(text);
  const dataSource = sources.join(',');
  const digest = createHash('sha1').update(dataSource).update(content).digest('base64url');
  return {
    statusCode: 200,
    headers: {
      // Weak, because every encoding of the same content shares it.
      etag: `W/"${digest}"`,
      'cache-control': CACHE_CONTROL,
      vary: 'Accept-Encoding',
      'data-source': dataSource,
    },
    bodyHeaders: { 'content-type': contentType, ...(encoding && { 'content-encoding': encoding }) },
    body: encoding ? await COMPRESSORS[encoding](content) : content,
  };
}

export function prepareProblem(problem: HttpProblem): PreparedReply {
  return {
    statusCode: problem.statusCode,
    headers: {
      'cache-control': 'no-store',
      ...(problem.statusCode === 503 && { 'retry-after': String(RETRY_AFTER_SECONDS) }),
    },
    bodyHeaders: { 'content-type': PROBLEM_CONTENT_TYPE },
    body: Buffer.from(JSON.stringify(problem.toDocument())),
  };
}

/** The weak comparison of RFC 9110, section 13.1.2. */
function matchesEtag(ifNoneMatch: string | undefined, etag: string | undefined): boolean {
  if (!ifNoneMatch || !etag) return false;
  return ifNoneMatch === '*' || ifNoneMatch.includes(etag.slice('W/'.length));
}

export function sendPreparedReply(reply: FastifyReply, prepared: PreparedReply): FastifyReply {
  reply.headers(prepared.headers);
  if (matchesEtag(reply.request.headers['if-none-match'], prepared.headers.etag)) {
    return reply.code(304).send();
  }
  return reply.code(prepared.statusCode).headers(prepared.bodyHeaders).send(prepared.body);
}
