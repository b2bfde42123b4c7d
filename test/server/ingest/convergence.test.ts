import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { listMissingHistory } from '../../../server/src/ingest/callRanges';
import { getFeedName, getRevisionWindow, type Feed } from '../../../server/src/ingest/Feed';
import { readTargetStates } from '../../../server/src/ingest/taskStore';
import { IMPORT_GROUPS } from '../../../src/domain/gas/gasRoutes';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { startTestApi } from '../api/support/testApi';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { transformDecodedRows } from './support/decodedRows';
import { respondWith } from './support/faultProxy';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { getRowDate, transformRows, type WireRow } from './support/unreliableProvider';

const START = '2026-11-10T08:00Z';
/** The provider's start of history. */
const FIRST_DATE = '2026-10-28';
/** The longest delay of a retry. */
const MAX_RECOVERY_DAYS = 30;
const RUN_COUNT = process.env.FULL_SIMULATION ? 40 : 3;
const OTHER_FORMAT_RUN_COUNT = process.env.FULL_SIMULATION ? 40 : 2;

/** Rare calls and small windows keep weeks of virtual time quick. */
const SCHEDULE = { cadence: pollEvery(12 * HOUR_MS), history: { days: 90, chunkDays: 9 } };

interface FeedCase {
  feed: Feed;
  listPaths(from: string, to: string): string[];
  /** Set if `transformRows` cannot read the provider's format, so that faults follow the decoder. */
  hasOtherFormat?: true;
}

const FEED_CASES: FeedCase[] = [
  {
    feed: selectFeed('energy-charts prices', ['DE-LU'], SCHEDULE),
    listPaths: (from, to) => [
      `/prices?country=DE&step=day&from=${from}`,
      ...listDates({ from, to }).map((date) => `/prices?country=DE&from=${date}&to=${date}`),
    ],
  },
  {
    feed: selectFeed('energy-charts generation', ['CH'], SCHEDULE),
    listPaths: () => ['24h', '30d', '1y'].map((range) => `/generation?country=CH&range=${range}`),
  },
  {
    feed: selectFeed('energy-charts flows', ['ES'], SCHEDULE),
    listPaths: (from, to) =>
      listDates({ from, to }).map((date) => `/flows?kind=power&date=${date}`),
  },
  {
    feed: selectFeed('gie gas', ['BE'], { ...SCHEDULE, currentDays: 7 }),
    listPaths: (from) => [`/gas?area=BE&from=${from}`],
  },
  {
    feed: selectFeed('entsoe generation', ['FI'], SCHEDULE),
    listPaths: (from) => [
      `/generation?country=FI&from=${from}`,
      `/carbon?country=FI&from=${from}&step=month`,
    ],
    hasOtherFormat: true,
  },
  {
    feed: selectFeed('entsoe load', ['FI'], SCHEDULE),
    listPaths: (from) => ['/load?country=FI', `/load?country=FI&from=${from}`],
    hasOtherFormat: true,
  },
  {
    feed: selectFeed('entsoe flows', ['ES>PT'], SCHEDULE),
    listPaths: (from, to) => [`/flows?kind=power&country=PT&from=${from}&to=${to}`],
    hasOtherFormat: true,
  },
  {
    feed: selectFeed('omie prices', undefined, SCHEDULE),
    listPaths: (from) => [
      `/prices?country=ES&from=${from}`,
      `/prices?country=PT&from=${from}&step=month`,
    ],
    hasOtherFormat: true,
  },
  {
    feed: selectFeed('entsog gas-imports', [IMPORT_GROUPS[0]], { ...SCHEDULE, revisionDays: 7 }),
    listPaths: (from) => [`/gas-imports?from=${from}`],
    hasOtherFormat: true,
  },
  {
    feed: selectFeed('gie-alsi lng', ['BE'], { ...SCHEDULE, currentDays: 7 }),
    listPaths: (from) => [`/lng?area=BE&from=${from}`],
    hasOtherFormat: true,
  },
];

const eventArbitrary = fc.record({
  kind: fc.constantFrom('stall', 'empty', 'short', 'sparse', 'error', 'downtime', 'revision'),
  hourCount: fc.constantFrom(1, 20, 70, 240),
  /** Selects the rows that a response lacks, or the day that is revised. */
  index: fc.nat(6),
});

type ProviderEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A short backfill, and a revision of the window's oldest day just before a stall of ten days. */
const KNOWN_SEQUENCE: ProviderEvent[] = [
  { kind: 'short', hourCount: 1, index: 3 },
  { kind: 'revision', hourCount: 20, index: 2 },
  { kind: 'revision', hourCount: 1, index: 0 },
  { kind: 'empty', hourCount: 20, index: 0 },
  { kind: 'stall', hourCount: 240, index: 0 },
];

