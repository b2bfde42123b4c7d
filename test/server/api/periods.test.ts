// /generation, /load and /carbon with `from`, `to` and `step`.
import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { createGenerationBatch, createLoadBatch, repeatValue } from '../datasets/batches';
import { storeBatches } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

/** 29 and 30 June, and 1 and 2 July. */
const START = '2025-06-28T22:00Z';
const HOURLY_MW = [100, 200, 300, 400].flatMap((mw) => repeatValue(mw, 24));

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
  await storeBatches(api.database.pool, 'energy-charts', [
    createGenerationBatch('PT', START, { gas: HOURLY_MW, hydro: repeatValue(150, 96) }),
    createGenerationBatch('NL', START, { gas: [100] }),
    createLoadBatch('PT', START, HOURLY_MW),
  ]);
  await storeBatches(api.database.pool, 'entsoe', [
    createLoadBatch('PT', START, repeatValue(101, 24)),
  ]);
});
after(() => api.stop());

async function readField(path: string, field: string) {
  const { data } = await api.get<Record<string, unknown>[]>(path);
  return data.map((row) => row[field]);
}

it('gives hours by default, to the end of the day `to`', async () => {
  assert.deepEqual(
    await readField('/load?country=PT&from=2025-06-30&to=2025-06-30', 'mw'),
    repeatValue(200, 24),
  );
});

it('serves a period from the one provider that covers it', async () => {
  assert.deepEqual(
    await readField('/load?country=PT&from=2025-06-01&to=2025-07-31&step=day', 'mw'),
    [100, 200, 300, 400],
  );
});

it('prefers ENTSO-E for a period that both providers cover', async () => {
  assert.deepEqual(
    await readField('/load?country=PT&from=2025-06-29&to=2025-06-29&step=day', 'mw'),
    [101],
  );
});

it('gives monthly means by source', async () => {
  assert.deepEqual(
    await readField('/generation?country=PT&from=2025-01-01&step=month', 'mw'),
    [150, 150, 150, 350],
  );
});

it('limits a month to its days in the period, and dates it on the 1st', async () => {
  const { data } = await api.get('/load?country=PT&from=2025-06-30&to=2025-07-01&step=month');
  assert.deepEqual(data, [
    { country: 'PT', timestamp: '2025-05-31T22:00:00.000Z', mw: 200, minutes: 1440 },
    { country: 'PT', timestamp: '2025-06-30T22:00:00.000Z', mw: 300, minutes: 1440 },
  ]);
});

it('joins a whole month and a part of the next', async () => {
  assert.deepEqual(
    await readField('/load?country=PT&from=2025-06-01&to=2025-07-01&step=month', 'mw'),
    [150, 300],
  );
});

it("weights a month's carbon intensity by energy", async () => {
  assert.deepEqual(
    await readField('/carbon?country=PT&from=2025-06-01&to=2025-06-30&step=month', 'gPerKWh'),
    [(490 + 24) / 2],
  );
});

it('marks the carbon intensity of incomplete generation', async () => {
  assert.deepEqual(
    await readField('/carbon?country=NL&from=2025-06-01&to=2025-06-30&step=month', 'incomplete'),
    [true],
  );
});

it('accepts 92 days of hours', async () => {
  assert.equal((await api.get('/load?country=PT&from=2025-06-01&to=2025-08-31')).status, 200);
});

for (const [query, parameter] of [
  ['from=2025-06-01&to=2025-09-01', 'from'],
  ['from=2015-01-01&to=2025-06-01&step=month', 'from'],
  ['from=2025-06-02&to=2025-06-01', 'from'],
  ['from=2025-06-01&range=7d', 'range'],
  ['step=day', 'step'],
]) {
  it(`rejects ${query}`, async () => {
    const { status, data } = await api.get<{ parameter: string }>(
      `/generation?country=PT&${query}`,
    );
    assert.deepEqual([status, data.parameter], [400, parameter]);
  });
}
