// Production pacing on a virtual clock, against stand-ins that enforce the providers' limits.
// The whole days cover two countries and a short history. With FULL_SIMULATION=1 they cover every
// target and all history, which takes about a quarter of an hour.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LATE_GENERATION, MISSING_POWER_BORDER } from '../../../dev/providers/model/anomalies';
import type { Feed } from '../../../server/src/ingest/Feed';
import { FEEDS } from '../../../server/src/registry';
import { readFeedStatuses } from '../../../server/src/ingest/feedStatus';
import type { Country } from '../../../src/domain/places/Country';
import { COUNTRIES, getCountry } from '../../../src/domain/places/countries';
import { addDays } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { getMarketDate, getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startHarness, type Harness, type RecordedCall } from './support/ingestHarness';

/** After the day-ahead auction, so that tomorrow's prices exist at the start and at the end. */
const START = '2026-11-10T15:00:00Z';
const MAX_GENERATION_AGE_MS = 6 * HOUR_MS;
const SAMPLE_TARGETS = ['EU', 'DE', 'DE-LU', 'DK', 'DK1', 'DK2', 'DE>DK', 'DK>DE'];

function reduceFeed(feed: Feed): Feed {
  const targets = feed.endpoint.targets.filter((target) => SAMPLE_TARGETS.includes(target));
  return {
    ...feed,
    endpoint: targets.length > 0 ? { ...feed.endpoint, targets } : feed.endpoint,
    history: feed.history && { days: feed.currentDays + 6, chunkDays: 2 },
  };
}

const DAY_SCOPE = process.env.FULL_SIMULATION
  ? { feeds: FEEDS, countries: COUNTRIES }
  : { feeds: FEEDS.map(reduceFeed), countries: ['DE', 'DK'].map(getCountry) };

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

async function readNewest(sql: string, area: string) {
  return (await database.pool.query(sql, [area])).rows[0].max;
}

async function assertCountryIsCurrent(country: Country, nowMs: number) {
  const { code } = country;
  const today = getMarketDate(nowMs);
  for (const zone of country.zones) {
    const sql = "SELECT max(start_at + minutes * interval '1 minute') FROM prices WHERE zone = $1";
    const expectedEnd = new Date(getMarketDaySpan(addDays(today, 1)).endMs);
    assert.deepEqual(await readNewest(sql, zone.code), expectedEnd, `prices of ${zone.code}`);
  }
  if (country.hasGeneration) {
    const sql = 'SELECT max(start_at) FROM generation_mixes WHERE country = $1';
    const providerLagMs = code === LATE_GENERATION.country ? LATE_GENERATION.lagMs : 0;
    const ageMs = nowMs - (await readNewest(sql, code));
    assert.ok(ageMs < MAX_GENERATION_AGE_MS + providerLagMs, `generation of ${code}`);
  }
  if (country.hasStorage) {
    const sql = 'SELECT max(gas_day) FROM gas_storage_days WHERE area = $1';
    assert.ok((await readNewest(sql, code)) >= addDays(today, -2), `gas storage of ${code}`);
  }
}

async function assertHealthyRun(
  { providers, context, clock }: Harness,
  countries: readonly Country[],
) {
  const refusals = Object.entries(providers.counts).filter(
    ([, { rateLimited, invalid }]) => rateLimited + invalid > 0,
  );
  assert.deepEqual(refusals, []);
  const { pool, settings, feeds } = context;
  const statuses = await readFeedStatuses(pool, settings, clock.nowMs, feeds);
  assert.deepEqual(
    statuses.filter(({ state }) => state === 'failing' || state === 'loading'),
    [],
  );
  assert.deepEqual(
    statuses.filter(
      ({ state, problem }) =>
        state === 'ok' && problem && !problem.startsWith(MISSING_POWER_BORDER.join('>')),
    ),
    [],
  );
  for (const country of countries) await assertCountryIsCurrent(country, clock.nowMs);
}

/** When the last dataset that the country's Dashboard shows had first been fetched. */
function getSecondsToDashboard(calls: RecordedCall[], country: Country, pricesFeed: string) {
  const requiredCalls = [
    country.biddingZone && [pricesFeed, country.biddingZone],
    country.hasGeneration && ['generation', country.code],
    country.hasStorage && ['gas', country.code],
    ['gas', 'EU'],
    ['gas-consumption', 'all'],
    ['household-prices', 'all'],
    ['fuel', 'latest'],
  ].filter(Array.isArray);
  const timesMs = requiredCalls.map(
    ([name, target]) =>
      calls.find((call) => call.feedName.endsWith(name) && call.target === target)!.atMs,
  );
  return (Math.max(...timesMs) - Date.parse(START)) / SECOND_MS;
}

function describeDashboardTimes(calls: RecordedCall[], pricesFeed: string) {
  const getSeconds = (country: Country) => getSecondsToDashboard(calls, country, pricesFeed);
  const lastSeconds = Math.max(...DAY_SCOPE.countries.map(getSeconds));
  return `Germany ${getSeconds(getCountry('DE'))} s, the last country ${lastSeconds} s`;
}

test('the first pass over every target has no refused call and leaves every country current', async (t) => {
  const feeds = FEEDS.map((feed) => ({ ...feed, history: undefined }));
  const harness = await startHarness(t, database, { feeds, start: START, enforceLimits: true });

  await harness.simulateWorker(25 * MINUTE_MS);

  await assertHealthyRun(harness, COUNTRIES);
});

const TOKEN_CASES = [
  { name: 'with an ENTSO-E token', environment: {} },
  { name: 'without an ENTSO-E token', environment: { ENTSOE_TOKEN: undefined } },
];

for (const { name, environment } of TOKEN_CASES) {
  test(`a day ${name} has no refused call and leaves the countries current`, async (t) => {
    const { feeds, countries } = DAY_SCOPE;
    const options = { feeds, environment, start: START, enforceLimits: true };
    const harness = await startHarness(t, database, options);

    const calls = await harness.simulateWorker(DAY_MS);

    const historyCalls = calls.filter((call) => call.kind === 'history');
    for (const [provider, counts] of Object.entries(harness.providers.counts)) {
      const historyCount = historyCalls.filter((call) => call.feedName.startsWith(provider)).length;
      t.diagnostic(`${provider}: ${counts.calls} calls, ${historyCount} of them for history`);
    }
    t.diagnostic(`Full Dashboard, any prices: ${describeDashboardTimes(calls, 'prices')}`);
    t.diagnostic(
      `Full Dashboard, Energy-Charts prices: ${describeDashboardTimes(calls, 'energy-charts prices')}`,
    );
    await assertHealthyRun(harness, countries);
  });
}
