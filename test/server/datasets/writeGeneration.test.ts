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

  it('serves no interval that lacks a major series', async () => {
    const summary = await writeHours('2026-11-10T08:00Z', {
      gas: [50, 50],
      wind_onshore: [60, null],
    });
    assert.deepEqual(await readMixes('24h'), [{ gas: 50, wind_onshore: 60 }]);
    assert.deepEqual([summary.rowCount, summary.newestAt], [2, '2026-11-10T08:00:00.000Z']);
  });

  it('stores an interval once a later response completes it', async () => {
    await writeHours('2026-11-10T08:00Z', { gas: [50, 50], wind_onshore: [60, null] });
    await writeHours('2026-11-10T08:00Z', { gas: [50, 40], wind_onshore: [60, 70] });
    assert.deepEqual((await readMixes('24h')).at(-1), { gas: 40, wind_onshore: 70 });
  });

  it('rejects a whole response that lacks a series known from days before', async () => {
    await writeHours('2026-11-05T08:00Z', { gas: [50], wind_onshore: [60] });
    const summary = await writeHours('2026-11-09T08:00Z', { gas: repeatValue(50, 24) });
    assert.deepEqual([summary.rowCount, summary.newestAt], [0, null]);
    assert.deepEqual(await readMixes('7d'), [{ gas: 50, wind_onshore: 60 }]);
  });

  it('accepts responses again once a series has been missing for seven days', async () => {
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

  it('keeps a stored interval whole against a thinner response', async () => {
    await writeHours('2026-11-10T08:00Z', { gas: [50], wind_onshore: [60], oil: [1] });
    await writeHours('2026-11-10T08:00Z', { gas: [55], wind_onshore: [null] });
    assert.deepEqual(await readMixes('24h'), [{ gas: 50, wind_onshore: 60, oil: 1 }]);
  });

  it('keeps coal reclassified as gas when its day is judged again', async () => {
    await writeHours('2026-11-10T07:00Z', { gas: [45_634, 45_634], coal: [4984, 4984] });
    await writeHours('2026-11-10T08:00Z', { gas: [50_618], coal: [null] });
    await writeHours('2026-11-10T09:00Z', { gas: [45_000], coal: [5000] });
    assert.deepEqual((await readMixes('24h'))[1], { gas: 50_618 });
  });

  it('stores no interval from the future', async () => {
    await writeHours('2026-11-10T11:00Z', { gas: [50, 60] });
    const { rows } = await readGeneration(store.pool, {
      country: 'DE',
      range: '24h',
      toMs: Date.parse('2099-01-01'),
    });
    assert.deepEqual(
      rows.map((row) => row.mw),
      [50],
    );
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
      await writeHours(start, { gas: [...repeatValue(100, hourCount - 1), hourCount + 100, 500] });
      const [day] = await readIntervals('1y');
      assert.deepEqual(day, {
        startMs: Date.parse(start),
        minutes: hourCount * 60,
        mix: { gas: 101 },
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
