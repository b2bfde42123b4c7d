import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { getBatchTopic, type Batch } from '../../../server/src/datasets/batch';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import {
  createFacility,
  createGasStorage,
  createGeneration,
  createPrices,
  storeBatches,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from './support/storedData';
import { lockTable } from './support/tableLock';
import { startSeededApi, startTestApi, type SeededApi, type TestApi } from './support/testApi';
import { buildTestApp } from './support/testApp';
import { waitUntil } from './support/waitUntil';

interface Change {
  provider: ProviderId;
  batch: Batch;
  affectedPaths: string[];
}

const CHANGES: Change[] = [
  {
    provider: 'energy-charts',
    batch: createPrices('DE-LU', TODAY, 11),
    affectedPaths: ['/prices?country=DE', '/prices?country=LU&step=day', '/overview'],
  },
  {
    provider: 'energy-charts',
    batch: createPrices('FI', TODAY, 12),
    affectedPaths: ['/prices?country=FI'],
  },
  {
    provider: 'energy-charts',
    batch: createGeneration('DE', '2026-03-10'),
    affectedPaths: ['/generation?country=DE&range=30d'],
  },
  {
    provider: 'energy-charts',
    batch: createGeneration('FR', YESTERDAY),
    affectedPaths: ['/generation?country=FR', '/overview'],
  },
  {
    provider: 'gie',
    batch: createGasStorage('DE', 50),
    affectedPaths: ['/gas?area=DE', '/overview'],
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'gas-consumption',
      rows: [{ area: 'DE', period: '2026-02', consumptionTWh: 140 }],
    },
    affectedPaths: ['/gas?area=DE', '/overview'],
  },
  {
    provider: 'entsog',
    batch: {
      dataset: 'flows',
      kind: 'gas',
      rows: [{ pointId: 'point-1', fromArea: 'NO', toArea: 'DE', gasDay: YESTERDAY, gwhPerDay: 1 }],
    },
    affectedPaths: ['/flows?kind=gas'],
  },
  {
    provider: 'gie',
    batch: { dataset: 'facilities', rows: [createFacility({ level: 11 })], closedIds: [] },
    affectedPaths: ['/facilities?kind=gas_storage'],
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'coal',
      rows: [
        {
          country: 'DE',
          period: '2026-01',
          fuel: 'hard',
          stockThousandTonnes: 5,
          deliveriesThousandTonnes: null,
        },
      ],
    },
    affectedPaths: ['/coal'],
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'oil',
      rows: [{ country: 'DE', period: '2026-01', thousandTonnes: 5, emergencyDays: null }],
    },
    affectedPaths: ['/oil'],
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'household-prices',
      rows: [{ country: 'ES', period: '2025-S1', eurPerKWh: 0.26, estimated: false }],
    },
    affectedPaths: ['/overview'],
  },
  {
    provider: 'oil-bulletin',
    batch: {
      dataset: 'fuel',
      rows: [{ country: 'DE', weekDate: '2026-03-16', petrolEurPerL: 2, dieselEurPerL: 2 }],
    },
    affectedPaths: ['/fuel?country=DE', '/overview'],
  },
];

let api: SeededApi;
let secondApi: TestApi;

before(async () => {
  api = await startSeededApi();
  secondApi = await startTestApi(api.database.url);
});
after(() => secondApi.stop().then(api.stop));

describe('a write', () => {
  for (const { provider, batch, affectedPaths } of CHANGES) {
    it(`of ${getBatchTopic(batch)} reaches ${affectedPaths.join(' and ')} on every server`, async () => {
      const requests = [api, secondApi].flatMap((server) =>
        affectedPaths.map((path) => () => server.get(path)),
      );
      const oldResponses = await Promise.all(requests.map((sendRequest) => sendRequest()));

      await storeBatches(api.database.pool, provider, [batch]);

      for (const [index, sendRequest] of requests.entries()) {
        await waitUntil(
          'the ETag changes',
          async () => (await sendRequest()).headers.etag !== oldResponses[index]?.headers.etag,
        );
        assert.equal((await sendRequest()).status, 200);
      }
    });
  }

  it('that commits while a response is being built is served afterwards', async () => {
    const getFill = async () => (await api.get('/gas?area=EU')).data[0].fullPct;
    // The reader selects storage first, and then blocks on consumption.
    const lock = await lockTable(api.database.pool, 'gas_consumption_months');
    const blockedFill = getFill();
    await lock.waitForBlockedQuery();
    await storeBatches(api.database.pool, 'gie', [createGasStorage('EU', 71)]);
    await lock.release();

    assert.equal(await blockedFill, 70);
    await waitUntil('the new fill is served', async () => (await getFill()) === 71);
  });
});

describe('a cached response', () => {
  it('is served without a query, however its parameters are spelt', async (context) => {
    const database = api.database.pool;
    const app = await buildTestApp(context, { database });
    const expected = await app.inject('/gas?area=DE&from=2026-03-01');

    const query = context.mock.method(database, 'query');
    const response = await app.inject('/gas?from=2026-03-01&format=JSON&area=de');
    assert.deepEqual([response.statusCode, response.body], [200, expected.body]);
    assert.equal(query.mock.callCount(), 0);
  });

  it('expires at Central European midnight', async (context) => {
    let nowMs = Date.parse('2026-03-20T22:59:59Z');
    const clockedApi = await startTestApi(api.database.url, {}, { now: () => nowMs });
    context.after(clockedApi.stop);
    async function getPricePeriod() {
      const { data } = await clockedApi.get<OverviewRow[]>('/overview');
      return data.find((row) => row.country === 'DE')?.price.period;
    }

    assert.equal(await getPricePeriod(), TODAY);
    nowMs += 1000;
    assert.equal(await getPricePeriod(), TOMORROW);
  });
});
