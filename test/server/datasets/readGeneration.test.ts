import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import type { GenerationRange } from '../../../src/domain/generation/GenerationSample';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { createGenerationBatch, repeatValue } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

describe('readGeneration', () => {
  const store = setUpTestStore();

  const readRange = (range: GenerationRange, toMs = NOW_MS) =>
    readGeneration(store.pool, { country: 'DE', range, toMs });

  /** Writes a constant series in quarter hours, from `fromHoursAgo` until `toHoursAgo`. */
  function writeQuarters(provider: ProviderId, mw: number, fromHoursAgo: number, toHoursAgo = 0) {
    const start = new Date(NOW_MS - fromHoursAgo * HOUR_MS).toISOString();
    const gas = repeatValue(mw, (fromHoursAgo - toHoursAgo) * 4);
    return store.write(provider, createGenerationBatch('DE', start, { gas }, 15));
  }

  async function readOrigin(range: GenerationRange) {
    const { rows, sources } = await readRange(range);
    return { sources, values: [...new Set(rows.map((row) => row.mw))] };
  }

  it('has no rows or sources for a country without data', async () => {
    await store.write('entsoe', createGenerationBatch('FR', '2026-11-10T08:00Z', { gas: [1] }));
    assert.deepEqual(await readRange('24h'), { rows: [], sources: [] });
  });

  for (const { range, rowCount, minutes } of [
    { range: '24h', rowCount: 96, minutes: 15 },
    { range: '7d', rowCount: 168, minutes: 60 },
    { range: '30d', rowCount: 720, minutes: 60 },
    { range: '1y', rowCount: 365, minutes: 1440 },
  ] as const) {
    it(`serves ${range} as ${rowCount} rows of ${minutes} minutes`, async () => {
      await writeQuarters('entsoe', 50, (rowCount * minutes) / 60 + 48);
      const { rows } = await readRange(range);
      assert.equal(rows.length, rowCount);
      assert.equal(rows[0]?.minutes, minutes);
    });
  }

  it("gives the cut-off of a year's running day, which a gap does not move", async () => {
    await writeQuarters('entsoe', 50, 24, 3);
    await writeQuarters('entsoe', 50, 2);
    const { rows } = await readRange('1y');
    assert.deepEqual(
      rows.map((row) => row.until),
      [undefined, new Date(NOW_MS).toISOString()],
    );
  });

  it('ends the range at the newest interval, however late that is', async () => {
    await writeQuarters('entsoe', 50, 100, 60);
    const { rows } = await readRange('24h');
    assert.equal(rows.at(0)?.timestamp, '2026-11-07T00:00:00.000Z');
    assert.equal(rows.at(-1)?.timestamp, '2026-11-07T23:45:00.000Z');
  });

  it('averages no interval after `toMs` into the last hour', async () => {
    await store.write(
      'entsoe',
      createGenerationBatch('DE', '2026-11-10T08:00Z', { gas: [10, 20, 90, 90] }, 15),
    );
    const { rows } = await readRange('7d', Date.parse('2026-11-10T08:15Z'));
    assert.deepEqual(rows, [
      { country: 'DE', timestamp: '2026-11-10T08:00:00.000Z', source: 'gas', mw: 15, minutes: 30 },
    ]);
  });

  it('serves ENTSO-E alone when it is at most three hours behind', async () => {
    await writeQuarters('entsoe', 1, 48, 3);
    await writeQuarters('energy-charts', 2, 48);
    assert.deepEqual(await readOrigin('24h'), { sources: ['entsoe'], values: [1] });
  });

  it('serves Energy-Charts alone when ENTSO-E is further behind', async () => {
    await writeQuarters('entsoe', 1, 48, 3.25);
    await writeQuarters('energy-charts', 2, 48);
    assert.deepEqual(await readOrigin('24h'), { sources: ['energy-charts'], values: [2] });
  });

  it('serves each range from the provider that covers it', async () => {
    await writeQuarters('entsoe', 1, 48);
    await writeQuarters('energy-charts', 2, 200, 5);
    assert.deepEqual(await readOrigin('24h'), { sources: ['entsoe'], values: [1] });
    assert.deepEqual(await readOrigin('7d'), { sources: ['energy-charts'], values: [2] });
  });
});