function reviseRow(row: WireRow, revisedDates: string[]): WireRow {
  const factor = 1 + revisedDates.filter((date) => date === getRowDate(row)).length / 100;
  if (factor === 1) return row;
  if (!row.values) return { ...row, full: (Number(row.full) * factor).toFixed(2) };
  const entries = Object.entries(row.values).map(([id, value]) => [id, value && value * factor]);
  return { ...row, values: Object.fromEntries(entries) };
}

function serveRows(
  { context, proxy }: Harness,
  { feed, hasOtherFormat }: FeedCase,
  revisedDates: string[],
  selectRows = (rows: WireRow[]) => rows,
) {
  const transform = (rows: WireRow[]) =>
    selectRows(rows.filter((row) => getRowDate(row) >= FIRST_DATE)).map((row) =>
      reviseRow(row, revisedDates),
    );
  proxy.clearFault();
  if (hasOtherFormat) context.feeds = [transformDecodedRows(feed, transform)];
  else proxy.injectFault(/./, transformRows(transform));
}

async function applyEvent(
  harness: Harness,
  feedCase: FeedCase,
  event: ProviderEvent,
  revisedDates: string[],
) {
  const { kind, hourCount, index } = event;
  const { clock, proxy, context } = harness;
  const window = getRevisionWindow(context.feeds[0], clock.nowMs);
  if (kind === 'revision') revisedDates.push(listDates(window)[index] ?? window.to);
  const rowSelectors: Record<string, (rows: WireRow[]) => WireRow[]> = {
    stall: (rows) => rows.filter((row) => getRowDate(row) < window.to),
    empty: () => [],
    short: (rows) => rows.slice(0, (rows.length * (index + 1)) / 9),
    sparse: (rows) => rows.filter((_, rowIndex) => rowIndex % (index + 2) !== 0),
  };
  serveRows(harness, feedCase, [...revisedDates], rowSelectors[kind]);
  // A provider that resumes also corrects the last day before its stall.
  if (kind === 'stall') revisedDates.push(addDays(window.to, -1));
  if (kind === 'error') proxy.injectFault(/./, respondWith(503, ''));
  if (kind === 'downtime') clock.nowMs += hourCount * HOUR_MS;
  // Retries come every half hour, so a longer error would only repeat them.
  else
    await harness.simulateWorker(
      (kind === 'error' ? Math.min(hourCount, 20) : hourCount) * HOUR_MS,
    );
}

/** Runs the worker for a day, and then for as long as it knows of a missing day. */
async function simulateRecovery({ clock, context, simulateWorker }: Harness) {
  for (let dayCount = 0; dayCount <= MAX_RECOVERY_DAYS; dayCount += 1) {
    await simulateWorker(DAY_MS);
    const [state] = await readTargetStates(database.pool, context.feeds);
    if (listMissingHistory(state, state.current.succeededMs!).every(({ to }) => to < FIRST_DATE))
      return;
  }
}

async function readRoutes({ clock, environment }: Harness, paths: string[]) {
  const api = await startTestApi(database.url, { GIE_KEY: environment.GIE_KEY }, clock);
  try {
    const responses = [];
    for (const path of paths) {
      const { status, data } = await api.get(path);
      responses.push({ path, status, data });
    }
    return responses;
  } finally {
    await api.stop();
  }
}

async function assertConvergence(t: TestContext, feedCase: FeedCase, events: ProviderEvent[]) {
  const { feed, listPaths } = feedCase;
  const feeds = [feed];
  const revisedDates: string[] = [];

  let harness = await startHarness(t, database, { feeds, start: START });
  for (const event of events) await applyEvent(harness, feedCase, event, revisedDates);
  serveRows(harness, feedCase, revisedDates);
  await simulateRecovery(harness);
  // Both fills then make their last current call at the same time.
  harness.clock.nowMs += DAY_MS;
  const end = new Date(harness.clock.nowMs).toISOString();
  await harness.simulateWorker(HOUR_MS);
  const paths = listPaths(FIRST_DATE, feed.getLastDay(Date.parse(end)));
  const actual = await readRoutes(harness, paths);

  harness = await startHarness(t, database, { feeds, start: end });
  serveRows(harness, feedCase, revisedDates);
  await harness.simulateWorker(HOUR_MS);
  const expected = await readRoutes(harness, paths);

  assert.ok(expected[0].data.length > 0, `${expected[0].path} has no rows after a fresh fill`);
  assert.deepEqual(actual, expected);
}

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

for (const feedCase of FEED_CASES) {
  test(`${getFeedName(feedCase.feed)}: after any faults and revisions, the routes equal a fresh fill`, async (t) => {
    const property = fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 2, maxLength: 4 }),
      (events) => assertConvergence(t, feedCase, events),
    );
    await fc.assert(property, {
      seed: 13,
      numRuns: feedCase.hasOtherFormat ? OTHER_FORMAT_RUN_COUNT : RUN_COUNT,
      examples: [[KNOWN_SEQUENCE]],
      endOnFailure: true,
    });
  });
}
