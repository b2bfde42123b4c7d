// graphile-worker runs one job per call slot. Each job schedules its bucket's next job before it
// calls the provider, and a cron entry restarts the chain after a worker crashes. Jobs carry no state
// and use no named queue, so the four-hour lock on a crashed worker's job blocks nothing.
import {
  Logger as RunnerLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
  type TaskSpec,
} from 'graphile-worker';
import type { Logger } from '../logger';
import { claimCall } from './claimCall';
import { isConfigured } from './Feed';
import type { IngestContext } from './IngestContext';
import type { RateBucket } from './RateBucket';
import { runCall } from './runCall';

/** The job key keeps at most one job waiting per bucket. */
function getJobOptions(bucket: RateBucket): Pick<TaskSpec, 'jobKey' | 'maxAttempts'> {
  return { jobKey: bucket.id, maxAttempts: 1 };
}

function createBucketTask(context: IngestContext, bucket: RateBucket, signal: AbortSignal): Task {
  return async (_payload, { addJob }) => {
    try {
      const { call, waitMs } = await claimCall(context, bucket);
      // The queue runs on real time, regardless of `context.clock`.
      const runAt = new Date(Date.now() + Math.min(waitMs, context.pacing.tickIntervalMs));
      await addJob(bucket.id, {}, { ...getJobOptions(bucket), runAt });
      if (call) await runCall(context, call, signal);
    } catch (error) {
      // A failed job would stay in the queue's table permanently.
      context.logger.error({ err: error, bucket: bucket.id }, 'Feed job failed');
    }
  };
}

/**
 * Passes on errors only. The runner's other lines report every job, and advise a pool as large as
 * its concurrency, although a job holds no connection while it waits for a provider.
 */
function adaptLogger(logger: Logger): RunnerLogger {
  return new RunnerLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
  });
}

/** Starts a runner for the buckets of the configured feeds. `signal` aborts running requests. */
export async function startJobRunner(context: IngestContext, signal: AbortSignal): Promise<Runner> {
  const { pool, settings, pacing, logger, feeds } = context;
  const configuredFeeds = feeds.filter((feed) => isConfigured(feed, settings));
  const buckets = [...new Set(configuredFeeds.map((feed) => feed.bucket))];
  // Enough for every bucket at its limit, so that hanging providers cannot occupy all of them.
  const concurrency = buckets.reduce((sum, bucket) => sum + bucket.maxConcurrentCalls, 1);

  const runner = await run({
    pgPool: pool,
    logger: adaptLogger(logger),
    concurrency,
    pollInterval: pacing.pollIntervalMs,
    useNodeTime: true,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      buckets.map((bucket) => [bucket.id, createBucketTask(context, bucket, signal)]),
    ),
    parsedCronItems: parseCronItems(
      buckets.map((bucket) => ({
        task: bucket.id,
        match: '* * * * *',
        options: { ...getJobOptions(bucket), backfillPeriod: 0 },
      })),
    ),
    preset: {
      worker: {
        // One query polls for all concurrent jobs.
        localQueue: { size: concurrency },
        // Unbatched, a database error while releasing a job is an unhandled rejection.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });

  // Without this, the first calls would wait for the cron entry.
  await Promise.allSettled(
    buckets.map((bucket) => runner.addJob(bucket.id, {}, getJobOptions(bucket))),
  );
  return runner;
}
