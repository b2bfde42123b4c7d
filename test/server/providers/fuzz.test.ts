import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { ProviderError } from '../../../server/src/providers/ProviderError';
import type { Batch } from '../../../server/src/datasets/batch';
import type { SeriesPoint } from '../../../src/domain/shared/Series';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { mutateBody } from './support/mutations';
import { SAMPLE_RESPONSES } from './cases/allCases';

const FUZZ_PARAMETERS = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 300),
  seed: Number(process.env.FUZZ_SEED ?? 1),
};

const SINGLE_LINE_PATTERN = /^\P{Cc}{0,500}$/u;

function assertStorable(value: unknown): void {
  assert.notEqual(value, undefined);
  if (typeof value === 'number') assert.ok(Number.isFinite(value));
  else if (typeof value === 'string') assert.match(value, SINGLE_LINE_PATTERN);
  else if (typeof value === 'object') Object.values(value ?? {}).forEach(assertStorable);
  else assert.equal(typeof value, 'boolean');
}

function assertOrdered({ points }: { points: SeriesPoint[] }): void {
  points.slice(1).forEach((point, index) => {
    const previous = points[index]!;
    assert.ok(point.startMs >= previous.startMs + previous.minutes * MINUTE_MS);
  });
}

function assertValidBatch(batch: Batch): void {
  assertStorable(batch);
  if ('points' in batch) assertOrdered(batch);
  if ('series' in batch) batch.series.forEach(assertOrdered);
}

describe('a mutated response gives valid batches or a one-line ProviderError', () => {
  for (const { name, endpoint, target, format, buildBody } of SAMPLE_RESPONSES) {
    it(name, async () => {
      const context = { target, logWarning: assertStorable };
      const property = fc.asyncProperty(mutateBody(await buildBody(), format), async (body) => {
        try {
          (await endpoint.decodeResponse({ status: null, body }, context)).forEach(
            assertValidBatch,
          );
        } catch (error) {
          if (!(error instanceof ProviderError)) throw error;
          assert.match(error.message, SINGLE_LINE_PATTERN);
        }
      });
      await fc.assert(property, FUZZ_PARAMETERS);
    });
  }
});
