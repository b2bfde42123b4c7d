import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import {
  createPrices,
  RESTRICTED_PRICE,
  storeBatches,
  TODAY,
  YESTERDAY,
} from './support/storedData';
import { startSeededApi, startTestApi, type SeededApi } from './support/testApi';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

describe('/prices', () => {
  it('includes the whole Central European day of a date', async () => {
    const { data, headers } = await api.get(`/prices?country=DE&from=${TODAY}&to=${TODAY}`);
    assert.equal(data.length, 96);
    assert.deepEqual(data[0], {
      country: 'DE',
      start: '2026-03-19T23:00:00.000Z',
      eurPerMWh: 85.5,
      zone: 'DE-LU',
      minutes: 15,
    });
    assert.equal(headers['data-source'], 'energy-charts');
  });

  it('excludes the end of a range of instants', async () => {
    const { data } = await api.get(
      '/prices?country=DE&from=2026-03-20T10:00:00Z&to=2026-03-20T11:30%2B01:00',
    );
    assert.deepEqual(
      data.map((row: { start: string }) => row.start),
      ['2026-03-20T10:00:00.000Z', '2026-03-20T10:15:00.000Z'],
    );
  });

  it('defaults to yesterday, today and tomorrow', async () => {
    const { data } = await api.get('/prices?country=DE');
    assert.equal(data[0].start, '2026-03-18T23:00:00.000Z');
    assert.equal(data.at(-1).start, '2026-03-21T22:45:00.000Z');
  });

  it('gives a month of daily means with step=day', async () => {
    const { data } = await api.get('/prices?country=DE&step=day');
    assert.deepEqual(
      data.map((row: { eurPerMWh: number }) => row.eurPerMWh),
      [60, -12.5, 85.5, 90],
    );
  });

  it('gives all 25 hours of the autumn clock change at the end of a 92-day range', async () => {
    await storeBatches(api.database.pool, 'energy-charts', [createPrices('AT', '2025-10-26', 30)]);
    const { data } = await api.get('/prices?country=AT&from=2025-07-27&to=2025-10-26');
    assert.equal(data.length, 100);
  });

  it("defaults to the country's main zone", async () => {
    const { data } = await api.get('/prices?country=DK');
    assert.deepEqual([data[0].zone, data[0].eurPerMWh], ['DK1', 41]);
  });

  it('selects another zone', async () => {
    const { data } = await api.get('/prices?country=DK&zone=DK2');
    assert.deepEqual([data[0].zone, data[0].eurPerMWh], ['DK2', 42]);
  });

  it('accepts codes in lower case', async () => {
    const { data } = await api.get('/prices?country=it&zone=it-north');
    assert.deepEqual([data[0].country, data[0].zone], ['IT', 'IT-North']);
  });

  it('labels a shared zone with the requested country', async () => {
    const { data } = await api.get('/prices?country=LU');
    assert.deepEqual([data[0].country, data[0].zone], ['LU', 'DE-LU']);
  });
});

it("gives the overview's price with its change from yesterday's mean", async () => {
  const { data } = await api.get<OverviewRow[]>('/overview');
  const { value, change, previousPeriod } = data.find((row) => row.country === 'DE')!.price;
  assert.deepEqual([value, change, previousPeriod], [85.5, 98, YESTERDAY]);
});

describe('restricted prices', () => {
  for (const suffix of ['', '&step=day', '&format=csv', '&step=day&format=csv']) {
    it(`answers /prices?country=FI${suffix} with 403`, async () => {
      const { status, data } = await api.get(`/prices?country=FI${suffix}`);
      assert.equal(status, 403);
      assert.equal(data.detail, 'Prices for zone FI are not licensed for publication.');
    });
  }

  it('marks the price as withheld in the overview', async () => {
    const { data } = await api.get<OverviewRow[]>('/overview');
    assert.deepEqual(data.find((row) => row.country === 'FI')?.price, {
      value: null,
      period: null,
      estimate: false,
      reason: 'withheld',
    });
  });

  it('are left out of a range that also has open prices', async () => {
    await storeBatches(api.database.pool, 'energy-charts', [
      createPrices('PT', YESTERDAY, 55),
      createPrices('PT', TODAY, RESTRICTED_PRICE, false),
    ]);
    for (const step of ['interval', 'day']) {
      const { data } = await api.get(`/prices?country=PT&step=${step}`);
      assert.deepEqual(
        new Set(data.map((row: { eurPerMWh: number }) => row.eurPerMWh)),
        new Set([55]),
      );
    }
  });

  it('are served with RESTRICTED_PRICES=serve', async (context) => {
    const privateApi = await startTestApi(api.database.url, { RESTRICTED_PRICES: 'serve' });
    context.after(privateApi.stop);
    const prices = await privateApi.get('/prices?country=FI');
    const overview = await privateApi.get<OverviewRow[]>('/overview');
    assert.equal(prices.data[0].eurPerMWh, RESTRICTED_PRICE);
    assert.equal(overview.data.find((row) => row.country === 'FI')?.price.value, RESTRICTED_PRICE);
  });
});
