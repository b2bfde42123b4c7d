import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it, type TestContext } from 'node:test';
import { parseSettings } from '../../../server/src/settings';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createPrices, storeBatches, TODAY } from './support/storedData';
import { startTestApi } from './support/testApi';

const PRICES_BY_PROVIDER = { omie: 10, 'energy-charts': 20, energinet: 30, entsoe: 40 };

type PriceProvider = keyof typeof PRICES_BY_PROVIDER;

const PROVIDERS = Object.keys(PRICES_BY_PROVIDER) as PriceProvider[];

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
beforeEach(() => database.clear());
after(() => database.drop());

async function storePrices(zone: string, providers: PriceProvider[], date = TODAY) {
  for (const provider of providers) {
    const batch = createPrices(zone, date, PRICES_BY_PROVIDER[provider], provider !== 'entsoe');
    await storeBatches(database.pool, provider, [batch]);
  }
}

async function startApi(
  context: TestContext,
  withheldProviders: string,
  restrictedPrices = 'withhold',
) {
  const api = await startTestApi(database.url, {
    WITHHELD_PRICE_PROVIDERS: withheldProviders,
    RESTRICTED_PRICES: restrictedPrices,
  });
  context.after(api.stop);
  return api;
}

describe('WITHHELD_PRICE_PROVIDERS', () => {
  for (const arrivalOrder of [PROVIDERS, PROVIDERS.toReversed()]) {
    for (const [setting, expectedProvider] of [
      ['', 'omie'],
      ['energinet', 'omie'],
      ['omie', 'energy-charts'],
      ['OMIE, energy-charts', 'energinet'],
    ] as const) {
      it(`"${setting}" serves ${expectedProvider} when ${arrivalOrder[0]} arrived first`, async (context) => {
        await storePrices('DK1', arrivalOrder);
        const api = await startApi(context, setting);
        for (const step of ['interval', 'day', 'month']) {
          const { data, headers } = await api.get(`/prices?country=DK&step=${step}`);
          assert.deepEqual(
            [data.length, data[0].eurPerMWh, headers['data-source']],
            [step === 'interval' ? 96 : 1, PRICES_BY_PROVIDER[expectedProvider], expectedProvider],
          );
        }
      });
    }
  }

  for (const restrictedPrices of ['withhold', 'serve']) {
    it(`answers 403 for a zone with no other provider under RESTRICTED_PRICES=${restrictedPrices}`, async (context) => {
      await storePrices('SE3', ['energinet']);
      const api = await startApi(context, 'energinet', restrictedPrices);
      for (const step of ['interval', 'day', 'month']) {
        assert.equal((await api.get(`/prices?country=SE&step=${step}`)).status, 403);
      }
    });
  }

  it('marks such a zone as withheld in the overview', async (context) => {
    await storePrices('ES', ['omie']);
    const { data } = await (await startApi(context, 'omie')).get<OverviewRow[]>('/overview');
    assert.equal(data.find(({ country }) => country === 'ES')?.price.reason, 'withheld');
  });

  it('refuses a provider that has no prices', () => {
    assert.throws(
      () => parseSettings({ WITHHELD_PRICE_PROVIDERS: 'omie,gie' }),
      /WITHHELD_PRICE_PROVIDERS.*expected one of omie, energy-charts, energinet, entsoe/,
    );
  });
});

it("answers 403 for restricted prices from before the open provider's history", async (context) => {
  await storePrices('SE3', ['entsoe'], '2025-09-30');
  const api = await startApi(context, '');
  assert.equal((await api.get('/prices?country=SE&to=2025-09-30')).status, 403);
});
