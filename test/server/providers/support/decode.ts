import assert from 'node:assert/strict';
import type { Endpoint } from '../../../../server/src/providers/endpoint';
import type { ProviderErrorKind } from '../../../../server/src/providers/ProviderError';
import { parseSettings } from '../../../../server/src/settings';
import { selectBatches, type Batch } from '../../../../server/src/datasets/batch';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { FlowKind } from '../../../../src/domain/flows/Flow';

export interface DecodeOptions {
  /** Omitted for a saved file. */
  status?: number;
  target?: string;
  /** Collects the decoder's warnings. */
  warnings?: string[];
}

export const SETTINGS = parseSettings({ GIE_KEY: 'gie-secret', ENTSOE_TOKEN: 'entsoe-secret' });

/** 25 hours long. */
export const AUTUMN_CLOCK_CHANGE = { from: '2026-10-25', to: '2026-10-25' };

export function toBuffer(body: unknown): Buffer {
  if (Buffer.isBuffer(body)) return body;
  return Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Wraps an endpoint whose batches all have `fields`. A body is bytes, text or a JSON value. */
function createCheckedDecoder<const Fields extends Pick<Batch, 'dataset'>>(
  endpoint: Endpoint,
  fields: Fields,
) {
  async function decodeAll(body: unknown, { status, target, warnings }: DecodeOptions = {}) {
    const allBatches = await endpoint.decodeResponse(
      { status: status ?? null, body: toBuffer(body) },
      { target, logWarning: (message) => warnings?.push(message) },
    );
    const batches = endpoint.secondaryDatasets
      ? selectBatches(allBatches, fields.dataset)
      : allBatches;
    for (const batch of batches) assert.deepEqual(batch, { ...batch, ...fields });
    return batches as Extract<Batch, Fields>[];
  }

  async function decodeOne(body: unknown, options?: DecodeOptions) {
    const batches = await decodeAll(body, options);
    assert.equal(batches.length, 1);
    return batches[0]!;
  }

  return { decodeAll, decodeOne };
}

export function createDecoder<Id extends Batch['dataset']>(endpoint: Endpoint, dataset: Id) {
  return createCheckedDecoder(endpoint, { dataset });
}

export function createFlowDecoder<Kind extends FlowKind>(endpoint: Endpoint, kind: Kind) {
  return createCheckedDecoder(endpoint, { dataset: 'flows', kind });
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
