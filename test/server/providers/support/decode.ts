import assert from 'node:assert/strict';
import type { Endpoint } from '../../../../server/src/providers/endpoint';
import type { ProviderErrorKind } from '../../../../server/src/providers/ProviderError';
import { parseSettings } from '../../../../server/src/settings';
import type { Batch } from '../../../../server/src/datasets/batch';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';

export interface DecodeOptions {
  /** Omitted for a saved file. */
  status?: number;
  target?: string;
  /** Collects the decoder's warnings. */
  warnings?: string[];
}

type BatchOfKind<Kind> = Extract<Batch, { kind: Kind }>;

export const SETTINGS = parseSettings({ GIE_KEY: 'gie-secret', ENTSOE_TOKEN: 'entsoe-secret' });

/** 25 hours long. */
export const AUTUMN_CLOCK_CHANGE = { from: '2026-10-25', to: '2026-10-25' };

export function toBuffer(body: unknown): Buffer {
  if (Buffer.isBuffer(body)) return body;
  return Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Wraps an endpoint whose batches are all of one kind. A body is bytes, text or a JSON value. */
export function createDecoder<Kind extends Batch['kind']>(endpoint: Endpoint, kind: Kind) {
  async function decodeAll(body: unknown, { status, target, warnings }: DecodeOptions = {}) {
    const batches = await endpoint.decodeResponse(
      { status: status ?? null, body: toBuffer(body) },
      { target, logWarning: (message) => warnings?.push(message) },
    );
    assert.ok(batches.every((batch) => batch.kind === kind));
    return batches as BatchOfKind<Kind>[];
  }

  async function decodeOne(body: unknown, options?: DecodeOptions) {
    const batches = await decodeAll(body, options);
    assert.equal(batches.length, 1);
    return batches[0]!;
  }

  return { decodeAll, decodeOne };
}

/** The expectation for `assert.rejects`. */
export function matchError(kind: ProviderErrorKind, message: RegExp | string) {
  return { name: 'ProviderError', kind, message };
}

export function listValues({ points }: { points: SeriesPoint[] }) {
  return points.map((point) => point.value);
}

export function parseQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}
