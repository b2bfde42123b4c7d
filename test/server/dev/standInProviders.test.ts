import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import {
  startStandInProviders,
  type StandInProviders,
} from '../../../dev/providers/startStandInProviders';

const GERMANY_EIC = '10Y1001A1001A83F';
const GERMAN_ZONE_EIC = '10Y1001A1001A82H';

let nowMs: number;
let providers: StandInProviders;

beforeEach(async () => {
  nowMs = Date.parse('2027-01-07T13:32:00Z');
  providers = await startStandInProviders({ clock: { now: () => nowMs }, enforceLimits: true });
});
afterEach(() => providers.stop());

function fetchEnergyCharts(pathAndQuery: string) {
  return fetch(`${providers.settings.ENERGY_CHARTS_URL}/v2/${pathAndQuery}`);
}

function fetchEntsoe(query: Record<string, string>, token = providers.settings.ENTSOE_TOKEN) {
  return fetch(`${providers.settings.ENTSOE_URL}?${new URLSearchParams(query)}`, {
    headers: { SECURITY_TOKEN: token },
  });
}

async function fetchGie(query: string, key = providers.settings.GIE_KEY) {
  const response = await fetch(`${providers.settings.GIE_URL}?${query}`, {
    headers: { 'x-key': key },
  });
  return response.json();
}

describe('the Energy-Charts stand-in', () => {
  it("publishes tomorrow's prices at 13:00 Central European time", async () => {
    nowMs = Date.parse('2027-01-07T12:59:00+01:00');
    assert.equal((await fetchEnergyCharts('price?bzn=FR&start=2027-01-08')).status, 404);
    nowMs = Date.parse('2027-01-07T13:00:00+01:00');
    assert.equal((await fetchEnergyCharts('price?bzn=FR&start=2027-01-08')).status, 200);
  });

  it('gives 100 quarter-hours on the day that the clocks go back', async () => {
    const response = await fetchEnergyCharts('price?bzn=DE-LU&start=2026-10-25');
    assert.equal((await response.json()).data.length, 100);
  });

  it('refuses a third price call at once, and counts it', async () => {
    await fetchEnergyCharts('price');
    await fetchEnergyCharts('price');
    const response = await fetchEnergyCharts('price');
    assert.deepEqual([response.status, response.headers.get('retry-after')], [429, '30']);
    assert.deepEqual(providers.counts['energy-charts'], { calls: 3, rateLimited: 1, invalid: 0 });
  });

  it('refuses an unknown zone, and counts it', async () => {
    assert.equal((await fetchEnergyCharts('price?bzn=DE')).status, 400);
    assert.deepEqual(providers.counts['energy-charts'], { calls: 1, rateLimited: 0, invalid: 1 });
  });
});

describe('the ENTSO-E stand-in', () => {
  const generationQuery = {
    documentType: 'A75',
    processType: 'A16',
    in_Domain: GERMANY_EIC,
    periodStart: '202612010000',
    periodEnd: '202612010100',
  };
  const tomorrowsPriceQuery = {
    documentType: 'A44',
    in_Domain: GERMAN_ZONE_EIC,
    out_Domain: GERMAN_ZONE_EIC,
    periodStart: '202701072300',
    periodEnd: '202701082300',
  };

  it('refuses a wrong token', async () => {
    assert.equal((await fetchEntsoe(generationQuery, 'wrong')).status, 401);
  });

  it('refuses generation for more than 28 days', async () => {
    const response = await fetchEntsoe({ ...generationQuery, periodEnd: '202612300000' });
    assert.equal(response.status, 400);
    assert.match(await response.text(), /larger than maximum allowed period/);
  });

  it('bans a client for ten minutes after 400 calls in a minute', async () => {
    for (let callCount = 0; callCount <= 400; callCount += 1) {
      await (await fetchEntsoe(generationQuery)).text();
    }
    nowMs += 9 * 60_000;
    assert.equal((await fetchEntsoe(generationQuery)).status, 429);
    assert.equal(providers.counts.entsoe.rateLimited, 2);
  });

  it("has only sequence 2 of tomorrow's German prices at noon", async () => {
    nowMs = Date.parse('2027-01-07T12:00:00+01:00');
    const document = await (await fetchEntsoe(tomorrowsPriceQuery)).text();
    assert.deepEqual(document.match(/(?<=Component\.position>)\d/g), ['2']);
  });

  it('gives the same auction result as Energy-Charts', async () => {
    const query = {
      ...tomorrowsPriceQuery,
      'classificationSequence_AttributeInstanceComponent.position': '1',
    };
    const document = await (await fetchEntsoe(query)).text();
    const chart = await (await fetchEnergyCharts('price?bzn=DE-LU&start=2027-01-08')).text();
    const entsoePrices = new Set(document.match(/(?<=<price\.amount>)[-\d.]+/g));
    assert.ok(entsoePrices.size > 0);
    assert.deepEqual(
      [...entsoePrices],
      [...new Set(chart.match(/(?<="day_ahead_price":)[-\d.]+/g))],
    );
  });
});

describe('the GIE stand-in', () => {
  it('denies access for a wrong key', async () => {
    assert.equal((await fetchGie('country=DE', 'wrong')).error, 'access denied');
  });

  it('cuts a long range into pages of at most 300 days, newest first', async () => {
    const page = await fetchGie('country=DE&from=2025-01-01&to=2025-12-31&size=1000&page=2');
    assert.deepEqual(
      [page.last_page, page.total, page.data.at(-1).gasDayStart],
      [2, 65, '2025-01-01'],
    );
  });
});

describe('the ENTSOG stand-in', () => {
  it('cuts a response at 100 rows unless the limit is -1', async () => {
    const query = 'indicator=Physical%20Flow&periodType=day&from=2027-01-01&to=2027-01-01';
    const response = await fetch(`${providers.settings.ENTSOG_URL}/operationaldatas?${query}`);
    assert.equal((await response.json()).operationaldatas.length, 100);
  });
});

describe('the Eurostat stand-in', () => {
  it("refuses another dataset's dimension", async () => {
    const response = await fetch(
      `${providers.settings.EUROSTAT_URL}/nrg_stk_oilm?nrg_bal=STKCL_NAT`,
    );
    assert.equal(response.status, 400);
    assert.match(await response.text(), /INVALID_QUERY_DIMENSION/);
  });
});
