import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import type { GenerationRange } from '../../../src/domain/generation/GenerationSample';
import { groupIntervals } from '../../../src/domain/generation/generation';
import { createGenerationBatch, repeatValue } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

describe('writing generation', () => {
  const store = setUpTestStore();

  const writeHours = (start: string, valuesBySource: Parameters<typeof createGenerationBatch>[2]) =>
    store.write('entsoe', createGenerationBatch('DE', start, valuesBySource));
  const readIntervals = async (range: GenerationRange) =>
    groupIntervals((await readGeneration(store.pool, { country: 'DE', range, toMs: NOW_MS })).rows);
  const readMixes = async (range: GenerationRange) =>
    (await readIntervals(range)).map((interval) => interval.mix);

  it('stores no interval that lacks a major series', async () => {
    const summary = await writeHours('2026-11-10T08:00Z', {
      gas: [50, 50],
      wind_onshore: [60, null],
    });
    assert.deepEqual(await readMixes('24h'), [{ gas: 50, wind_onshore: 60 }]);
    assert.deepEqual(summary, { rowCount: 2, newestAt: '2026-11-10T08:00:00.000Z' });
  });

  it('stores an interval once a later reply completes it', async () => {
    await writeHours('2026-11-10T08:00Z', { gas: [50, 50], wind_onshore: [60, null] });
    await writeHours('2026-11-10T08:00Z', { gas: [50, 40], wind_onshore: [60, 70] });
    assert.deepEqual((await readMixes('24h')).at(-1), { gas: 40, wind_onshore: 70 });
  });

  it('rejects a whole reply that lacks a series known from days before', async () => {
    await writeHours('2026-11-05T08:00Z', { gas: [50], wind_onshore: [60] });
    const summary = await writeHours('2026-11-09T08:00Z', { gas: repeatValue(50, 24) });
    assert.deepEqual(summary, { rowCount: 0, newestAt: null });
    assert.deepEqual(await readMixes('7d'), [{ gas: 50, wind_onshore: 60 }]);
  });

  it('accepts replies again once the missing series has retired', async () => {
    await writeHours('2026-11-03T08:00Z', { gas: [50], nuclear: [60] });
    await writeHours('2026-11-10T08:00Z', { gas: [51, 52] });
    assert.deepEqual(await readMixes('24h'), [{ gas: 52 }]);
  });

  it('revises the rollups along with an interval', async () => {
    await writeHours('2026-11-09T21:00Z', { gas: [10, 20, 99] });
    await writeHours('2026-11-09T21:00Z', { gas: [40] });
    assert.deepEqual(await readMixes('7d'), [{ gas: 40 }, { gas: 20 }, { gas: 99 }]);
    assert.deepEqual(await readMixes('1y'), [{ gas: 30 }, { gas: 99 }]);
  });

  it('keeps stored values that a later reply lacks', async () => {
    await writeHours('2026-11-10T08:00Z', { gas: [50], wind_onshore: [60], oil: [1] });
    await writeHours('2026-11-10T08:00Z', { gas: [55], wind_onshore: [null] });
    assert.deepEqual(await readMixes('24h'), [{ gas: 55, wind_onshore: 60, oil: 1 }]);
  });

  it('ends with the same rows whether an outage is loaded oldest or newest first', async () => {
    const writes = [
      () =>
        writeHours('2026-11-01T23:00Z', {
          gas: repeatValue(50, 48),
          wind_onshore: repeatValue(60, 36),
        }),
      () => writeHours('2026-11-03T23:00Z', { gas: repeatValue(50, 48) }),
      () =>
        writeHours('2026-11-05T23:00Z', {
          gas: repeatValue(50, 48),
          wind_onshore: [...repeatValue(null, 30), ...repeatValue(60, 18)],
        }),
    ];
    for (const write of writes) await write();
    const expected = [await readIntervals('7d'), await readIntervals('1y')];

    await store.clear();
    for (const write of writes.toReversed()) await write();
    assert.deepEqual([await readIntervals('7d'), await readIntervals('1y')], expected);
    assert.equal(expected[0]?.length, 36 + 18);
  });

  for (const { start, hourCount } of [
    { start: '2026-03-28T23:00Z', hourCount: 23 },
    { start: '2026-10-24T22:00Z', hourCount: 25 },
  ]) {
    it(`averages a ${hourCount}-hour day over all its hours`, async () => {
      await writeHours(start, { gas: [...repeatValue(1, hourCount - 1), hourCount + 1, 999] });
      const [day] = await readIntervals('1y');
      assert.deepEqual(day, {
        startMs: Date.parse(start),
        minutes: hourCount * 60,
        mix: { gas: 2 },
      });
    });
  }

  it('loses no interval of a day that is written concurrently', async () => {
    const writes = Array.from({ length: 12 }, (_, hour) =>
      writeHours('2026-11-10T00:00Z', { gas: [...repeatValue(null, hour), 50] }),
    );
    await Promise.all(writes);
    assert.equal((await readIntervals('7d')).length, 12);
  });
});
