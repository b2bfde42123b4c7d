// Two databases differ only in the values of prices that may not be published. No response may tell
// them apart, which also rules out any mean, change, extreme or spread of such prices.
import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { z } from 'zod';
import type { DataRoute } from '../../../server/src/api/DataRoute';
import { DATA_ROUTES } from '../../../server/src/api/dataRoutes';
import { createPriceBatch } from '../datasets/batches';
import { createTestDatabase } from '../support/testDatabase';
import {
  createPrices,
  storeBatches,
  storeEveryDataset,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';

/** The values of the parameters that are not a short list of choices. */
const PARAMETER_VALUES: Record<string, string[]> = {
  country: ['FI', 'FR', 'SE', 'DK', 'DE'],
  area: ['FI', 'FR', 'EU', 'all'],
  from: ['2026-03-01'],
  to: [TODAY],
  date: [TODAY],
};

/** FI is restricted and SE3 withheld. FR and DK1 are so too, but for some open prices. */
async function startApiWithHiddenPrices(eurPerMWh: number) {
  const database = await createTestDatabase();
  await storeEveryDataset(database.pool);
  for (const [index, date] of [YESTERDAY, TODAY, TOMORROW].entries()) {
    const price = eurPerMWh * (index + 1);
    await storeBatches(
      database.pool,
      'entsoe',
      ['FI', 'FR'].map((zone) => createPrices(zone, date, price, false)),
    );
    await storeBatches(
      database.pool,
      'energinet',
      ['SE3', 'DK1'].map((zone) => createPrices(zone, date, price)),
    );
    const openHours = Array(23).fill(50);
    await storeBatches(
      database.pool,
      'energy-charts',
      ['FR', 'DK1'].map((zone) => createPriceBatch(zone, `${date}T00:00Z`, openHours)),
    );
  }
  const api = await startTestApi(database.url, { WITHHELD_PRICE_PROVIDERS: 'energinet' });
  return { ...api, database, stop: () => api.stop().then(database.drop) };
}

/** Every combination of the route's parameter values, in both formats. */
function listRequests({ path, parameters }: DataRoute): string[] {
  return Object.entries(parameters.shape).reduce(
    (requests, [name, schema]) => {
      const choices = z.toJSONSchema(schema, { io: 'input' }).enum ?? [];
      const values = [undefined, ...(PARAMETER_VALUES[name] ?? choices)].filter(
        (value) => schema.safeParse(value).success,
      );
      assert.notDeepEqual(values, [], `Add a value for "${name}" to PARAMETER_VALUES`);
      return requests.flatMap((request) =>
        values.map((value) => (value === undefined ? request : `${request}&${name}=${value}`)),
      );
    },
    [`${path}?format=json`, `${path}?format=csv`],
  );
}

async function readResponse(api: TestApi, request: string) {
  const { status, data, headers } = await api.get(request, { responseType: 'text' });
  return { status, data, etag: headers.etag, sources: headers['data-source'] };
}

let apis: Awaited<ReturnType<typeof startApiWithHiddenPrices>>[];
before(async () => {
  apis = [await startApiWithHiddenPrices(777), await startApiWithHiddenPrices(-333)];
});
after(() => Promise.all(apis.map((api) => api.stop())));

for (const route of DATA_ROUTES) {
  it(`${route.path} does not depend on a restricted or withheld price`, async () => {
    let hasReadDatabase = false;
    for (const request of listRequests(route)) {
      const [first, second] = await Promise.all(apis.map((api) => readResponse(api, request)));
      assert.deepEqual(first, second, request);
      hasReadDatabase ||= first.status === 200 || first.data.includes('Nothing is stored');
    }
    assert.ok(hasReadDatabase, `Every request to ${route.path} was refused or failed`);
  });
}

it('the two databases differ for a server that may publish those prices', async (context) => {
  const responses = [];
  for (const { database } of apis) {
    const api = await startTestApi(database.url, { RESTRICTED_PRICES: 'serve' });
    context.after(api.stop);
    responses.push(await readResponse(api, '/prices?country=FR&step=month'));
  }
  assert.notEqual(responses[0].data, responses[1].data);
});
