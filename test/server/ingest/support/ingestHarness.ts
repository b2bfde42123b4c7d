import type { TestContext } from 'node:test';
import { startStandInProviders } from '../../../../dev/providers/startStandInProviders';
import { claimCall } from '../../../../server/src/ingest/claimCall';
import { getFeedName, type Feed } from '../../../../server/src/ingest/Feed';
import { readFeedStatuses } from '../../../../server/src/ingest/feedStatus';
import type { TaskKind } from '../../../../server/src/ingest/FeedTask';
import type { IngestContext } from '../../../../server/src/ingest/IngestContext';
import { PRODUCTION_PACING, type Pacing } from '../../../../server/src/ingest/pacing';
import { runCall } from '../../../../server/src/ingest/runCall';
import { createLogger } from '../../../../server/src/logger';
import { parseSettings } from '../../../../server/src/settings';
import type { DateRange } from '../../../../src/domain/time/calendar';
import type { TestDatabase } from '../../support/testDatabase';
import { startFaultProxy } from './faultProxy';

/** A Tuesday morning, before the day-ahead auction. */
const DEFAULT_START = '2026-11-10T08:00:00Z';

export interface HarnessOptions {
  feeds: readonly Feed[];
  start?: string;
  environment?: Record<string, string | undefined>;
  pacing?: Partial<Pacing>;
  enforceLimits?: boolean;
}

export interface RecordedCall extends DateRange {
  feedName: string;
  target: string;
  kind: TaskKind;
  atMs: number;
}

/** Empties `database` and connects `feeds` to the stand-in providers, on a virtual clock. */
export async function startHarness(
  t: TestContext,
  database: TestDatabase,
  options: HarnessOptions,
) {
  const { feeds, start = DEFAULT_START, enforceLimits } = options;
  await database.clear();
  const clock = { nowMs: Date.parse(start), now: () => clock.nowMs };
  const providers = await startStandInProviders({ clock, enforceLimits });
  const proxy = await startFaultProxy(providers.settings);
  t.after(async () => {
    await proxy.stop();
    await providers.stop();
  });

  const environment = { ...proxy.settings, DATABASE_URL: database.url, ...options.environment };
  const settings = parseSettings(environment);
  const logLines: string[] = [];
  const destination = { write: (line: string) => logLines.push(line) };
  const context: IngestContext = {
    pool: database.pool,
    settings,
    clock,
    pacing: { ...PRODUCTION_PACING, waitForSlot: async () => {}, ...options.pacing },
    logger: createLogger(settings, { level: 'debug', destination }),
    feeds,
  };

  /**
   * Does what the worker's jobs do for `durationMs` of virtual time, and returns the calls made.
   * A call takes no virtual time.
   */
  async function simulateWorker(durationMs: number): Promise<RecordedCall[]> {
    const endMs = clock.nowMs + durationMs;
    const buckets = [...new Set(feeds.map((feed) => feed.bucket))];
    const jobs = buckets.map((bucket) => ({ bucket, runAtMs: clock.nowMs }));
    const calls: RecordedCall[] = [];
    while (jobs[0].runAtMs <= endMs) {
      clock.nowMs = jobs[0].runAtMs;
      const { call, waitMs } = await claimCall(context, jobs[0].bucket);
      jobs[0].runAtMs += waitMs;
      jobs.sort((a, b) => a.runAtMs - b.runAtMs);
      if (!call) continue;
      const { state, kind, range } = call;
      const feedName = getFeedName(state.feed);
      calls.push({ feedName, target: state.target, kind, ...range, atMs: clock.nowMs });
      await runCall(context, call);
    }
    clock.nowMs = endMs;
    return calls;
  }

  async function readStatus(feedName: string) {
    const statuses = await readFeedStatuses(database.pool, settings, clock.nowMs, feeds);
    return statuses.find(({ provider, dataset }) => `${provider} ${dataset}` === feedName)!;
  }

  return { clock, context, environment, logLines, providers, proxy, readStatus, simulateWorker };
}

export type Harness = Awaited<ReturnType<typeof startHarness>>;
